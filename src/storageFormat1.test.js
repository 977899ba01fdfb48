import { createMemoryStorage } from '../dev/standIns/memoryStorage';
import { buildEpc, buildItems } from '../dev/testing/builders';
import { listOperations } from '../dev/testing/databaseFixture';
import { createReaderStub } from '../dev/testing/scannerFixture';
import storedEntries from '../dev/testing/storageFormat1.json';
import { createTestStore } from '../dev/testing/testStore';
import { RECORD_TYPE, SESSION_STATUS } from './domain/records';
import { selectHasScanAccess } from './selectors/subscriptionSelectors';

const FIXTURE_TIME = Date.UTC(2027, 0, 10, 9);
const ITEMS = buildItems(3, () => ({ name: 'လက်စွပ်' }));
const NOTE = { reason: 'other', text: 'On display', notedAt: FIXTURE_TIME };
const READ_RESULT = {
  ...ITEMS[0],
  category: 'matched',
  readCount: 2,
  lastRssi: -50,
  lastReadAt: FIXTURE_TIME,
};
const NOTED_RESULT = { ...ITEMS[2], category: 'missing', note: NOTE };
const UNKNOWN_RESULT = { epc: buildEpc(9), category: 'unknown' };

// Phones hold data like this fixture. Never regenerate it: a later format must migrate it.
describe('storage of format 1', () => {
  let scanner;
  let database;
  let list;
  let state;

  const findSessionId = status =>
    database.getRecords(RECORD_TYPE.SCAN_SESSION).find(session => session.status === status).id;

  beforeEach(async () => {
    const testStore = await createTestStore({
      storage: createMemoryStorage(storedEntries),
      reader: createReaderStub(),
    });
    ({ database, scanner } = testStore.services);
    [list] = database.getRecords(RECORD_TYPE.STOCK_LIST);
    state = testStore.store.getState();
  });

  it('keeps its list', () => {
    expect(list).toMatchObject({ name: 'Safe', mapping: { epc: 'EPC', stockCode: 'SKU' } });
  });

  it('gives its list the fields that an import now stores', () => {
    expect(list).toMatchObject({
      amountUnits: {},
      skippedRows: [],
      importOptions: { decimalMark: null, tagEncoding: 'hex' },
    });
  });

  it('counts tags in each of its sessions', () => {
    const sessions = database.getRecords(RECORD_TYPE.SCAN_SESSION);

    expect(new Set(sessions.map(({ tagEncoding }) => tagEncoding))).toEqual(new Set(['hex']));
  });

  it('keeps its items', async () => {
    expect(await database.readItems(list.snapshotId)).toEqual(ITEMS);
  });

  it('keeps its file reference', async () => {
    expect(await database.readFileReference(list.id)).toEqual({
      name: 'stock.csv',
      source: 'content://documents/1',
    });
  });

  it('keeps its notes', async () => {
    expect([...(await database.readTagNotes(list.id))]).toEqual([[buildEpc(2), NOTE]]);
  });

  it('keeps its reminders', () => {
    expect(database.getRecords(RECORD_TYPE.REMINDER)).toMatchObject([
      { listId: list.id, repeat: 'weekly', weekdays: [1, 4], time: '09:30' },
    ]);
  });

  it('keeps its results', async () => {
    expect(await database.readResults(findSessionId(SESSION_STATUS.FINISHED))).toMatchObject([
      READ_RESULT,
      { ...ITEMS[1], category: 'matched', foundManually: true },
      NOTED_RESULT,
      UNKNOWN_RESULT,
    ]);
  });

  it('gives its finished session a period of reads', () => {
    const session = database.getRecord(
      RECORD_TYPE.SCAN_SESSION,
      findSessionId(SESSION_STATUS.FINISHED)
    );

    expect(session.readPeriod).toEqual({
      firstReadAt: session.startedAt,
      lastReadAt: session.finishedAt,
    });
  });

  it('finishes its open session with the journaled reads', async () => {
    const sessionId = findSessionId(SESSION_STATUS.PAUSED);

    await scanner.resumeSession(sessionId);
    await scanner.finishSession(sessionId);

    expect(await database.readResults(sessionId)).toMatchObject([
      READ_RESULT,
      { ...ITEMS[1], category: 'missing' },
      NOTED_RESULT,
      UNKNOWN_RESULT,
    ]);
  });

  it('keeps its unsynced changes in order', () => {
    expect(listOperations(database)).toEqual([
      'saveList',
      'renameList',
      'saveReminder',
      'saveNotes',
      'saveSession',
      'saveSession',
      'delete',
    ]);
  });

  it('compares its records with the server before it trusts a cursor', () => {
    expect(database.remoteChanges.getSyncState()).toMatchObject({
      needsReconciliation: true,
      lastSyncedAt: FIXTURE_TIME,
    });
  });

  it('allows scanning offline with its subscription', () => {
    expect(selectHasScanAccess(state, FIXTURE_TIME)).toBe(true);
  });

  it.each([
    ['settings', { theme: 'dark', language: 'my', notificationsOn: false, isScanSoundOn: false }],
    ['reader', { lastReader: { id: 'reader-1' }, powerDbm: 12 }],
    ['passwordReset', { pendingReset: { requestId: 'request-1' } }],
    ['subscription', { clockOffsetMs: 250, unreportedPlanId: 'yearly' }],
  ])('keeps its %s state', (sliceName, expectedState) => {
    expect(state[sliceName]).toMatchObject(expectedState);
  });

  it('keeps its dismissed reminder', () => {
    expect(Object.values(state.notifications.dismissals)).toMatchObject([{ time: FIXTURE_TIME }]);
  });
});
