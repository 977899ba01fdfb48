import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { buildEpc, buildItems, buildResult } from '../../dev/testing/builders';
import { buildTagRead, listOperations, openTestDatabase } from '../../dev/testing/databaseFixture';
import storedEntries from '../../dev/testing/storageFormat1.json';
import { RECORD_TYPE, SESSION_STATUS } from '../domain/records';

// Phones hold data like this fixture. Never regenerate it: a later format must migrate it.
describe('storage of format 1', () => {
  let database;
  let list;

  const findSessionId = status =>
    database.getRecords(RECORD_TYPE.SCAN_SESSION).find(session => session.status === status).id;

  beforeEach(async () => {
    database = await openTestDatabase(createMemoryStorage(storedEntries));
    [list] = database.getRecords(RECORD_TYPE.STOCK_LIST);
  });

  it('keeps its items', async () => {
    expect(await database.readItems(list.snapshotId)).toEqual(buildItems(2));
  });

  it('keeps its notes', async () => {
    expect([...(await database.readTagNotes(list.id))]).toEqual([
      [buildEpc(1), { reason: 'other', text: 'On display', notedAt: 1000 }],
    ]);
  });

  it('keeps its reminders', () => {
    expect(database.getRecords(RECORD_TYPE.REMINDER)).toMatchObject([
      { listId: list.id, time: '09:30' },
    ]);
  });

  it('keeps its results', async () => {
    const note = { reason: 'loan', text: null, notedAt: 500 };

    expect(await database.readResults(findSessionId(SESSION_STATUS.FINISHED))).toEqual([
      buildResult({ readCount: 3, lastReadAt: 2000, note }),
    ]);
  });

  it('keeps the reads of its open session', async () => {
    const { tagReads } = await database.openJournal(findSessionId(SESSION_STATUS.PAUSED));

    expect(tagReads).toEqual([{ ...buildTagRead(0), firstSeen: 3000, lastReadAt: 4000 }]);
  });

  it('keeps its unsynced changes in order', () => {
    expect(listOperations(database)).toEqual(['saveReminder', 'saveNotes', 'saveSession']);
  });

  it('keeps its cursor', () => {
    expect(database.remoteChanges.getSyncState().cursor).toBe(7);
  });
});
