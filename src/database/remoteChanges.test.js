import {
  buildItem,
  buildItems,
  buildResult,
  buildScanSession,
  buildStockList,
  TEST_TIME,
} from '../../dev/testing/builders';
import { createDatabaseWithList, listOperations } from '../../dev/testing/databaseFixture';
import { RECORD_TYPE } from '../domain/records';
import { RESULT_ROW_BUDGET } from './downloads';
import { ITEM_CODEC, RESULT_CODEC } from './rowCodecs';

let database;
let list;

beforeEach(async () => {
  ({ database, list } = await createDatabaseWithList());
});

const getList = () => database.getRecord(RECORD_TYPE.STOCK_LIST, list.id);

const completePage = changes =>
  database.remoteChanges.completePage({
    scanSessions: [],
    reminders: [],
    activityEvents: [],
    deletions: [],
    cursor: 1,
    ...changes,
  });

const applyRemoteRefresh = async overrides => {
  const remoteList = buildStockList({ id: list.id, version: 2, ...overrides });
  await database.downloads.appendItems(
    remoteList.snapshotId,
    { offset: 0 },
    ITEM_CODEC.encode([buildItem()])
  );
  await database.remoteChanges.applyList(remoteList);
  return remoteList;
};

it('combines a remote refresh with a pending rename', async () => {
  await database.renameStockList(list.id, 'Safe');

  const remoteList = await applyRemoteRefresh();

  expect(getList()).toEqual({ ...remoteList, name: 'Safe', editTimes: { name: 1 } });
});

it('combines a remote rename with a pending refresh', async () => {
  const refreshedList = await database.replaceStockListItems(list.id, {}, buildItems(3));

  await database.remoteChanges.applyList({ ...list, name: 'Safe' });

  expect(getList()).toMatchObject({ ...refreshedList, name: 'Safe' });
});

it('does not recreate a list whose deletion is pending', async () => {
  await database.deleteStockList(list.id);

  await applyRemoteRefresh();

  expect(getList()).toBeUndefined();
});

it('drops a pending edit when the record was deleted elsewhere', async () => {
  await database.renameStockList(list.id, 'Safe');

  await completePage({ deletions: [{ recordType: RECORD_TYPE.STOCK_LIST, recordId: list.id }] });

  expect(listOperations(database)).toEqual([]);
});

it('forgets the file reference when another phone has chosen a different file', async () => {
  await database.saveFileReference(list.id, { bookmark: 'stock.csv' });

  await applyRemoteRefresh({ sourceRef: 'other.csv' });

  expect(await database.readFileReference(list.id)).toBeNull();
});

describe('downloaded results', () => {
  const columns = RESULT_CODEC.encode([buildResult()]);

  const downloadSession = async (rowCount, finishedAt = TEST_TIME) => {
    const session = buildScanSession({ rowCount, finishedAt });
    await completePage({ scanSessions: [session] });
    await database.downloads.appendResults(
      session.id,
      { offset: 0, revision: 1 },
      { epc: Array(rowCount).fill('') }
    );
    return session;
  };

  const hasResults = ({ id }) => database.downloads.getResultDownload(id).offset > 0;

  it('are dropped by a newer revision', async () => {
    const session = await downloadSession(1);

    await completePage({ scanSessions: [{ ...session, revision: 2 }] });

    expect(await database.readResults(session.id)).toBeNull();
  });

  it('ignore a late chunk of an older revision', async () => {
    const session = buildScanSession({ revision: 2 });
    await completePage({ scanSessions: [session] });

    await database.downloads.appendResults(session.id, { offset: 0, revision: 1 }, columns);

    expect(await database.readResults(session.id)).toBeNull();
  });

  it('are dropped oldest first beyond the row budget', async () => {
    const sessions = [await downloadSession(1, 1), await downloadSession(RESULT_ROW_BUDGET, 2)];

    await database.downloads.reclaimStorage(() => false);

    expect(sessions.map(hasResults)).toEqual([false, true]);
  });

  it('stay beyond the row budget while the caller keeps their session', async () => {
    const session = await downloadSession(RESULT_ROW_BUDGET + 1);

    await database.downloads.reclaimStorage(({ id }) => id === session.id);

    expect(hasResults(session)).toBe(true);
  });

  it('never displace results that have not been uploaded', async () => {
    const unsyncedSession = buildScanSession({ finishedAt: 1 });
    await database.finishScanSession(unsyncedSession, [buildResult()]);
    await downloadSession(RESULT_ROW_BUDGET);

    await database.downloads.reclaimStorage(() => false);

    expect(hasResults(unsyncedSession)).toBe(true);
  });
});
