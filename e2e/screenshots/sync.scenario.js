import { millisecondsInDay } from 'date-fns/constants';

import { buildItems, buildReminder } from '../../dev/testing/builders';
import { damageDocuments, truncateChunks } from '../../dev/testing/storageInspection';
import { getButton, getSheet, getText, openTab, pressButton } from '../support/app';
import { resumeDamagedCheck } from '../support/damagedCheck';
import { expect, test } from '../support/fixtures';
import { seedPhone } from '../support/seedPhone';
import { reloadWithDamage } from '../support/storage';
import { captureScreen, captureWithText } from './captureScreen';

const LONG_NAME = 'Wedding collection, second floor display cases and reserve stock 2027-01-10';

const addShowroom = (seeder, itemCount = 12) => seeder.addList(buildItems(itemCount));

const addEveryKindOfChange = async seeder => {
  const list = await addShowroom(seeder);
  await seeder.addFinishedCheck(list, []);
  await seeder.database.saveReminder(buildReminder({ listId: list.id, enabled: false }));
  const deletedList = await seeder.addList(buildItems(1), { name: LONG_NAME });
  await seeder.database.deleteStockList(deletedList.id);
};

const waitUntilSynced = page => expect(getButton(page, /^Sync: /)).toBeHidden();

const failUploads = server => server.devApi.put('/faults', [{ method: 'PUT', status: 503 }]);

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

test('Sync with an outdated app', async ({ page, account }) => {
  const refusal = { status: 426, json: { code: 'protocol_unsupported', message: 'Outdated.' } };
  await page.route('**/api/lists/**', route => route.fulfill(refusal));
  await seedPhone({ page, account }, addShowroom);
  await getButton(page, /^Sync: Update Tallywave/).waitFor();
  await captureScreen(page, 'home-outdated');
  await pressButton(page, /^Sync: Update Tallywave/);
  await captureScreen(page, 'sync-outdated');
});

test('Sync on a slow connection', async ({ page, account }) => {
  await page.route('**/chunks/1000', () => {});
  await seedPhone({ page, account }, seeder => addShowroom(seeder, 5000));
  await pressButton(page, /^Sync: /);
  await getText(getSheet(page), 'Slow connection').waitFor({ timeout: 30000 });
  await captureWithText(page, '20%', 'sync-slow');
});

test.describe(() => {
  test.use({ isSubscribed: false });

  test('Sync with a full account', async ({ page, account }) => {
    const refusal = { status: 403, json: { code: 'quota_exceeded', message: 'Full.' } };
    await page.route('**/api/sessions/*', route => route.fulfill(refusal));
    await seedPhone({ page, account }, async seeder =>
      seeder.addFinishedCheck(await addShowroom(seeder), [])
    );
    await pressButton(page, 'Sync: Your account is full · 1 change waiting');
    await captureScreen(page, 'sync-full');

    await pressButton(getSheet(page), /^Delete old checks/);
    await pressButton(page, /Whole file/);
    await captureWithText(page, 'Not synced', 'results-account-full');
  });
});

test('Sync after the server was restored', async ({ page, account, server, openPhone }) => {
  await server.devApi.post('/backup');
  const otherPage = await openPhone();
  await seedPhone({ page: otherPage, account }, async seeder => {
    const list = await seeder.addList(buildItems(12), { name: LONG_NAME });
    await seeder.addFinishedCheck(list, [], { ageMs: 3 * millisecondsInDay });
  });
  await getButton(page, /Whole file/).waitFor();
  await otherPage.context().setOffline(true);

  await server.devApi.post('/restore');
  await page.route('**/chunks/0', () => {});
  await page.reload();
  await pressButton(page, /^Sync: Restoring your account/);
  await captureWithText(page, '0%', 'sync-restoring');

  await page.unrouteAll();
  await page.reload();
  await pressButton(page, 'Sync: Some work was not recovered');
  await captureScreen(page, 'sync-incomplete');
  await pressButton(getSheet(page), 'Close');
  await pressButton(page, /Whole file/);
  await captureWithText(page, 'These results were lost', 'results-lost');
});

test('Sync with a damaged list', async ({ page, account, server }) => {
  await failUploads(server);
  await seedPhone({ page, account }, addShowroom);
  await reloadWithDamage(page, truncateChunks);
  await server.devApi.put('/faults', []);
  await pressButton(page, /^Sync: Some work is damaged/);
  await captureScreen(page, 'sync-damaged');

  await pressButton(getSheet(page), 'Close');
  await getButton(page, /12 items/).click();
  await captureWithText(page, 'the server has no copy', 'list-detail-damaged');
});

test('Launch with a damaged page and unsynced work', async ({ page, account, server }) => {
  // The first sync's write would replace the seeded list of unsynced work.
  await waitUntilSynced(page);
  await failUploads(server);
  await seedPhone({ page, account }, async seeder => {
    const list = await addShowroom(seeder);
    await seeder.addFinishedCheck(list, []);
    await seeder.addPausedCheck(list, [buildItems(1)[0].epc]);
  });
  await reloadWithDamage(page, storage =>
    damageDocuments(storage, (collection, { recordType }) =>
      [collection, recordType].includes('scanSession')
    )
  );
  await captureWithText(page, 'will be lost', 'launch-damaged-unsynced');
});

test('Launch with a damaged page and everything synced', async ({ page, account }) => {
  await seedPhone({ page, account }, addShowroom);
  await waitUntilSynced(page);
  await reloadWithDamage(page, storage => damageDocuments(storage, () => true));
  await captureWithText(page, 'None of your unsynced work', 'launch-damaged-synced');
});

test('Scan session with damaged items of a refreshed list', async ({ page, account }) => {
  await resumeDamagedCheck({ page, account });
  await captureScreen(page, 'scan-damaged-refreshed');
});

test('Scan session with damaged items of a deleted list', async ({ page, account }) => {
  await resumeDamagedCheck({ page, account }, { isListDeleted: true });
  await captureScreen(page, 'scan-damaged-deleted');
});
