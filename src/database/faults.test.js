import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import {
  buildEpc,
  buildItems,
  buildReminder,
  buildResult,
  buildScanSession,
  buildStockList,
  TEST_TIME,
} from '../../dev/testing/builders';
import {
  appendReads,
  buildNote,
  buildTagRead,
  createDatabaseWithList,
  listOperations,
  openTestDatabase,
  savePausedSession,
} from '../../dev/testing/databaseFixture';
import { listOrphanKeys } from '../../dev/testing/storageInspection';
import limits from '../domain/limits.json';
import { RECORD_TYPE } from '../domain/records';

// Long names make a few hundred rows fill two chunks.
const ITEMS = buildItems(400, () => ({ name: 'က'.repeat(limits.maxTextLength) }));
const RESULTS = ITEMS.map(item => buildResult(item));

let initialEntries;
let list;
let openSession;
let finishedSession;

const OPERATIONS = {
  import: database => database.createStockList(buildStockList(), ITEMS),
  refresh: database => database.replaceStockListItems(list.id, {}, ITEMS),
  scan: async database =>
    appendReads(await database.openJournal(openSession.id), [buildTagRead(99)], openSession),
  Finish: database => database.finishScanSession(openSession, RESULTS),
  'Mark as found': database => database.updateResults(finishedSession.id, [RESULTS[0]]),
  note: database => database.saveTagNotes(list.id, [[buildEpc(1), buildNote()]], TEST_TIME),
  deletion: database => database.deleteStockList(list.id),
};

/** Returns everything that the database holds, without the IDs, which differ from run to run. */
const describeDatabase = async database => {
  const content = new Set([listOperations(database), database.getRecords(RECORD_TYPE.REMINDER)]);
  for (const record of database.getRecords(RECORD_TYPE.STOCK_LIST)) {
    const items = await database.readItems(record.snapshotId);
    content.add([record.version, items.length, [...(await database.readTagNotes(record.id))]]);
  }
  for (const { id, status, counts, revision } of database.getRecords(RECORD_TYPE.SCAN_SESSION)) {
    const tagReads = (await database.openJournal(id)).listStoredReads();
    const results = await database.readResults(id);
    content.add([status, counts, revision, tagReads, results?.map(row => row.lastReadAt)]);
  }
  return content;
};

const openCopy = async entries => {
  const storage = createMemoryStorage(entries);
  return { storage, database: await openTestDatabase(storage) };
};

/** Runs `operation` without faults, and returns the states around it and its storage calls. */
const measureOperation = async operation => {
  const oldState = await describeDatabase((await openCopy(initialEntries)).database);
  const { storage, database } = await openCopy(initialEntries);
  const openingReadCount = storage.getReadCount();
  await operation(database);
  const readCount = storage.getReadCount() - openingReadCount;
  const newState = await describeDatabase(database);
  return { oldState, newState, readCount, writeCount: storage.getWriteCount() };
};

const getErrorCode = promise =>
  promise.then(
    () => null,
    error => error.code
  );

beforeAll(async () => {
  const { storage, database, ...fixture } = await createDatabaseWithList();
  list = fixture.list;
  finishedSession = await database.finishScanSession(buildScanSession({ listId: list.id }), [
    buildResult({ lastReadAt: null }),
  ]);
  await database.saveTagNotes(list.id, [[buildEpc(0), buildNote()]], TEST_TIME);
  await database.saveReminder(buildReminder({ listId: list.id }));
  openSession = await savePausedSession(database, list);
  // With eight small segments, the next append compacts the journal.
  const journal = await database.openJournal(openSession.id);
  for (let index = 0; index < 8; index += 1)
    await appendReads(journal, [buildTagRead(index)], openSession);
  initialEntries = storage.getEntries();
});

describe.each(Object.entries(OPERATIONS))('%s', (_, operation) => {
  const killAfterWrites = async after => {
    const { storage, database } = await openCopy(initialEntries);
    storage.failWrites({ after });
    const errorCode = await getErrorCode(operation(database));
    return { errorCode, ...(await openCopy(storage.getEntries())) };
  };

  it('leaves the old state after a kill at any write, or the new one once it has resolved', async () => {
    const { oldState, newState, writeCount } = await measureOperation(operation);

    for (let after = 0; after <= writeCount; after += 1) {
      const { errorCode, database } = await killAfterWrites(after);

      expect(await describeDatabase(database)).toEqual(errorCode ? oldState : newState);
    }
    expect(newState).not.toEqual(oldState);
  });

  it('has its orphans reclaimed by the first write after a kill', async () => {
    const { writeCount } = await measureOperation(operation);

    for (let after = 0; after < writeCount; after += 1) {
      const { storage, database } = await killAfterWrites(after);
      await database.remoteChanges.saveSyncState({ lastSyncedAt: TEST_TIME });

      expect(listOrphanKeys(storage)).toEqual([]);
    }
  });

  it('succeeds when it is repeated after any one write has failed', async () => {
    const { newState, writeCount } = await measureOperation(operation);

    for (let after = 0; after < writeCount; after += 1) {
      const { storage, database } = await openCopy(initialEntries);
      storage.failWrites({ after, count: 1 });
      if ((await getErrorCode(operation(database))) === 'storage_write_failed')
        await operation(database);

      expect(await describeDatabase(database)).toEqual(newState);
    }
  });
});

it.each(['scan', 'Finish', 'Mark as found', 'note'])(
  '%s changes nothing when any read fails',
  async name => {
    const { readCount } = await measureOperation(OPERATIONS[name]);

    for (let after = 0; after < readCount; after += 1) {
      const { storage, database } = await openCopy(initialEntries);
      storage.failReads({ after, count: 1 });

      expect(await getErrorCode(OPERATIONS[name](database))).toBe('storage_read_failed');
      expect(storage.getEntries()).toEqual(initialEntries);
    }
    expect.hasAssertions();
  }
);
