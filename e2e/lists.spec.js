import { convertItemsToRows } from '../dev/samples';
import { buildEpc, buildItem, buildItems } from '../dev/testing/builders';
import { chooseOption, getButton, getHeading, getSheet, getText, pressButton } from './support/app';
import { expect, test } from './support/fixtures';
import {
  chooseFile,
  chooseFilter,
  confirmUpdate,
  deleteList,
  importList,
  importSheet,
  publishSheet,
  renameList,
} from './support/lists';

const items = buildItems(6, index => ({ location: index < 2 ? 'Safe' : 'Window' }));

const getStockCodes = page => getText(page, /^RG-\d+$/);

const importPublishedSheet = async (page, server) => {
  const sheet = await publishSheet(server, { items });
  await importSheet(page, sheet);
  return sheet;
};

test('search narrows the rows of a filter, but not the check', async ({ page }) => {
  await importList(page, { items });

  await chooseFilter(page, { location: 'Safe' });
  await page.getByRole('searchbox').fill('rg-1001');

  await expect(getStockCodes(page)).toHaveText(['RG-1001']);
  await expect(getButton(page, 'Start check · 2 items')).toBeEnabled();
});

test('a column title sorts the rows', async ({ page }) => {
  await importList(page, { items: items.toReversed() });

  await pressButton(page, 'Sort by Stock code');

  await expect(getStockCodes(page)).toHaveText(items.map(item => item.stockCode));
});

test('a list is renamed and deleted from its menu', async ({ page }) => {
  await importList(page, { items });

  await renameList(page, 'Front room');
  await deleteList(page);

  await expect(getHeading(page, 'Import your first stock list')).toBeVisible();
});

test('Refresh shows what changed in the sheet before it replaces the items', async ({
  page,
  server,
}) => {
  const sheet = await importPublishedSheet(page, server);
  const newItem = buildItem({ epc: buildEpc(50), stockCode: 'RG-5000' });
  await sheet.update({ items: [{ ...items[1], location: 'Repair' }, ...items.slice(2), newItem] });

  await pressButton(page, 'Refresh');
  await expect(getSheet(page).getByRole('tab')).toHaveText(['1Added', '1Removed', '1Changed']);
  await confirmUpdate(page);

  await expect(getStockCodes(page)).toHaveText(
    [...items.slice(1), newItem].map(item => item.stockCode)
  );
});

test('declining a large removal keeps the list', async ({ page, server }) => {
  const sheet = await importPublishedSheet(page, server);
  await sheet.update({ items: items.slice(2) });

  await pressButton(page, 'Refresh');
  await expect(getButton(page, 'Remove 2 items and update')).toBeVisible();
  await pressButton(page, 'Keep the list as it is');

  await expect(getButton(page, 'Start check · 6 items')).toBeVisible();
});

test('Refresh asks for a file that the phone cannot reopen', async ({ page }) => {
  await importList(page, { items });

  await pressButton(page, 'Refresh');
  await chooseFile(page, { items });

  await expect(getHeading(page, 'No changes')).toBeVisible();
});

test('Remap after a header change starts from the saved mapping', async ({ page, server }) => {
  const sheet = await importPublishedSheet(page, server);
  const headersByField = { location: 'Location', stockCode: 'Artikel', epc: 'EPC' };
  await sheet.update({ rows: convertItemsToRows(items.slice(1), headersByField) });

  await pressButton(page, 'Refresh');
  await pressButton(page, 'Remap');
  await expect(getButton(page, 'Location: Location')).toBeVisible();
  await pressButton(page, 'Stock code: Choose');
  await chooseOption(page, 'Artikel');
  await pressButton(page, 'Review changes');
  await confirmUpdate(page);

  await expect(getButton(page, 'Start check · 5 items')).toBeVisible();
});
