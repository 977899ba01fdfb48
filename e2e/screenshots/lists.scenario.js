import {
  convertItemsToRows,
  generateRowsWithIssues,
  SAMPLES,
  serializeWorkbook,
} from '../../dev/samples';
import { getHeading, openTab, pressButton } from '../support/app';
import { test } from '../support/fixtures';
import {
  chooseFile,
  chooseFilter,
  chooseListCommand,
  deleteList,
  importList,
  importSheet,
  publishSheet,
  refreshList,
} from '../support/lists';
import { seedPhone } from '../support/seedPhone';
import { captureScreen, captureWithText } from './captureScreen';

const items = SAMPLES.goldShowroom.getItems();

const captureSheet = async (page, title, name) => {
  await getHeading(page, title).waitFor();
  await captureScreen(page, name);
  await pressButton(page, 'Close');
};

const captureRefresh = async (page, title, name) => {
  await pressButton(page, 'Refresh');
  await captureSheet(page, title, name);
};

test('List detail', async ({ page }) => {
  await importList(page, { name: 'Gold showroom', items });
  await chooseFilter(page, { group: 'Rings' });
  await pressButton(page, 'Sort by Stock code');
  await captureScreen(page, 'list-filtered');

  await pressButton(page, 'More options');
  await captureSheet(page, 'Gold showroom', 'list-menu');
  await chooseListCommand(page, 'Rename');
  await captureSheet(page, 'Rename list', 'list-rename');
  await chooseListCommand(page, 'Delete');
  await captureSheet(page, /^Delete/, 'list-delete');
  await captureRefresh(page, 'Choose the latest file', 'refresh-file-needed');

  await page.getByRole('searchbox').fill('emerald');
  await getHeading(page, 'No match').waitFor();
  await captureScreen(page, 'list-no-match');
});

test('List detail with long names and skipped rows', async ({ page }) => {
  const [firstItem, ...otherItems] = SAMPLES.myanmarGold.getItems();
  const longItem = {
    epc: firstItem.epc.padEnd(48, 'A5'),
    stockCode: 'BRIDAL-SET-2027-000418',
    name: 'Bridal set with necklace, earrings and two bangles in 22K gold',
    group: 'Wedding and engagement sets',
    location: 'Second floor showcase beside the stairs',
    qty: 120000,
  };
  await importList(page, {
    name: 'Mandalay 26th Street showroom and workshop, January',
    items: [longItem, ...otherItems, longItem],
  });
  await captureScreen(page, 'list-long-names');

  await chooseFilter(page, longItem);
  await captureScreen(page, 'list-long-filters');
});

test('List detail while its items cannot be read', async ({ page, account }) => {
  // An upload would leave the items in the database's cache.
  await page.route('**/api/lists/**', () => {});
  await seedPhone({ page, account }, ({ addList }) => addList(items));
  await page.evaluate(() => window.standIns.storage.setFaults({ read: true }));
  await pressButton(page, /Gold showroom/);
  await captureWithText(page, 'could not be read', 'list-error');

  await page.evaluate(() => {
    const stallRead = () => new Promise(() => {});
    Object.assign(window.standIns.storage, { getItem: stallRead, getMany: stallRead });
  });
  await pressButton(page, 'Try again');
  await captureWithText(page, 'Loading', 'list-loading');
});

test('List refresh', async ({ page, server }) => {
  const sheet = await publishSheet(server, { title: 'Gold showroom', items: items.slice(0, -12) });
  await importSheet(page, { link: sheet.link, name: 'Gold showroom' });
  await captureRefresh(page, 'No changes', 'refresh-unchanged');

  await sheet.update({ items: [{ ...items[3], location: 'Workshop' }, ...items.slice(4)] });
  await pressButton(page, 'Refresh');
  await openTab(page, 'Changed: 1');
  await captureSheet(page, 'Update this list?', 'refresh-changes');

  await sheet.update({ items: items.slice(0, 860) });
  await captureRefresh(page, 'Remove this many items?', 'refresh-large-removal');

  await sheet.update({ rows: convertItemsToRows(items, { epc: 'EPC', stockCode: 'Item code' }) });
  await captureRefresh(page, 'The columns have changed', 'refresh-headers-changed');

  await sheet.delete();
  await captureRefresh(page, 'The list was not refreshed', 'refresh-error');
});

test('List refresh with problem rows', async ({ page, server }) => {
  const rows = generateRowsWithIssues();
  const sheet = await publishSheet(server, { title: 'Gold showroom', rows });
  await importSheet(page, { link: sheet.link, name: 'Gold showroom' });
  await pressButton(page, 'See why');
  await captureWithText(page, 'were left out when', 'list-skipped-rows');
  await pressButton(page, 'Back');
  await captureRefresh(page, 'No changes', 'refresh-unchanged-issues');

  await sheet.update({ rows: rows.with(2, rows[2].with(0, '3.03426E+23')) });
  await captureRefresh(page, 'Update this list?', 'refresh-issues');

  await sheet.update({ rows: rows.with(2, rows[2].with(-1, '1.200')) });
  await captureRefresh(page, 'A number is unclear', 'refresh-number-unclear');
});

test('List refresh with new prices', async ({ page, server }) => {
  const [headers, ...rows] = SAMPLES.goldShowroom.getRows().slice(0, 20);
  const sheet = await publishSheet(server, { rows: [headers, ...rows] });
  await importSheet(page, { link: sheet.link, name: 'Gold showroom' });

  await sheet.update({
    rows: [headers, ...rows.with(0, rows[0].with(-2, '12,500,000').with(-1, '2 kg'))],
  });
  await captureRefresh(page, 'Update this list?', 'refresh-amounts');
});

test('List refresh from a wrong file', async ({ page }) => {
  const rows = SAMPLES.watches.getRows();
  const buildFile = sheets => ({ fileName: 'Watches.xlsx', bytes: serializeWorkbook(sheets) });
  await importList(page, { name: 'Watches', ...buildFile({ Yangon: rows, Mandalay: rows }) });
  await pressButton(page, 'Refresh');
  await chooseFile(page, buildFile({ Mandalay: rows }));
  await captureWithText(page, 'The sheet is missing', 'refresh-sheet-missing');

  await chooseFile(page, { fileName: 'invoice.xlsx', bytes: '%PDF-1.7' }, 'Choose another file');
  await captureWithText(page, 'The list was not refreshed', 'refresh-wrong-file');
});

test('List detail after its items or the list itself are gone', async ({
  page,
  server,
  openPhone,
}) => {
  const sheet = await publishSheet(server, { items: [items[0], items.at(-1)] });
  await importSheet(page, { link: sheet.link, name: 'Gold showroom' });
  await chooseFilter(page, { group: 'Pendants' });
  await sheet.update({ items: [items[0]] });
  await refreshList(page);
  await captureScreen(page, 'list-empty-filter');

  const otherPage = await openPhone();
  await pressButton(otherPage, /Gold showroom/);
  await deleteList(otherPage);
  await getHeading(page, 'This list was deleted').waitFor();
  await captureScreen(page, 'list-deleted');
});
