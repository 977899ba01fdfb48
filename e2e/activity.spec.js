import { buildItems } from '../dev/testing/builders';
import { getActivityItems, getActivityRows, openActivity, setCountedBy } from './support/activity';
import { getHeading, getSheet, getText, pressButton, returnHome } from './support/app';
import { expect, test } from './support/fixtures';
import { chooseFile, confirmUpdate, importList, startCheck } from './support/lists';
import { getResultRows } from './support/results';
import { finishCheck, scanTags } from './support/scanning';

const LIST_NAME = 'Gold showroom';
const ITEMS = buildItems(4, index => ({ value: String((index + 1) * 1000000) }));
const STOLEN_ITEM = ITEMS[3];
const OPERATOR_NAME = '=Evening <b>shift</b>';

const convertToFile = items => ({
  rows: [
    ['EPC', 'SKU', 'Name', 'Price'],
    ...items.map(({ epc, stockCode, name, value }) => [epc, stockCode, name, value]),
  ],
});

let ownerPhone;

/** Brings the staff's phone online, and returns the owner's entry that contains `text`. */
const findOwnerEntry = async (staffPhone, text) => {
  await staffPhone.context().setOffline(false);
  await openActivity(ownerPhone);
  return getActivityRows(ownerPhone, text);
};

// The staff's phone ends on Results, offline, with the two most valuable items missing.
test.beforeEach(async ({ page, openPhone }) => {
  ownerPhone = await openPhone();
  await importList(page, { name: LIST_NAME, ...convertToFile(ITEMS) });
  await page.context().setOffline(true);
  await setCountedBy(page, OPERATOR_NAME);
  await startCheck(page);
  await scanTags(page, [ITEMS[0].epc, ITEMS[1].epc]);
  await finishCheck(page);
});

test('owner: sees a check that was deleted before it synced', async ({ page }) => {
  await pressButton(page, 'More options');
  await pressButton(getSheet(page), /^Delete/);
  await pressButton(getSheet(page), 'Delete session');
  await getHeading(page, 'Results').waitFor({ state: 'hidden' });

  const entry = await findOwnerEntry(page, 'Check deleted');

  await expect(entry).toContainText(`${LIST_NAME} · ${OPERATOR_NAME}`);
  await expect(entry).toContainText('It had 2 missing, unexplained · Value 7,000,000');
  await expect(getActivityRows(ownerPhone, 'Check finished')).toBeVisible();
  await entry.click();
  await expect(getActivityItems(ownerPhone)).toHaveText([/RG-1003/, /RG-1002/]);
  await returnHome(ownerPhone);
  await expect(getText(ownerPhone, 'A check with missing items was deleted.')).toBeVisible();
});

test('owner: sees an item that was marked as found with no signal', async ({ page }) => {
  await pressButton(getResultRows(page, STOLEN_ITEM.stockCode), 'Find item');
  await getHeading(page, 'No signal').waitFor();
  await pressButton(page, 'Mark as found');
  await pressButton(getSheet(page), 'Mark as found');
  await getHeading(page, 'Found').waitFor();

  const entry = await findOwnerEntry(page, 'RG-1003 marked as found');

  await expect(entry).toContainText(OPERATOR_NAME);
  await expect(entry).toContainText('Without a read · Value 4,000,000');
});

test('owner: sees that every missing item was noted as Sold', async ({ page }) => {
  await pressButton(page, 'Add notes');
  await pressButton(page, 'Select all');
  await pressButton(page, /^Add a note/);
  await pressButton(getSheet(page), 'Sold');
  await expect(getResultRows(page, 'Sold')).toHaveCount(2);

  const entry = await findOwnerEntry(page, '2 items noted as Sold');

  await expect(entry).toContainText(OPERATOR_NAME);
  await expect(entry).toContainText('7,000,000');
  await entry.click();
  await expect(getActivityItems(ownerPhone)).toHaveText([/RG-1003/, /RG-1002/]);
});

test('owner: sees a missing item whose row was removed from the file', async ({ page }) => {
  await returnHome(page);
  await pressButton(page, new RegExp(`^${LIST_NAME} 4 items`));
  await pressButton(page, 'Refresh');
  await chooseFile(page, convertToFile(ITEMS.slice(1, 3)));
  await confirmUpdate(page);

  const entry = await findOwnerEntry(page, 'List refreshed');

  await expect(entry).toContainText('2 removed · 1 last seen missing · Value 4,000,000');
  await entry.click();
  await expect(getActivityItems(ownerPhone)).toHaveText([/RG-1003/]);
  await expect(getText(ownerPhone, OPERATOR_NAME)).toBeVisible();
  await returnHome(ownerPhone);
  await expect(getText(ownerPhone, '1 unexplained item was removed from the list.')).toBeVisible();
});
