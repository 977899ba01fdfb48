import {
  buildItems,
  buildResult,
  buildScanSession,
  buildStockList,
} from '../../dev/testing/builders';
import {
  confirmOutbox,
  createDatabaseWithList,
  openTestDatabase,
} from '../../dev/testing/databaseFixture';
import limits from '../domain/limits.json';
import { RECORD_TYPE } from '../domain/records';
import { eraseAccountData } from './accountStorage';
import { FORMAT_VERSION } from './migrations';
import { openDatabase } from './openDatabase';

let storage;
let database;
let list;

beforeEach(async () => {
  ({ storage, database, list } = await createDatabaseWithList());
});

it('shows another account none of the records', async () => {
  const otherDatabase = await openDatabase({ storage, accountId: 'account-10' });

  expect(otherDatabase.getRecords(RECORD_TYPE.STOCK_LIST)).toEqual([]);
});

it('erases only the given account', async () => {
  const entriesOfFirstAccount = storage.getEntries();
  const otherDatabase = await openDatabase({ storage, accountId: 'account-10' });
  await otherDatabase.createStockList(buildStockList(), buildItems(1));

  await eraseAccountData({ storage, accountId: 'account-10' });

  expect(storage.getEntries()).toEqual(entriesOfFirstAccount);
});

it('writes nothing when it opens', async () => {
  const writeCount = storage.getWriteCount();

  await openTestDatabase(storage);

  expect(storage.getWriteCount()).toBe(writeCount);
});

it.each([0, 1, 2])('refuses to open when read %i fails', async after => {
  storage.failReads({ after, count: 1 });

  await expect(openTestDatabase(storage)).rejects.toMatchObject({ code: 'storage_read_failed' });
});

it('refuses to open a newer format', async () => {
  await storage.setItem('account/account-1/formatVersion', String(FORMAT_VERSION + 1));

  await expect(openTestDatabase(storage)).rejects.toMatchObject({
    code: 'storage_format_unsupported',
  });
});

it('opens 50 lists and 1,000 sessions by reading a few pages and no chunk', async () => {
  for (let index = 0; index < 1000; index += 1) {
    if (index < 50) await database.createStockList(buildStockList(), buildItems(1));
    await database.finishScanSession(buildScanSession(), [buildResult()]);
    await confirmOutbox(database);
  }
  const getMany = jest.spyOn(storage, 'getMany');

  await openTestDatabase(storage);

  const readKeys = getMany.mock.calls.flat(2);
  expect(readKeys.length).toBeLessThanOrEqual(30);
  expect(readKeys.filter(key => key.includes('/chunk/'))).toEqual([]);
});

it('reports a change before the save resolves', async () => {
  const listener = jest.fn();
  database.onChange(listener);

  const renamedList = await database.renameStockList(list.id, 'Safe');

  expect(listener.mock.calls).toEqual([
    [{ recordType: RECORD_TYPE.STOCK_LIST, savedRecords: [renamedList], deletedIds: [] }],
  ]);
});

it('completes a write in flight before it closes', async () => {
  database.createStockList(buildStockList(), buildItems(limits.maxChunkRowCount + 1));

  await database.close();

  expect(database.getRecords(RECORD_TYPE.STOCK_LIST)).toHaveLength(2);
});

it('refuses a write after it has closed', async () => {
  await database.close();

  await expect(database.renameStockList(list.id, 'Safe')).rejects.toMatchObject({
    code: 'storage_write_failed',
  });
});
