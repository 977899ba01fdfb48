import { buildItems, buildResult, buildScanSession } from '../../dev/testing/builders';
import {
  confirmOutbox,
  createDatabaseWithList,
  listOperations,
  openTestDatabase,
} from '../../dev/testing/databaseFixture';
import { listChunkTexts, listOrphanKeys } from '../../dev/testing/storageInspection';
import { RECORD_TYPE } from '../domain/records';

let storage;
let database;
let list;
let session;

beforeEach(async () => {
  ({ storage, database, list } = await createDatabaseWithList());
  session = await database.finishScanSession(buildScanSession(), [buildResult()]);
  await database.updateResults(session.id, [buildResult({ readCount: 2 })]);
  storage.fillDisk();
});

it("refuses a user's edit", async () => {
  await expect(database.replaceStockListItems(list.id, {}, buildItems(1))).rejects.toMatchObject({
    code: 'storage_write_failed',
  });
});

it('can send a confirmed change again after a kill', async () => {
  await confirmOutbox(database);

  const { outbox } = await openTestDatabase(storage);

  const [{ chunkIds }] = outbox.listEntries();
  expect(await outbox.readChunk(chunkIds[0])).toMatchObject({ readCount: [1] });
});

it('stores the confirmations with the next write that succeeds', async () => {
  await confirmOutbox(database);
  storage.clearFaults();

  await database.renameStockList(list.id, 'Safe');

  expect(listOperations(await openTestDatabase(storage))).toEqual(['renameList']);
  expect(listOrphanKeys(storage)).toEqual([]);
});

it('frees the chunks of a deleted session', async () => {
  await database.deleteScanSession(session.id);

  expect(listChunkTexts(storage).filter(text => text.includes('category'))).toEqual([]);
});

it('stores a deletion in the space that it has freed', async () => {
  const { removeMany } = storage;
  jest.spyOn(storage, 'removeMany').mockImplementation(keys => {
    storage.clearFaults();
    return removeMany(keys);
  });

  await database.deleteScanSession(session.id);

  expect((await openTestDatabase(storage)).getRecords(RECORD_TYPE.SCAN_SESSION)).toEqual([]);
});
