import {
  buildEpc,
  buildItems,
  buildReminder,
  buildStockList,
  TEST_TIME,
} from '../../dev/testing/builders';
import {
  buildNote,
  createDatabaseWithList,
  listOperations,
  openTestDatabase,
  savePausedSession,
} from '../../dev/testing/databaseFixture';
import { listChunkTexts } from '../../dev/testing/storageInspection';
import limits from '../domain/limits.json';
import { RECORD_TYPE } from '../domain/records';
import { OPERATION } from './outbox';

let storage;
let database;
let list;

beforeEach(async () => {
  ({ storage, database, list } = await createDatabaseWithList());
});

it('returns the items of several chunks in source order after a restart', async () => {
  const items = buildItems(limits.maxChunkRowCount + 1, () => ({ name: 'လက်စွပ်\n💍' })).reverse();
  const { snapshotId } = await database.createStockList(buildStockList(), items);

  const reopenedDatabase = await openTestDatabase(storage);

  expect(await reopenedDatabase.readItems(snapshotId)).toEqual(items);
});

it('bounds chunks in bytes when every text has the maximum length', async () => {
  const text = 'က'.repeat(limits.maxTextLength);
  const items = buildItems(300, () => ({
    stockCode: text,
    name: text,
    group: text,
    location: text,
  }));

  await database.createStockList(buildStockList(), items);

  const byteCounts = listChunkTexts(storage).map(chunkText => Buffer.byteLength(chunkText));
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(limits.maxChunkBytes);
});

it('leaves nothing in storage when an import is cancelled', async () => {
  const previousEntries = storage.getEntries();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  const creation = database.createStockList(buildStockList(), buildItems(1), options);

  await expect(creation).rejects.toMatchObject({ code: 'cancelled' });
  expect(storage.getEntries()).toEqual(previousEntries);
});

it('raises the version at a refresh', async () => {
  const refreshedList = await database.replaceStockListItems(list.id, {}, buildItems(3));

  expect(refreshedList).toMatchObject({ version: 2, rowCount: 3 });
});

it('deletes the previous items at a refresh', async () => {
  await database.replaceStockListItems(list.id, {}, buildItems(3));

  expect(listChunkTexts(storage)).toHaveLength(1);
});

it('sends only the last of several refreshes', async () => {
  await database.replaceStockListItems(list.id, {}, buildItems(3));

  const stockList = await database.replaceStockListItems(list.id, {}, buildItems(4));

  expect(database.outbox.listEntries().map(entry => entry.payload)).toEqual([
    { stockList, editTimes: stockList.editTimes },
  ]);
});

it('keeps a rename that replaces the one being sent', async () => {
  await database.renameStockList(list.id, 'First');
  const [sentEntry] = database.outbox.listEntries();
  await database.renameStockList(list.id, 'Second');

  await database.outbox.removeEntry(sentEntry);

  expect(database.outbox.listEntries()).toMatchObject([{ payload: { name: 'Second' } }]);
});

it('dates an edit after the one that it replaces, whatever the clock', async () => {
  await database.remoteChanges.applyList({ ...list, editTimes: { name: TEST_TIME + 5000 } });

  await database.renameStockList(list.id, 'Safe', TEST_TIME);

  expect(database.outbox.listEntries()[0].payload.editTimes).toEqual({ name: TEST_TIME + 5001 });
});

it('sends a moved reminder after its new list', async () => {
  const reminder = await database.saveReminder(buildReminder({ listId: list.id }));
  const newList = await database.createStockList(buildStockList(), buildItems(1));

  await database.saveReminder({ ...reminder, listId: newList.id });

  expect(listOperations(database)).toEqual([OPERATION.SAVE_LIST, OPERATION.SAVE_REMINDER]);
});

describe('deleting a list', () => {
  it('deletes its reminders', async () => {
    await database.saveReminder(buildReminder({ listId: list.id }));

    await database.deleteStockList(list.id);

    expect(database.getRecords(RECORD_TYPE.REMINDER)).toEqual([]);
  });

  it('frees the storage of its items and notes', async () => {
    await database.saveTagNotes(list.id, [[buildEpc(0), buildNote()]], TEST_TIME);

    await database.deleteStockList(list.id);

    expect(listChunkTexts(storage)).toEqual([]);
  });

  it('replaces its pending changes with the deletion', async () => {
    await database.renameStockList(list.id, 'Safe');

    await database.deleteStockList(list.id);

    expect(listOperations(database)).toEqual([OPERATION.DELETE]);
  });

  it('keeps its items for an open session', async () => {
    await savePausedSession(database, list);

    await database.deleteStockList(list.id);

    expect(await database.readItems(list.snapshotId)).toEqual(buildItems(2));
  });

  it('makes a refresh in flight fail', async () => {
    const refresh = database.replaceStockListItems(list.id, {}, buildItems(3));

    database.deleteStockList(list.id);

    await expect(refresh).rejects.toMatchObject({ code: 'record_not_found' });
  });

  it('lets a read in flight complete', async () => {
    const items = buildItems(limits.maxChunkRowCount + 1);
    const { id, snapshotId } = await database.createStockList(buildStockList(), items);
    const { getMany } = storage;
    jest.spyOn(storage, 'getMany').mockImplementationOnce(async keys => {
      await database.deleteStockList(id);
      return getMany(keys);
    });

    expect(await database.readItems(snapshotId)).toHaveLength(items.length);
  });
});

describe('a refresh that finds no changes', () => {
  const fields = { lastRefreshedAt: TEST_TIME + 1 };

  it('enqueues the new time with the same snapshot and version', async () => {
    await database.confirmStockListItems(list.id, list.snapshotId, fields);

    expect(database.outbox.listEntries().map(entry => entry.payload)).toEqual([
      {
        stockList: { ...list, ...fields, editTimes: expect.anything() },
        editTimes: { source: TEST_TIME + 1 },
      },
    ]);
  });

  it('keeps the time of the items of a pending refresh', async () => {
    const { snapshotId } = await database.replaceStockListItems(list.id, fields, buildItems(3));

    await database.confirmStockListItems(list.id, snapshotId, { lastRefreshedAt: TEST_TIME + 9 });

    expect(database.outbox.listEntries()).toMatchObject([
      { payload: { editTimes: { items: TEST_TIME + 1, source: TEST_TIME + 9 } } },
    ]);
  });

  it('is ignored when the items have been replaced meanwhile', async () => {
    const refreshedList = await database.replaceStockListItems(list.id, {}, buildItems(3));

    await database.confirmStockListItems(list.id, list.snapshotId, fields);

    expect(database.getRecord(RECORD_TYPE.STOCK_LIST, list.id)).toEqual(refreshedList);
  });
});
