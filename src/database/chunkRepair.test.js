import { buildEpc } from '../../dev/testing/builders';
import {
  appendReads,
  buildTagRead,
  createDatabaseWithList,
  savePausedSession,
} from '../../dev/testing/databaseFixture';
import { truncateChunks } from '../../dev/testing/storageInspection';

let storage;
let database;
let list;

beforeEach(async () => {
  ({ storage, database, list } = await createDatabaseWithList());
});

it('reports a damaged journal once, and then opens its other reads', async () => {
  const session = await savePausedSession(database, list);
  const journal = await database.openJournal(session.id);
  for (const index of [7, 8]) await appendReads(journal, [buildTagRead(index)], session);
  await storage.setMany(truncateChunks(storage, buildEpc(7)));

  await expect(database.openJournal(session.id)).rejects.toMatchObject({ code: 'reads_damaged' });

  expect((await database.openJournal(session.id)).listStoredReads()).toEqual([buildTagRead(8)]);
});

it('never returns a part of the items that it is downloading again', async () => {
  await storage.setMany(truncateChunks(storage));
  database.setItemDownloader(snapshotId =>
    database.downloads.appendItems(snapshotId, { offset: 0, rowCount: 2 }, { epc: [buildEpc(0)] })
  );

  await expect(database.readItems(list.snapshotId)).rejects.toMatchObject({
    code: 'storage_damaged',
  });
});

it('keeps the items when a storage call fails', async () => {
  storage.failReads({ count: 1 });
  await Promise.allSettled([database.readItems(list.snapshotId)]);

  expect(await database.readItems(list.snapshotId)).toHaveLength(2);
});
