import { readFile } from 'node:fs/promises';

import { getSheetLink, serializeWorkbook } from '../dev/samples';
import { buildEpc, buildItems } from '../dev/testing/builders';
import {
  chooseOption,
  getButton,
  getHeading,
  getText,
  pressButton,
  returnHome,
} from './support/app';
import { expect, test } from './support/fixtures';
import { chooseFile, loadLink, openMapping, publishSheet, saveList } from './support/lists';

const HEADERS = ['EPC', 'SKU', 'Group', 'Location'];
const VALID_ROWS = [
  [buildEpc(1), 'RG-1', 'Rings', 'Safe'],
  [buildEpc(2), 'RG-2', 'Rings', 'Window'],
  [buildEpc(3), 'NK-3', 'Necklaces', 'Safe'],
];
const ROWS_WITH_ISSUES = [
  HEADERS,
  ...VALID_ROWS,
  [buildEpc(4), '', 'Rings', 'Safe'],
  [buildEpc(1), 'RG-5', 'Rings', 'Safe'],
];

test('acceptance 2: a CSV is mapped by its headers and saved with its 3 items', async ({
  page,
}) => {
  await openMapping(page, { fileName: 'Gold stock.csv', rows: [HEADERS, ...VALID_ROWS] });

  await expect(getButton(page, 'EPC: EPC')).toBeVisible();
  await expect(getButton(page, 'Stock code: SKU')).toBeVisible();
  await saveList(page);

  await expect(getHeading(page, /^Gold stock \d{4}-\d\d-\d\d$/)).toBeVisible();
  await expect(getText(page, /^(RG|NK)-\d$/)).toHaveText(['RG-1', 'RG-2', 'NK-3']);
});

test('acceptance 3: an invalid row and a duplicate are reported and left out', async ({ page }) => {
  await openMapping(page, { rows: ROWS_WITH_ISSUES });

  await expect(getText(page, '1 invalid row')).toBeVisible();
  await expect(getText(page, '1 duplicate')).toBeVisible();
  await saveList(page);

  await expect(getText(page, /^(RG|NK)-\d$/)).toHaveText(['RG-1', 'RG-2', 'NK-3']);
  await expect(getText(page, '2 rows were left out')).toBeVisible();
});

test('acceptance 4: a link to a private sheet shows an error and creates no list', async ({
  page,
}) => {
  await pressButton(page, 'Import');

  await loadLink(page, getSheetLink('private'));

  await expect(page.getByRole('alert')).toContainText('Sheet is not public or not found');
  await returnHome(page);
  await expect(getHeading(page, 'Import your first stock list')).toBeVisible();
});

test('a link that failed offline loads once the phone is online', async ({ page, server }) => {
  const { link } = await publishSheet(server, { items: buildItems(25) });
  await pressButton(page, 'Import');
  await page.context().setOffline(true);
  await loadLink(page, link);
  await expect(page.getByRole('alert')).toContainText('Check your Wi-Fi');

  await page.context().setOffline(false);
  await pressButton(page, 'Load sheet');

  await expect(getButton(page, 'Sheet: Stock')).toBeVisible();
  await expect(getText(page, /^RG-\d+$/)).toHaveCount(20);
});

test('the user chooses the sheet, header row and columns of a workbook', async ({ page }) => {
  const bytes = serializeWorkbook({
    Showroom: [HEADERS, ...VALID_ROWS],
    Scans: [['Reader', 'Date', 'Shop'], ['编号'], [buildEpc(9)]],
  });
  await pressButton(page, 'Import');
  await chooseFile(page, { fileName: 'stock.xlsx', bytes });
  await expect(getText(page, 'The sheet “Scans” also holds data')).toBeVisible();

  await pressButton(page, 'Sheet: Showroom');
  await chooseOption(page, 'Scans');
  await pressButton(page, 'Header row: Row 1');
  await chooseOption(page, 'Row 2');
  await pressButton(page, 'Continue');
  for (const field of ['EPC', 'Stock code']) {
    await pressButton(page, `${field}: Choose`);
    await chooseOption(page, '编号');
  }

  await expect(getButton(page, 'Save 1 item')).toBeEnabled();
});

test('the problem rows are shared as CSV', async ({ page }) => {
  await openMapping(page, { rows: ROWS_WITH_ISSUES });
  await pressButton(page, /1 duplicate/);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share as CSV'),
  ]);

  const lines = (await readFile(await download.path(), 'utf8')).trim().split('\r\n');
  expect(lines).toEqual([
    'Row,Value,Problem,What to do',
    `5,${buildEpc(4)},Stock code is empty,Enter a stock code for this tag.`,
    expect.stringContaining(`6,${buildEpc(1)},Repeats the tag in row 2,`),
  ]);
});
