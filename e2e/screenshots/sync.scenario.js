import { buildItems, buildReminder } from '../../dev/testing/builders';
import { getButton, getSheet, getText, openTab, pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { seedPhone } from '../support/seedPhone';
import { captureScreen } from './captureScreen';

const LONG_NAME = 'Wedding collection, second floor display cases and reserve stock 2027-01-10';

const addShowroom = (seeder, itemCount = 12) => seeder.addList(buildItems(itemCount));

const addEveryKindOfChange = async seeder => {
  const list = await addShowroom(seeder);
  await seeder.addFinishedCheck(list, []);
  await seeder.database.saveReminder(buildReminder({ listId: list.id, enabled: false }));
  const deletedList = await seeder.addList(buildItems(1), { name: LONG_NAME });
  await seeder.database.deleteStockList(deletedList.id);
};

test('Sync with nothing waiting', async ({ page }) => {
  await openTab(page, 'Settings');
  await getText(page, 'Last synced').click();
  await captureScreen(page, 'sync-synced');
});

test('Sync that fails, then goes offline', async ({ page, account, server }) => {
  await server.devApi.put('/faults', [{ pathPrefix: '/lists', status: 503 }]);
  await seedPhone({ page, account }, addEveryKindOfChange);
  await pressButton(page, /^Sync: Sync is delayed/);
  await captureScreen(page, 'sync-failed');

  await page.context().setOffline(true);
  await getText(getSheet(page), 'Offline').waitFor();
  await captureScreen(page, 'sync-offline');
  await pressButton(getSheet(page), 'Close');
  await captureScreen(page, 'home-offline');
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-offline');
});

test('Sync in the middle of an upload', async ({ page, account }) => {
  await page.route('**/chunks/4000', () => {});
  await seedPhone({ page, account }, seeder => addShowroom(seeder, 9000));
  await pressButton(page, /^Sync: /);
  await getText(page, '44%').waitFor();
  await captureScreen(page, 'sync-uploading');
});

test('Sync with a refused list', async ({ page, account, server }) => {
  await server.devApi.put('/faults', [{ pathPrefix: '/lists', method: 'PUT', status: 422 }]);
  await seedPhone({ page, account }, addEveryKindOfChange);
  await pressButton(page, 'Sync: Not everything synced · 2 changes waiting');
  await captureScreen(page, 'sync-refused');

  await pressButton(getSheet(page), 'Close');
  await getButton(page, /12 items/).click();
  await expect(getText(page, 'Not synced')).toBeVisible();
  await captureScreen(page, 'list-detail-refused');
});
