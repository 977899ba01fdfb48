import { buildEpc, buildItem, buildItems } from '../dev/testing/builders';
import { expect, test } from './support/fixtures';
import { getResultRows, openLatestResults, openResultsTab } from './support/results';
import { seedPhone } from './support/seedPhone';

const DAY_MS = 24 * 60 * 60 * 1000;

test('rows draw on the previous check and on other lists while offline', async ({
  page,
  account,
}) => {
  await seedPhone({ page, account }, async ({ addList, addFinishedCheck }) => {
    await addList([buildItem({ epc: buildEpc(99) })], { name: 'Silver stock' });
    const list = await addList(buildItems(2));
    await addFinishedCheck(list, [buildEpc(1)], { ageMs: DAY_MS });
    await addFinishedCheck(list, [buildEpc(99)]);
  });
  await page.context().setOffline(true);

  await openLatestResults(page);

  await expect(getResultRows(page)).toHaveText([/Also missing yesterday/, /Was found yesterday/]);
  await openResultsTab(page, 'unknown');
  await expect(getResultRows(page)).toHaveText([/In your list “Silver stock”/]);
});
