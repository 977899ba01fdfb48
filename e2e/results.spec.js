import { buildEpc, buildItem, buildItems } from '../dev/testing/builders';
import { getButton, getHeading, pressButton } from './support/app';
import { expect, test } from './support/fixtures';
import { importSheet, publishSheet, startCheck } from './support/lists';
import {
  expectResultCounts,
  getResultRows,
  listSessionRows,
  openLatestResults,
  openResultsTab,
} from './support/results';
import { finishCheck, scanTags } from './support/scanning';
import { seedPhone } from './support/seedPhone';
import { buildDailyResults, seedResults, seedResultsWithEveryNotice } from './support/seedResults';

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

test('Results opens with the verdict, the tabs and two rows in view, whatever notices apply', async ({
  page,
  account,
}) => {
  await seedResultsWithEveryNotice({ page, account });

  await openLatestResults(page);

  await getButton(page, 'Not synced · 3 rows left out · Includes earlier reads').waitFor();
  await expect(getHeading(page, '3 missing, unexplained')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('tab', { name: /^Missing/ })).toBeInViewport({ ratio: 1 });
  await expect(getResultRows(page).nth(1)).toBeInViewport({ ratio: 0.99 });
});

test('an empty tab needs no scroll on a small phone', async ({ page, account }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await seedResults({ page, account }, buildDailyResults());
  await openLatestResults(page);

  await openResultsTab(page, 'extra');

  await expect(page.getByText(/^A whole-file check expects/)).toBeInViewport({ ratio: 0.99 });
});

test('an update from the sheet shows a second phone what left the list and what is still missing', async ({
  page,
  openPhone,
  server,
}) => {
  const items = buildItems(10);
  const sheet = await publishSheet(server, { items });
  await importSheet(page, { link: sheet.link, name: 'Showroom' });
  await startCheck(page);
  await scanTags(
    page,
    items.slice(2).map(({ epc }) => epc)
  );
  await finishCheck(page);
  await sheet.update({ items: items.slice(1) });

  await pressButton(page, 'Update with today’s file');
  await getButton(page, 'Update list').dblclick();
  await expectResultCounts(page, { matched: 8, missing: 1 });

  const otherPhone = await openPhone();
  await listSessionRows(otherPhone).filter({ hasText: '1 unexplained' }).click();
  await expect(getResultRows(otherPhone)).toHaveText([/RG-1001/]);
  await pressButton(otherPhone, '1 left the list');
  await expect(otherPhone.getByTestId('removed-row')).toHaveText([/RG-1000.*Was missing/]);
});
