import { SAMPLES } from '../../dev/samples';
import { BARCODE_LIST_FIELDS, buildProduct, listTags } from '../../dev/testing/products';
import { formatGtin } from '../../src/domain/gtin';
import { getText, pressButton } from '../support/app';
import { test } from '../support/fixtures';
import { chooseFile } from '../support/lists';
import { openLatestResults } from '../support/results';
import { seedPhone } from '../support/seedPhone';
import { captureScreen, captureWithText } from './captureScreen';

for (const [name, missingCount] of Object.entries({ short: 2, long: 14 })) {
  test(`the Share sheet with a ${name} message`, async ({ page, account }) => {
    const items = SAMPLES.goldShowroom.getItems().slice(0, 300);
    const epcs = items.slice(missingCount).map(({ epc }) => epc);
    await seedPhone({ page, account }, async ({ addList, addFinishedCheck }) => {
      await addFinishedCheck(await addList(items, { amountUnits: { weight: 'g' } }), epcs);
    });
    await openLatestResults(page);

    await pressButton(page, 'Share');
    await page.getByTestId('short-message').waitFor();
    await captureScreen(page, `share-${name}`);
  });
}

test("counts into the shop's own file", async ({ page, account }) => {
  const items = [
    buildProduct(0, 9, { stockCode: 'LS-M-W', name: 'Linen shirt · M / White' }),
    buildProduct(1, 3, { stockCode: 'TS-L-B' }),
    buildProduct(2, 1, { stockCode: 'SK-M-R', name: 'Pleated skirt · M' }),
    buildProduct(3, 1250, {
      stockCode: 'LG-AMARAPURA-GOLD-XL-2027',
      name: 'ပိုးလုံချည် hand-woven in Amarapura, with a gold border',
    }),
    buildProduct(4, 2, { stockCode: 'JN-32-B' }),
  ];
  const epcs = [...listTags(0, 4), ...listTags(1, 5), ...listTags(4, 2)];
  const rows = [
    ...items.map(({ stockCode, epc, qty }) => [stockCode, formatGtin(epc), qty, 0]),
    ['BAG', '', 400, 0],
  ];
  const buildFile = headers => ({ fileName: 'export_items.csv', rows: [headers, ...rows] });
  await seedPhone({ page, account }, async ({ addList, addFinishedCheck }) => {
    await addFinishedCheck(await addList(items, BARCODE_LIST_FIELDS), epcs);
  });
  await openLatestResults(page);
  await pressButton(page, 'Share');
  await pressButton(page, 'Counts into my own file');
  await captureWithText(page, 'Confirm two columns', 'counts-start');

  await chooseFile(page, { bytes: Buffer.from('%PDF') });
  await captureWithText(page, /not a CSV/, 'counts-unreadable');

  await chooseFile(page, buildFile(['SKU', 'Barcode', 'In stock [Main St]', 'In stock [Mall]']));
  await captureWithText(page, 'Choose the column for the count', 'counts-choose-column');

  await chooseFile(
    page,
    buildFile(['SKU', 'Barcode', 'In stock [Main St]', 'Low stock [Main St]']),
    'Change'
  );
  await captureWithText(page, '4 rows change', 'counts-review');
  await page.getByRole('switch').last().click();
  await getText(page, 'Stays unchanged').scrollIntoViewIfNeeded();
  await captureScreen(page, 'counts-zeros');

  await chooseFile(
    page,
    {
      rows: [
        ['SKU', 'Qty'],
        ['BAG', 400],
      ],
    },
    'Change'
  );
  await captureWithText(page, 'No row changes', 'counts-no-change');
});
