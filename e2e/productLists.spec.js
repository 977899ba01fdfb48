import { buildGtin } from '../dev/samples';
import { listTags } from '../dev/testing/products';
import { formatGtin } from '../src/domain/gtin';
import { advanceTime, getSheet, getText, pressButton, returnHome } from './support/app';
import { expect, test } from './support/fixtures';
import { loadLink, publishSheet, refreshList, startCheck } from './support/lists';
import { createReminder, getNotification } from './support/reminders';
import { getProductRows, getResultRows, openLatestResults } from './support/results';
import { expectCounts, finishCheck, scanTags } from './support/scanning';

const TWO_MINUTES_MS = 120000;

/** Returns a till's export: TS-0 in two locations, and 2 of TS-1 on the shop floor. */
const buildRows = ({ floorCount }) => [
  ['SKU', 'Name', 'Barcode', 'Location', 'Quantity'],
  ['TS-0', 'Plain tee', formatGtin(buildGtin(0)), 'Shop floor', floorCount],
  ['TS-0', 'Plain tee', formatGtin(buildGtin(0)), 'Stock room', 4],
  ['TS-1', 'Polo shirt', formatGtin(buildGtin(1)), 'Shop floor', 2],
];

const openList = page => pressButton(page, /^Clothing.* 2 products/);

/** Ends on List detail, with 12 units expected. */
const importProducts = async (page, server) => {
  const sheet = await publishSheet(server, { rows: buildRows({ floorCount: 6 }) });
  await pressButton(page, 'Import');
  await loadLink(page, sheet.link);
  await pressButton(page, 'Continue');
  await page.getByRole('textbox', { name: 'List name' }).fill('Clothing');
  await pressButton(page, /^Save /);
  await page.getByRole('searchbox').waitFor();
  return sheet;
};

/** Ends on Results, with 5 of TS-0 short, of which 2 are noted as sold. */
const countAndNote = async page => {
  await startCheck(page);
  await scanTags(page, [...listTags(0, 5), ...listTags(1, 2)]);
  await finishCheck(page);
  await getProductRows(page, 'TS-0').click();
  await pressButton(getResultRows(page, 'TS-0'), 'Add a note');
  await getSheet(page).getByRole('textbox').fill('2');
  await pressButton(getSheet(page), 'Sold');
  await getText(page, 'Sold · 2 units').waitFor();
};

test('a note on some units of a product follows a recount to another phone', async ({
  page,
  server,
  openPhone,
}) => {
  await importProducts(page, server);
  await countAndNote(page);

  await pressButton(page, /^Recount/);
  await scanTags(page, listTags(0, 2, 5));
  await finishCheck(page);

  const otherPage = await openPhone();
  await getText(otherPage, /Recount/)
    .first()
    .waitFor();
  await openLatestResults(otherPage);
  await expectCounts(otherPage, { matched: 8, missing: 4 });
  await expect(getProductRows(otherPage, 'TS-0')).toContainText('Sold · 2 units');
});

test('sold units are no longer short after Refresh and Recount', async ({ page, server }) => {
  const sheet = await importProducts(page, server);
  await countAndNote(page);
  await sheet.update({ rows: buildRows({ floorCount: 4 }) });

  await returnHome(page);
  await openList(page);
  await refreshList(page);
  await returnHome(page);
  await openLatestResults(page);
  await pressButton(page, /^Recount/);
  await finishCheck(page);

  await expectCounts(page, { matched: 7, missing: 3 });
  await expect(getProductRows(page, 'TS-0')).not.toContainText('Sold');
});

test('a reminder starts a count of the units in its location', async ({ page, server }) => {
  await importProducts(page, server);
  await returnHome(page);
  await createReminder(page, { offsetMs: TWO_MINUTES_MS, filter: { location: 'Stock room' } });
  await advanceTime(page, TWO_MINUTES_MS);

  await getNotification(page).click();
  await scanTags(page, [...listTags(0, 3), ...listTags(1, 1)]);

  await expectCounts(page, { matched: 3, missing: 1, extra: 1 });
});
