import { buildItems } from '../dev/testing/builders';
import { damageDocuments } from '../dev/testing/storageInspection';
import {
  getButton,
  getHeading,
  getSheet,
  getText,
  openTab,
  pressButton,
  returnHome,
} from './support/app';
import { expect, test } from './support/fixtures';
import {
  deleteList,
  importList,
  importSheet,
  publishSheet,
  refreshList,
  renameList,
  startCheck,
} from './support/lists';
import { expectResultCounts, exportCsv, getResultRows } from './support/results';
import { finishCheck, scanTags } from './support/scanning';
import { seedPhone } from './support/seedPhone';
import { reloadWithDamage, setStorageFaults } from './support/storage';

const LIST_NAME = 'ရွှေဆိုင် showroom';
const ITEMS = buildItems(3, index => ({ name: `လက်စွပ်, "${index}"` }));
const UNLISTED_EPC = 'E28011700000020F1A2B3C4D';

const importShowroom = page => importList(page, { name: LIST_NAME, items: ITEMS });
// Home also names the list in its progress message while it downloads.
const getListRow = page => getButton(page, new RegExp(`^${LIST_NAME} \\d+ item`));
const openLatestSession = page => pressButton(page, /Whole file/);
const getSyncIndicator = page => getButton(page, /^Sync: /);

test.describe('on a second phone, with no reload', () => {
  let otherPage;

  test.beforeEach(async ({ openPhone }) => {
    otherPage = await openPhone();
    await expect(getSyncIndicator(otherPage)).toBeHidden();
  });

  test('an import appears with its items', async ({ page }) => {
    await importShowroom(page);

    await getListRow(otherPage).click();

    await expect(getText(otherPage, ITEMS[2].stockCode)).toBeVisible();
  });

  test('a rename appears', async ({ page }) => {
    await importShowroom(page);
    await getListRow(otherPage).waitFor();

    await renameList(page, 'Safe');

    await expect(getText(otherPage, 'Safe')).toBeVisible();
  });

  test('a refresh appears in the open list', async ({ page, server }) => {
    const sheet = await publishSheet(server, { items: ITEMS.slice(0, 2) });
    await importSheet(page, { link: sheet.link, name: LIST_NAME });
    await getListRow(otherPage).click();
    await sheet.update({ items: ITEMS });

    await refreshList(page);

    await expect(getText(otherPage, ITEMS[2].stockCode)).toBeVisible();
  });

  test('a finished session appears', async ({ page }) => {
    await importShowroom(page);
    await startCheck(page);

    await finishCheck(page);

    await expect(getText(otherPage, '3 unexplained').first()).toBeVisible();
  });

  test('a later Mark as found appears in the open results', async ({ page }) => {
    await importShowroom(page);
    await startCheck(page);
    await finishCheck(page);
    await openLatestSession(otherPage);
    await expect(getResultRows(otherPage)).toHaveCount(3);

    await pressButton(getResultRows(page, ITEMS[0].stockCode), /^Find item/);
    await pressButton(page, 'Mark as found');
    await pressButton(getSheet(page), 'Mark as found');

    await expectResultCounts(otherPage, { matched: 1, missing: 2 });
    await expect(getResultRows(otherPage)).toHaveCount(2);
  });

  test('a deletion appears', async ({ page }) => {
    await importShowroom(page);
    await getListRow(otherPage).waitFor();

    await deleteList(page);

    await expect(getText(otherPage, 'Import your first stock list')).toBeVisible();
  });

  test('the export is byte-identical', async ({ page }) => {
    await importShowroom(page);
    await startCheck(page);
    await scanTags(page, [ITEMS[1].epc, UNLISTED_EPC]);
    await finishCheck(page);
    await openLatestSession(otherPage);

    const [file, otherFile] = [await exportCsv(page), await exportCsv(otherPage)];

    expect(file.rows).toHaveLength(4);
    expect(otherFile).toEqual(file);
  });
});

test('the header mark lists an offline change until the phone is back online', async ({ page }) => {
  await page.context().setOffline(true);
  await importShowroom(page);
  await returnHome(page);

  await pressButton(page, 'Sync: Offline · 1 change waiting');
  await expect(getText(getSheet(page), LIST_NAME)).toBeVisible();
  await page.context().setOffline(false);

  await expect(getHeading(page, 'Everything is synced')).toBeVisible();
});

test.describe('a refused list', () => {
  test.beforeEach(async ({ page, server }) => {
    await server.devApi.put('/faults', [{ pathPrefix: '/lists', status: 422, remainingCount: 1 }]);
    await importShowroom(page);
  });

  test('says so on its own page', async ({ page }) => {
    await expect(getText(page, 'Not synced')).toBeVisible();
  });

  test('is sent again by Sync now', async ({ page }) => {
    await returnHome(page);
    await openTab(page, 'Settings');
    await getText(page, 'Not everything synced').click();

    await pressButton(page, 'Sync now');

    await expect(getHeading(page, 'Everything is synced')).toBeVisible();
  });
});

test('a phone with a damaged page restores its list from the server', async ({ page }) => {
  await importShowroom(page);
  await returnHome(page);
  await expect(getSyncIndicator(page)).toBeHidden();
  await reloadWithDamage(page, storage => damageDocuments(storage, () => true));

  await pressButton(page, 'Restore from the server');

  await getListRow(page).click();
  await expect(getText(page, ITEMS[2].stockCode)).toBeVisible();
});

test('a phone with full storage deletes a check', async ({ page, account }) => {
  await seedPhone({ page, account }, async seeder =>
    seeder.addFinishedCheck(await seeder.addList(ITEMS), [])
  );
  await setStorageFaults(page, { write: true });
  await openTab(page, 'Sessions');

  await pressButton(page, 'More options');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete session');

  await expect(getButton(page, 'More options')).toBeHidden();
  await expect(getSheet(page)).toBeHidden();
});
