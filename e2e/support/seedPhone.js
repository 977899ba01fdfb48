import { openDatabase } from '../../src/database';
import { countCategories } from '../../src/domain/classification';
import { WHOLE_FILE_FILTER } from '../../src/domain/filter';
import { SESSION_STATUS } from '../../src/domain/records';
import { addInventoryRead } from '../../src/domain/tagReads';
import { buildResults } from '../../src/scanning/buildResults';
import { TagIndex } from '../../src/scanning/TagIndex';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { buildScanSession, buildStockList } from '../../dev/testing/builders';
import { appendReads } from '../../dev/testing/databaseFixture';
import { getHeading } from './app';

const CHECK_DURATION_MS = 360000;

const buildSession = (list, { filter = WHOLE_FILE_FILTER, ageMs = 0, sourceSessions = [] }) =>
  buildScanSession({
    listId: list.id,
    listName: list.name,
    snapshotId: list.snapshotId,
    tagEncoding: list.importOptions.tagEncoding,
    amountUnits: list.amountUnits,
    skippedRowCount: list.skippedRowCount,
    startedAt: Date.now() - ageMs - CHECK_DURATION_MS,
    finishedAt: Date.now() - ageMs,
    filter,
    sourceSessions: sourceSessions.map(source => ({
      id: source.id,
      finishedAt: source.finishedAt,
      filter: source.filter,
    })),
  });

const buildReads = (epcs, readAt) =>
  epcs.map(epc => addInventoryRead(undefined, { epc, rssi: -50 }, readAt));

const classifyReads = async (database, session, tagReads) => {
  const tagIndex = await TagIndex.create(session, await database.readItems(session.snapshotId));
  tagReads.forEach(tagRead => tagIndex.setRead(tagRead));
  return buildResults(tagIndex, new Map());
};

export const createSeeder = database => ({
  database,

  addList: (items, overrides) => {
    const { id, snapshotId, ...fields } = buildStockList(overrides);
    return database.createStockList(fields, items);
  },

  addFinishedCheck: async (list, readEpcs, options = {}) => {
    const session = buildSession(list, options);
    const results = await classifyReads(
      database,
      session,
      buildReads(readEpcs, session.finishedAt)
    );
    return database.finishScanSession(session, results);
  },

  addPausedCheck: async (list, readEpcs, options = {}) => {
    const check = buildSession(list, options);
    const tagReads = buildReads(readEpcs, Date.now());
    const session = {
      ...check,
      counts: countCategories(await classifyReads(database, check, tagReads)),
      status: SESSION_STATUS.PAUSED,
      finishedAt: null,
    };
    await database.saveOpenSession(session);
    await appendReads(await database.openJournal(session.id), tagReads, session);
  },
});

/** Stores the lists and checks that `addRecords(seeder)` adds on the phone, and restarts the app. */
export const seedPhone = async ({ page, account }, addRecords) => {
  const storage = createMemoryStorage();
  await addRecords(createSeeder(await openDatabase({ storage, accountId: account.accountId })));

  await page.evaluate(values => window.standIns.storage.setMany(values), storage.getEntries());
  await page.reload();
  await getHeading(page, 'Stock lists').waitFor();
};
