import { openDatabase } from '../../src/database';
import { classifyTag, countCategories } from '../../src/domain/classification';
import { buildEmptyRow, ITEM_FIELDS } from '../../src/domain/fields';
import { createFilterPredicate, WHOLE_FILE_FILTER } from '../../src/domain/filter';
import { SESSION_STATUS } from '../../src/domain/records';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { buildResult, buildScanSession, buildStockList } from '../../dev/testing/builders';
import { appendReads } from '../../dev/testing/databaseFixture';
import { getHeading } from './app';

const CHECK_DURATION_MS = 360000;
const NO_READ = { readCount: 0, lastRssi: null, lastReadAt: null };
const UNKNOWN_FIELDS = buildEmptyRow(ITEM_FIELDS);

const buildSession = (list, { filter = WHOLE_FILE_FILTER, ageMs = 0, sourceSessions = [] }) =>
  buildScanSession({
    listId: list.id,
    listName: list.name,
    snapshotId: list.snapshotId,
    tagEncoding: list.importOptions.tagEncoding,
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

const classifyReads = (items, readEpcs, { filter, finishedAt }) => {
  const isInFilter = createFilterPredicate(filter);
  const unlistedEpcs = new Set(readEpcs);
  const itemResults = items.map(item => {
    const isRead = unlistedEpcs.delete(item.epc);
    const category = classifyTag({ isListed: true, isExpected: isInFilter(item), isRead });
    return buildResult({ ...item, category, ...(isRead ? { lastReadAt: finishedAt } : NO_READ) });
  });
  return [
    ...itemResults.filter(result => result.category),
    ...[...unlistedEpcs].map(epc =>
      buildResult({ ...UNKNOWN_FIELDS, epc, category: 'unknown', lastReadAt: finishedAt })
    ),
  ];
};

export const createSeeder = database => ({
  database,

  addList: (items, overrides) => {
    const { id, snapshotId, ...fields } = buildStockList(overrides);
    return database.createStockList(fields, items);
  },

  addFinishedCheck: async (list, readEpcs, options = {}) => {
    const session = buildSession(list, options);
    const items = await database.readItems(list.snapshotId);
    return database.finishScanSession(session, classifyReads(items, readEpcs, session));
  },

  addPausedCheck: async (list, readEpcs, options = {}) => {
    const check = buildSession(list, options);
    const items = await database.readItems(list.snapshotId);
    const session = {
      ...check,
      counts: countCategories(classifyReads(items, readEpcs, check)),
      status: SESSION_STATUS.PAUSED,
      finishedAt: null,
    };
    const read = { firstSeen: Date.now(), lastReadAt: Date.now(), lastRssi: -50, readCount: 1 };
    await database.saveOpenSession(session);
    await appendReads(
      await database.openJournal(session.id),
      readEpcs.map(epc => ({ ...read, epc, foundManually: false })),
      session
    );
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
