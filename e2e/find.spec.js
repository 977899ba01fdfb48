import { buildItems } from '../dev/testing/builders';
import { getHeading, getText, pressButton } from './support/app';
import { expect, test } from './support/fixtures';
import { importList, startCheck } from './support/lists';
import { setTagsInRange } from './support/reader';
import { getResultRows, openResultsTab } from './support/results';
import { expectCounts, finishCheck, scanTags } from './support/scanning';

const ITEMS = buildItems(3);

test('acceptance 7: a missing item that is found moves to matched', async ({ page }) => {
  await importList(page, { items: ITEMS });
  await startCheck(page);
  await scanTags(page, [ITEMS[0].epc]);
  await finishCheck(page);
  await pressButton(getResultRows(page, ITEMS[1].stockCode), 'Find item');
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
