import { ITEMS } from '../dev/testing/auditItems';
import { getButton, getHeading, getSheet, openTab, pressButton, returnHome } from './support/app';
import { expect, test } from './support/fixtures';
import { importList, startCheck } from './support/lists';
import { getResultRows, openResultsTab } from './support/results';
import { finishCheck } from './support/scanning';

test.beforeEach(async ({ page }) => {
  await importList(page, { name: 'Showroom', items: ITEMS });
  await startCheck(page);
  await finishCheck(page);
  await returnHome(page);
  await openTab(page, 'Sessions');
});

test('a past session opens read-only', async ({ page }) => {
  await pressButton(page, /Showroom.*Whole file.*Missing: 3/);
  await openResultsTab(page, 'missing');

  await expect(getResultRows(page)).toHaveCount(3);
  await expect(getButton(page, 'Find item')).toHaveCount(0);
});

test('a session is deleted after a confirmation', async ({ page }) => {
  await pressButton(page, 'Delete session');
  await pressButton(getSheet(page), 'Delete session');

  await expect(getHeading(page, 'No finished checks yet')).toBeVisible();
});
