import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { buildItems, buildStockList } from '../../dev/testing/builders';
import { listStoredAccountIds } from './accountStorage';
import { listPreviousAccountIds, moveAccountData, saveAccountEmail } from './accountTransfer';
import { openDatabase } from './openDatabase';

const LOST_ACCOUNT = { accountId: 'account-1', email: 'shop@example.com' };
const NEW_ACCOUNT = { ...LOST_ACCOUNT, accountId: 'account-2' };
const ITEMS = buildItems(2);
// Their chunks need more than one batch.
const LIST_COUNT = 10;

let storage;
let lists;

const movePreviousData = async () => {
  for (const sourceAccountId of await listPreviousAccountIds(storage, NEW_ACCOUNT)) {
    await moveAccountData({ storage, sourceAccountId, targetAccountId: NEW_ACCOUNT.accountId });
  }
};

const readMovedItems = async () => {
  const database = await openDatabase({ storage, ...NEW_ACCOUNT });
  return Promise.all(lists.map(list => database.readItems(list.snapshotId)));
};

beforeEach(async () => {
  storage = createMemoryStorage();
  await saveAccountEmail(storage, LOST_ACCOUNT);
  const database = await openDatabase({ storage, ...LOST_ACCOUNT });
  lists = await Promise.all(
    Array.from({ length: LIST_COUNT }, () => database.createStockList(buildStockList(), ITEMS))
  );
  await database.close();
});

it('leaves no key under the previous ID', async () => {
  await movePreviousData();

  expect(await listStoredAccountIds(storage)).toEqual([NEW_ACCOUNT.accountId]);
});

it.each([0, 1, 2, 3, 4, 5])('completes a move that failed after %i writes', async after => {
  storage.failWrites({ after });
  await expect(movePreviousData()).rejects.toMatchObject({ code: 'storage_write_failed' });
  storage.clearFaults();

  await movePreviousData();

  expect(await readMovedItems()).toEqual(lists.map(() => ITEMS));
});

it('offers no data to an account with another e-mail', async () => {
  const account = { ...NEW_ACCOUNT, email: 'other@example.com' };

  expect(await listPreviousAccountIds(storage, account)).toEqual([]);
});

it("does not list an account's own ID", async () => {
  expect(await listPreviousAccountIds(storage, LOST_ACCOUNT)).toEqual([]);
});
