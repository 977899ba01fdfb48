import axios from 'axios';

import {
  buildItems,
  buildResult,
  buildScanSession,
  buildStockList,
} from '../../dev/testing/builders';
import { deleteAccount, signIn, signUp } from '../../src/actions/accountActions';
import { listStoredAccountIds } from '../../src/database';
import { expect, test } from './fixtures';
import { readAccountData, readServerData } from './readAccountData';
import { syncUntilSettled } from './syncUntilSettled';

const PASSWORD = 'a new password';

let lostAccount;
let login;
let phone;
let otherPhone;

const restoreBackup = async server => {
  await server.devApi.post('/restore');
  for (const client of [phone, otherPhone]) {
    await client.services.syncEngine?.syncNow();
    await expect.poll(() => client.services.account.id).toBeNull();
  }
};

test.beforeEach(async ({ launchPhone, server }) => {
  await server.devApi.post('/backup');
  lostAccount = (await server.devApi.post('/accounts', { isSubscribed: true })).data;
  login = { email: lostAccount.email.toUpperCase(), password: PASSWORD };
  phone = await launchPhone({ credentials: lostAccount });
  otherPhone = await launchPhone({ credentials: lostAccount });
  const list = await phone.database.createStockList(buildStockList(), buildItems(100));
  const session = buildScanSession({ listId: list.id, finishedAt: Date.now() });
  await phone.database.finishScanSession(session, [buildResult({ lastReadAt: 1 })]);
  await syncUntilSettled([phone, otherPhone]);
});

test('a sign-up with the same e-mail uploads the data again', async ({ launchPhone, server }) => {
  const expectedData = await readAccountData(phone);
  await restoreBackup(server);

  await phone.runAccountAction(signUp(login));
  await syncUntilSettled([phone]);

  const { credentials } = phone;
  expect(await readServerData(launchPhone, { credentials })).toEqual(expectedData);
});

test('another phone brings its unsynced work by signing in', async ({ server }) => {
  otherPhone.setOnline(false);
  await otherPhone.database.createStockList(buildStockList({ name: 'Safe' }), buildItems(3));
  await otherPhone.services.account.changeCredentials(null);
  await restoreBackup(server);
  await phone.runAccountAction(signUp(login));

  await otherPhone.runAccountAction(signIn(login));
  await syncUntilSettled([otherPhone, phone]);

  expect(
    Object.values(phone.state.stockLists)
      .map(list => list.rowCount)
      .sort()
  ).toEqual([100, 3]);
});

test('the data returns although a phone without it signs up', async ({ launchPhone, server }) => {
  const expectedData = await readAccountData(phone);
  await restoreBackup(server);
  const { data: credentials } = await axios.post(`${server.apiUrl}/auth/signup`, login, {
    proxy: false,
  });

  await phone.runAccountAction(signIn(login));
  await syncUntilSettled([phone]);

  expect(await readServerData(launchPhone, { credentials })).toEqual(expectedData);
});

test('a token of the lost account stays invalid', async ({ server }) => {
  await restoreBackup(server);
  await phone.runAccountAction(signUp(login));

  const headers = { Authorization: `Bearer ${lostAccount.token}` };
  const request = axios.get(`${server.apiUrl}/changes`, { headers, proxy: false });

  await expect(request).rejects.toMatchObject({ status: 401 });
});

test('an account with another e-mail starts empty', async ({ server }) => {
  await restoreBackup(server);

  await phone.runAccountAction(signUp({ ...login, email: `other-${login.email}` }));

  expect(phone.state.stockLists).toEqual({});
  expect(await listStoredAccountIds(phone.storage)).toContain(lostAccount.accountId);
});

test("a deleted account's data does not return with its e-mail", async () => {
  otherPhone.setOnline(false);
  await otherPhone.services.account.changeCredentials(null);
  await phone.runAccountAction(deleteAccount(lostAccount.password));

  await otherPhone.runAccountAction(signUp(login));

  expect(otherPhone.state.stockLists).toEqual({});
});
