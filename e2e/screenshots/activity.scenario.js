import { millisecondsInDay } from 'date-fns/constants';

import { buildActivityDraft } from '../../dev/testing/activityEvents';
import { buildItems, buildStockList } from '../../dev/testing/builders';
import { getActivityRows, openActivity, setCountedBy } from '../support/activity';
import { advanceTime, getHeading, getSheet, pressButton, returnHome } from '../support/app';
import { test } from '../support/fixtures';
import { chooseFile, confirmUpdate, importList, startCheck } from '../support/lists';
import { getResultRows, noteResult } from '../support/results';
import { finishCheck, scanTags } from '../support/scanning';
import { seedPhone } from '../support/seedPhone';
import { captureScreen, captureWithText } from './captureScreen';

const NAMES = ['Ruby ring 18K', 'Box chain 22K, 45 cm, spring clasp', 'ရွှေလက်ကောက် အခေါက်ရွှေ'];
const ITEMS = buildItems(12, index => ({ name: NAMES[index % NAMES.length] }));

const convertToFile = items => ({
  rows: [
    ['EPC', 'SKU', 'Name', 'Location', 'Price (Ks)', 'Weight (g)'],
    ...items.map(({ epc, stockCode, name, location }) => [
      ...[epc, stockCode, name, location],
      ...[2450000 + name.length * 10000, name.length / 2],
    ]),
  ],
});

test('Activity', async ({ page }) => {
  await openActivity(page);
  await captureWithText(page, 'No activity yet', 'activity-empty');

  await returnHome(page);
  await importList(page, { name: 'Gold showroom', ...convertToFile(ITEMS) });
  await captureScreen(page, 'counted-by-unset');
  await setCountedBy(page, 'Morning shift');
  await setCountedBy(page, 'Evening shift');
  await pressButton(page, /^Counted by: /);
  await captureScreen(page, 'counted-by-sheet');
  await pressButton(getSheet(page), 'Done');
  await advanceTime(page, millisecondsInDay);
  await startCheck(page);
  await captureWithText(page, 'Finish', 'counted-by-scan');
  await scanTags(
    page,
    ITEMS.slice(5).map(({ epc }) => epc)
  );
  await finishCheck(page);

  await noteResult(page, 'RG-1000', 'Sold');
  await pressButton(getResultRows(page, 'RG-1001'), 'Find item');
  await pressButton(page, 'Mark as found');
  await pressButton(getSheet(page), 'Mark as found');
  await getHeading(page, 'Found').waitFor();
  await returnHome(page);
  await pressButton(page, /^Gold showroom 12 items/);
  await pressButton(page, 'Refresh');
  await chooseFile(page, convertToFile(ITEMS.slice(3)));
  await confirmUpdate(page);
  await openActivity(page);
  await captureWithText(page, 'List refreshed', 'activity-list');

  await getActivityRows(page, 'List refreshed').click();
  await captureWithText(page, 'RG-1002', 'activity-refresh');
  await pressButton(page, 'Back');
  await getActivityRows(page, 'Check finished').click();
  await captureWithText(page, 'RG-1002', 'activity-check');

  await page.context().setOffline(true);
  await pressButton(page, 'Open results');
  await pressButton(page, 'More options');
  await pressButton(getSheet(page), /^Delete/);
  await pressButton(getSheet(page), 'Delete session');
  await getHeading(page, 'Activity entry').waitFor();
  await pressButton(page, 'Back');
  await captureWithText(page, 'Not synced yet', 'activity-offline');
});

test('Older activity', async ({ page, account }) => {
  await seedPhone({ page, account }, ({ database }) => {
    const activityDrafts = Array(201).fill(buildActivityDraft({ deviceTime: Date.now() }));
    return database.createStockList(buildStockList(), ITEMS, { activityDrafts });
  });
  await openActivity(page);
  const olderButton = page.getByRole('button', { name: 'Show older activity' });
  await olderButton.waitFor({ timeout: 60000 });
  await page.context().setOffline(true);
  await olderButton.dispatchEvent('click');
  await getActivityRows(page).first().hover();
  const retryButton = page.getByRole('button', { name: 'Try again' });
  const isInView = element => element.getBoundingClientRect().bottom < window.innerHeight;
  while (!(await retryButton.evaluate(isInView))) await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'activity-older-offline');
});
