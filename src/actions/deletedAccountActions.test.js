import { createTestStore } from '../../dev/testing/testStore';
import { getAccountKeyPrefix, listStoredAccountIds } from '../database';
import { AppError } from '../domain/AppError';
import { selectSignOutReason } from '../selectors/accountSelectors';
import { waitForTimeout } from '../tasks';
import { watchDeletedAccounts } from './deletedAccountActions';

const OTHER_ACCOUNT_ID = 'account-2';
const api = { get: jest.fn() };
let services;
let store;

const answerWith = data => api.get.mockResolvedValue({ data });

const emitAvailability = async source => {
  source.emitChange(true);
  await waitForTimeout(0);
};

const hasOtherAccount = async () =>
  (await listStoredAccountIds(services.storage)).includes(OTHER_ACCOUNT_ID);

beforeEach(async () => {
  api.get.mockReset();
  ({ services, store } = await createTestStore({ api }));
  await services.storage.setItem(`${getAccountKeyPrefix(OTHER_ACCOUNT_ID)}page`, '{}');
  store.dispatch(watchDeletedAccounts());
});

it.each(['network', 'appState'])('erases a deleted account on a change of %s', async name => {
  answerWith({ isDeleted: true });

  await emitAvailability(services[name]);

  expect(await hasOtherAccount()).toBe(false);
});

it('keeps an account that the server does not report as deleted', async () => {
  answerWith({ isDeleted: false });

  await emitAvailability(services.network);

  expect(await hasOtherAccount()).toBe(true);
});

it('keeps and reports an account that the server has lost', async () => {
  answerWith({ isDeleted: false, isLost: true });

  await emitAvailability(services.network);

  expect(await hasOtherAccount()).toBe(true);
  expect(selectSignOutReason(store.getState())).toBe('lost');
});

it.each(['network_unavailable', 'not_found'])('keeps an account after %s', async code => {
  api.get.mockRejectedValue(new AppError(code, 'The request failed'));

  await emitAvailability(services.network);

  expect(await hasOtherAccount()).toBe(true);
});

it('does not ask about the account that is signed in', async () => {
  answerWith({ isDeleted: true });
  await services.storage.setItem(`${getAccountKeyPrefix(services.account.id)}page`, '{}');

  await emitAvailability(services.network);

  expect(api.get.mock.calls).toEqual([[`/accounts/${OTHER_ACCOUNT_ID}/deletion`]]);
});
