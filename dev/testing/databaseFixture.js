import { openDatabase } from '../../src/database';
import { NOTE_REASON, SESSION_STATUS } from '../../src/domain/records';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { buildEpc, buildItems, buildScanSession, buildStockList, TEST_TIME } from './builders';

export const openTestDatabase = storage => openDatabase({ storage, accountId: 'account-1' });

export const buildTagRead = (index, readCount = 1) => ({
  epc: buildEpc(index),
  firstSeen: TEST_TIME,
  lastReadAt: TEST_TIME,
  lastRssi: -50,
  readCount,
  foundManually: false,
  foundBy: null,
  earlierRead: null,
  note: null,
  locationPeaks: null,
  hasUnlocatedRead: false,
});

export const buildNote = overrides => ({
  reason: NOTE_REASON.REPAIR,
  text: null,
  notedAt: TEST_TIME - 1,
  ...overrides,
});

export const savePausedSession = (database, { id: listId, snapshotId }) =>
  database.saveOpenSession(buildScanSession({ listId, snapshotId, status: SESSION_STATUS.PAUSED }));

export const appendReads = (journal, tagReads, session) => {
  tagReads.forEach(tagRead => journal.addRead(tagRead));
  return journal.flush(session);
};

/** Empties the outbox, as a successful push does. */
export const confirmOutbox = async ({ outbox }) => {
  for (const entry of outbox.listEntries()) await outbox.removeEntry(entry);
};

export const listOperations = ({ outbox }) => outbox.listEntries().map(entry => entry.operation);

/** Returns a database that holds one synced list of two items. */
export const createDatabaseWithList = async () => {
  const storage = createMemoryStorage();
  const database = await openTestDatabase(storage);
  const list = await database.createStockList(buildStockList(), buildItems(2));
  await confirmOutbox(database);
  return { storage, database, list };
};
