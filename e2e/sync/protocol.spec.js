import { buildItems, buildStockList } from '../../dev/testing/builders';
import { selectSyncState, SYNC_STATE } from '../../src/selectors/syncSelectors';
import { expect, test } from './fixtures';

let phone;

test.beforeEach(async ({ launchPhone }) => {
  phone = await launchPhone();
  phone.services.api.defaults.headers['X-Protocol-Version'] = '1';
  await phone.database.createStockList(buildStockList(), buildItems(1));
  await phone.attemptSync();
});

test('a phone with another protocol version asks for an update', () => {
  expect(selectSyncState(phone.state)).toBe(SYNC_STATE.OUTDATED);
});

test('its unsynced work arrives after the update', async ({ launchPhone }) => {
  await phone.restartApp();
  await phone.completeSync();

  const otherPhone = await launchPhone();
  await otherPhone.completeSync();

  expect(Object.keys(otherPhone.state.stockLists)).toHaveLength(1);
});
