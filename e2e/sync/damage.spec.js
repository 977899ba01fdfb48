import {
  buildEpc,
  buildItems,
  buildReminder,
  buildResult,
  buildScanSession,
  buildStockList,
} from '../../dev/testing/builders';
import { buildNote } from '../../dev/testing/databaseFixture';
import {
  damageDocuments,
  listOrphanKeys,
  truncateChunks,
} from '../../dev/testing/storageInspection';
import { DAMAGED_CODE } from '../../src/database';
import { COLLECTION } from '../../src/database/format';
import { selectSyncState, SYNC_STATE } from '../../src/selectors/syncSelectors';
import { expect, test } from './fixtures';
import { readAccountData, readServerData } from './readAccountData';
import { syncUntilSettled } from './syncUntilSettled';

const ITEMS = buildItems(3);
const RESULTS = [buildResult({ lastReadAt: 1 })];
const EDITED_RESULTS = [buildResult({ lastReadAt: 1, foundManually: true })];
const NOTE = buildNote({ notedAt: 2 });

let phone;
let list;
let session;

const addRecords = async ({ database }) => {
  list = await database.createStockList(buildStockList(), ITEMS);
  session = await database.finishScanSession(
    buildScanSession({ listId: list.id, finishedAt: 1 }),
    RESULTS
  );
  await database.saveTagNotes(list.id, [[buildEpc(1), NOTE]], 2);
  await database.saveReminder(buildReminder({ listId: list.id }));
};

/** Stores the entries that `damageValues(storage)` returns while the app is closed, and opens it. */
const relaunchWithDamage = async damageValues => {
  await phone.stopApp();
  await phone.storage.setMany(damageValues(phone.storage));
  await phone.launchApp();
};

const repairDocuments = async isDamaged => {
  const error = await relaunchWithDamage(storage => damageDocuments(storage, isDamaged)).catch(
    failure => failure
  );
  expect(error.code).toBe(DAMAGED_CODE);
  await phone.repairApp();
  return error.details.lostWork;
};

test.beforeEach(async ({ launchPhone }) => {
  phone = await launchPhone({ isOnline: false });
  await addRecords(phone);
});

test.describe('with everything synced', () => {
  test.beforeEach(() => syncUntilSettled([phone]));

  test('damaged items are downloaded again', async () => {
    await relaunchWithDamage(truncateChunks);

    expect(await phone.services.listRepository.loadItems(list.snapshotId)).toEqual(ITEMS);
  });

  test('a check starts on a list with damaged items', async () => {
    await relaunchWithDamage(truncateChunks);

    const filter = { group: null, location: null };
    await phone.services.scanner.createSession({ listId: list.id, filter });

    expect(phone.services.scanner.getSnapshot().session.counts.missing).toBe(ITEMS.length);
  });

  test('items that are found damaged offline come with the next sync', async () => {
    phone.setOnline(false);
    await relaunchWithDamage(truncateChunks);
    const loading = phone.services.listRepository.loadItems(list.snapshotId);
    await expect(loading).rejects.toMatchObject({ code: 'items_unavailable_offline' });

    await syncUntilSettled([phone]);

    expect(await phone.database.readItems(list.snapshotId)).toEqual(ITEMS);
  });

  test('damaged results are downloaded again', async () => {
    await relaunchWithDamage(truncateChunks);

    expect(await phone.services.resultRepository.loadResults(session.id)).toEqual(RESULTS);
  });

  test('damaged notes are downloaded again', async () => {
    await relaunchWithDamage(truncateChunks);

    await phone.database.readTagNotes(list.id);

    await expect
      .poll(async () => [...(await phone.database.readTagNotes(list.id))])
      .toEqual([[buildEpc(1), NOTE]]);
  });

  test("another phone's note arrives although every chunk is damaged", async ({ launchPhone }) => {
    await relaunchWithDamage(truncateChunks);
    const otherPhone = await launchPhone();
    await otherPhone.completeSync();

    await otherPhone.database.saveTagNotes(list.id, [[buildEpc(2), NOTE]], 3);
    await syncUntilSettled([otherPhone, phone]);

    expect((await phone.database.readTagNotes(list.id)).size).toBe(2);
  });

  test('a damaged edit of results is uploaded from the results', async ({ launchPhone }) => {
    phone.setOnline(false);
    await phone.database.updateResults(session.id, EDITED_RESULTS);
    const [{ chunkIds }] = phone.database.outbox.listEntries();
    await relaunchWithDamage(() => ({
      [`account/${phone.credentials.accountId}/chunk/${chunkIds[0]}`]: '{',
    }));

    await syncUntilSettled([phone]);

    expect((await readServerData(launchPhone)).sessions[session.id].results).toEqual(
      EDITED_RESULTS
    );
  });

  test('everything comes back after every document was damaged', async () => {
    const expectedData = await readAccountData(phone);

    const lostWork = await repairDocuments(() => true);
    await syncUntilSettled([phone]);

    expect(lostWork).toEqual([]);
    expect(await readAccountData(phone)).toEqual(expectedData);
    expect(listOrphanKeys(phone.storage)).toEqual([]);
  });
});

test.describe('with nothing synced', () => {
  [
    COLLECTION.STOCK_LIST,
    COLLECTION.ITEMS,
    COLLECTION.SCAN_SESSION,
    COLLECTION.RESULTS,
    COLLECTION.TAG_NOTES,
    COLLECTION.REMINDER,
    COLLECTION.OUTBOX,
  ].forEach(damagedCollection => {
    test(`nothing is lost with the ${damagedCollection} documents`, async ({ launchPhone }) => {
      const lostWork = await repairDocuments(collection => collection === damagedCollection);

      await syncUntilSettled([phone]);

      const serverData = await readServerData(launchPhone);
      expect(lostWork).toEqual([]);
      expect(await readAccountData(phone)).toEqual(serverData);
      expect(Object.values(serverData).map(Object.values)).toMatchObject([
        [{ items: ITEMS, notes: { [buildEpc(1)]: NOTE } }],
        [{ results: RESULTS }],
        [{ listId: list.id }],
        [],
      ]);
    });
  });

  test('a list that is lost is named, and the rest syncs', async ({ launchPhone }) => {
    const lostWork = await repairDocuments(
      (collection, { operation }) =>
        collection === COLLECTION.STOCK_LIST || operation === 'saveList'
    );

    await syncUntilSettled([phone]);

    expect(lostWork).toMatchObject([{ operation: 'saveList', listName: list.name }]);
    expect(Object.keys((await readServerData(launchPhone)).sessions)).toEqual([session.id]);
  });

  test('a damaged check is marked, and the rest syncs', async () => {
    await relaunchWithDamage(storage => truncateChunks(storage, 'category'));
    phone.setOnline(true);

    await phone.completeSync();

    expect(selectSyncState(phone.state)).toBe(SYNC_STATE.DAMAGED);
    expect(phone.state.sync.pendingChanges).toMatchObject([{ recordId: session.id }]);
  });

  test('a damaged change of notes is uploaded from the notes of the list', async ({
    launchPhone,
  }) => {
    await relaunchWithDamage(storage => truncateChunks(storage, '"notedAt":2}]}'));

    await syncUntilSettled([phone]);

    expect((await readServerData(launchPhone)).lists[list.id].notes).toEqual({
      [buildEpc(1)]: NOTE,
    });
  });
});
