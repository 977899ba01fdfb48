import { buildEpc, buildItems } from '../dev/testing/builders';
import { buildProduct, listTags } from '../dev/testing/products';
import { formatGtin } from '../src/domain/gtin';
import { getText, pressButton } from './support/app';
import { expect, test } from './support/fixtures';
import { chooseFile, importList, startCheck } from './support/lists';
import { shareFile } from './support/results';
import { finishCheck, scanTags } from './support/scanning';

const PRODUCTS = [buildProduct(0, 5), buildProduct(1, 2), buildProduct(2, 3), buildProduct(3, 8)];

const buildSquareExport = (newQuantities = []) =>
  [
    'Token,Item Name,Variation Name,SKU,GTIN,Current Quantity Main St,New Quantity Main St',
    ...PRODUCTS.map(({ stockCode, epc, qty }, index) =>
      [
        `T${index}`,
        '"Tee, plain"',
        'M',
        stockCode,
        formatGtin(epc),
        qty,
        newQuantities[index],
      ].join()
    ),
    '',
  ].join('\r\n');

const runCheck = async (page, epcs) => {
  await startCheck(page);
  await scanTags(page, epcs);
  await finishCheck(page);
};

test("any file: a product count goes back into the till's own export", async ({ page }) => {
  const file = { fileName: 'catalog.csv', bytes: Buffer.from(buildSquareExport()) };
  await importList(page, file);
  await page.context().setOffline(true);
  await runCheck(page, [...listTags(0, 4), ...listTags(1, 3)]);

  await pressButton(page, 'Share');
  await pressButton(page, 'Counts into my own file');
  await chooseFile(page, file);
  await expect(getText(page, '2 go to 0')).toBeVisible();
  await page.getByRole('switch', { name: 'Set TS-3 to 0' }).click();
  await expect(getText(page, '3 rows change')).toBeVisible();
  const { fileName, bytes } = await shareFile(page, 'Share file');

  expect(fileName).toMatch(/^catalog_counted_\d{8}-\d{4}\.csv$/);
  expect(bytes.toString()).toBe(buildSquareExport([4, 3, 0]));
});

test('owner: the short message names what is unexplained, as plain text', async ({ page }) => {
  const items = buildItems(3, index => ({ name: ['Ring', '<b>Chain</b>', 'Band'][index] }));
  await importList(page, { items, name: 'Gold showroom' });
  await runCheck(page, [0, 2].map(buildEpc));

  await pressButton(page, 'Share');
  await expect(page.getByTestId('short-message')).toContainText('RG-1001 <b>Chain</b>');
  const { bytes } = await shareFile(page, 'Short message');

  expect(bytes.toString().split('\n')).toEqual([
    'Gold showroom · Whole file',
    expect.stringMatching(/^\d+ \w+ \d{4}, \d+:\d\d/),
    '2 of 3 found',
    '1 missing, unexplained',
    'RG-1001 <b>Chain</b> · Front counter',
  ]);
});
