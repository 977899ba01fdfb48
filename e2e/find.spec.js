import { buildItems } from '../dev/testing/builders';
import { getHeading, getSheet, getText, pressButton } from './support/app';
import { expect, test } from './support/fixtures';
import { importList, startCheck } from './support/lists';
import { setTagsInRange } from './support/reader';
import { getResultRows, openResultsTab } from './support/results';
import { expectCounts, finishCheck, scanTags } from './support/scanning';

const ITEMS = buildItems(3);

const openFind = async (page, item) => {
  await finishCheck(page);
  await pressButton(getResultRows(page, item.stockCode), /^Find item/);
};

const markUnreadItemFound = async page => {
  await pressButton(page, 'Mark as found');
  await pressButton(getSheet(page), 'Mark as found');
  await getHeading(page, 'Found').waitFor();
};

test.beforeEach(async ({ page }) => {
  await importList(page, { items: ITEMS });
  await startCheck(page);
});

test('acceptance 7: a missing item that is found moves to matched', async ({ page }) => {
  await scanTags(page, [ITEMS[0].epc]);
  await openFind(page, ITEMS[1]);
  await expect(getHeading(page, 'No signal')).toBeVisible();

  await setTagsInRange(page, [{ epc: ITEMS[1].epc, rssi: -38 }]);
  await expect(getText(page, '84%')).toBeVisible();
  await pressButton(page, 'Mark as found');
  await getHeading(page, 'Found').waitFor();
  await pressButton(page, 'Back');

  await expectCounts(page, { matched: 2, missing: 1 });
  await openResultsTab(page, 'matched');
  await expect(getResultRows(page, ITEMS[1].stockCode)).toBeVisible();
});

test('an unread item stays missing unless the user confirms', async ({ page }) => {
  await openFind(page, ITEMS[0]);

  await pressButton(page, 'Mark as found');
  await pressButton(getSheet(page), 'Cancel');
  await pressButton(page, 'Back');

  await expectCounts(page, { matched: 0, missing: 3 });
});

test('Undo returns a marked item to missing', async ({ page }) => {
  await openFind(page, ITEMS[0]);
  await markUnreadItemFound(page);

  await pressButton(page, 'Undo');
  await getText(page, '1 of 3 missing').waitFor();
  await pressButton(page, 'Back');

  await expectCounts(page, { matched: 0, missing: 3 });
});

test('Results can undo a manual find', async ({ page }) => {
  await openFind(page, ITEMS[0]);
  await markUnreadItemFound(page);
  await pressButton(page, 'Back');
  await openResultsTab(page, 'matched');

  await pressButton(getResultRows(page, 'Marked as found'), 'Undo');

  await expectCounts(page, { matched: 0, missing: 3 });
});

test('Next cycles through the items that are still missing', async ({ page }) => {
  await openFind(page, ITEMS[1]);
  await markUnreadItemFound(page);

  for (const item of [ITEMS[2], ITEMS[0], ITEMS[2]]) {
    await pressButton(page, /^Next/);
    await expect(page.getByTestId('find-target')).toContainText(item.stockCode);
  }
});
