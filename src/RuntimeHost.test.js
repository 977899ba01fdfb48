import { buildItems, buildStockList } from '../dev/testing/builders';
import { createTestServices } from '../dev/testing/testServices';
import { RuntimeHost } from './RuntimeHost';
import { selectStockLists } from './selectors/recordSelectors';
import { waitForTimeout } from './tasks';

// These two watchers call the server, and have tests of their own.
jest.mock('./actions/syncActions', () => ({ watchSync: () => () => jest.fn() }));
jest.mock('./actions/subscriptionActions', () => ({ watchSubscription: () => () => jest.fn() }));

const CREDENTIALS = { accountId: 'account-1', email: 'first@example.com', token: 'token-1' };
const OTHER_CREDENTIALS = { accountId: 'account-2', email: 'second@example.com', token: 'token-2' };

let services;
let host;
let detachMount;

const getRuntime = () => host.getState().runtime;
const getLists = () => selectStockLists(getRuntime().store.getState());
const changeCredentials = (...args) => getRuntime().services.account.changeCredentials(...args);

beforeEach(async () => {
  services = createTestServices();
  await services.keychain.saveCredentials(CREDENTIALS);
  host = new RuntimeHost(services);
  detachMount = host.attach();
  await host.start();
  await getRuntime().services.database.createStockList(buildStockList(), buildItems(1));
});

afterEach(() => detachMount());

it('removes the token from the keychain at sign-out', async () => {
  await changeCredentials(null);

  expect(await services.keychain.readCredentials()).toBeNull();
});

it('stays signed out when a renewed token is still being saved', async () => {
  const { saveCredentials } = services.keychain;
  let tokenWrite;
  services.keychain.saveCredentials = credentials => {
    tokenWrite = waitForTimeout(0).then(() => saveCredentials(credentials));
    return tokenWrite;
  };
  const sendRequest = async config => ({
    config,
    status: 204,
    headers: { 'x-renewed-token': 'token-3' },
  });
  await getRuntime().services.api.get('/changes', { adapter: sendRequest });

  await changeCredentials(null);
  await tokenWrite;

  expect(await services.keychain.readCredentials()).toBeNull();
});

it("shows another account none of the first account's lists", async () => {
  await changeCredentials(OTHER_CREDENTIALS);

  expect(getLists()).toEqual([]);
});

it("keeps unsynced lists for the account's next sign-in", async () => {
  await changeCredentials(null);
  await changeCredentials(CREDENTIALS);

  expect(getLists()).toHaveLength(1);
});

it('erases every key of a deleted account', async () => {
  await changeCredentials(null, { shouldEraseData: true });

  const keys = await services.storage.getAllKeys();
  expect(keys.filter(key => key.includes(CREDENTIALS.accountId))).toEqual([]);
});

it('ignores a late 401 from the previous sign-in', async () => {
  const previousAccount = getRuntime().services.account;
  await changeCredentials(OTHER_CREDENTIALS);

  await previousAccount.changeCredentials(null, { signOutReason: 'expired' });

  expect(await services.keychain.readCredentials()).toEqual(OTHER_CREDENTIALS);
});

it('keeps running when the old mount detaches after a new one has attached', async () => {
  const detachOldMount = detachMount;
  detachMount = host.attach();
  await host.start();

  detachOldMount();
  await waitForTimeout(0);

  expect(host.getState().isReady).toBe(true);
});

describe('when storage cannot be read at launch', () => {
  beforeEach(async () => {
    services.storage.failReads();
    await host.start();
  });

  it('reports the failure instead of an empty account', () => {
    expect(host.getState()).toMatchObject({
      isReady: false,
      error: { code: 'storage_read_failed' },
    });
  });

  it('opens the data on a retry', async () => {
    services.storage.clearFaults();

    await host.start();

    expect(host.getState().isReady && getLists()).toHaveLength(1);
  });
});
