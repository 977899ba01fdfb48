import { SAMPLES } from '../../dev/samples';
import { BARCODE_LIST_FIELDS, buildProduct, listTags } from '../../dev/testing/products';
import { getButton, getHeading, getSheet, pressButton, returnHome } from '../support/app';
import { expect, test } from '../support/fixtures';
import { startCheck } from '../support/lists';
import { connectReader, setReadRate, setTargetRssi } from '../support/reader';
import {
  getProductRows,
  getResultRows,
  openLatestResults,
  openResultsTab,
} from '../support/results';
import { finishCheck, getCounter } from '../support/scanning';
import { seedPhone } from '../support/seedPhone';
import { captureScreen, captureWithText } from './captureScreen';

test('a check of the clothing sample', async ({ page, account }) => {
  const items = SAMPLES.clothingShop.getItems();
  await seedPhone({ page, account }, ({ addList }) => addList(items, BARCODE_LIST_FIELDS));
  await pressButton(page, /^Clothing/);
  await captureWithText(page, 'Quantity', 'products-list');

  await startCheck(page);
  await connectReader(page);
  await setReadRate(page, 1300);
  await pressButton(page, 'Start');
  await expect(getCounter(page, 'unknown')).toHaveAccessibleName(/: 3$/, { timeout: 20000 });
  await pressButton(page, 'Pause');
  await captureWithText(page, 'Paused', 'products-scan');
  await getCounter(page, 'missing').click();
  await captureWithText(page, /\d short$/, 'products-live-missing');
  await pressButton(page, 'Back');

  await finishCheck(page);
  await captureWithText(page, 'products agree', 'products-results');
});

test('the results of products', async ({ page, account }) => {
  const longName = 'ပိုးလုံချည် hand-woven in Amarapura, with a gold border, extra large';
  const items = [
    buildProduct(0, 5, { stockCode: 'LS-M-W', name: 'Linen shirt · M / White' }),
    buildProduct(0, 4, { location: 'Stock room' }),
    buildProduct(1, 3, { stockCode: 'TS-L-B' }),
    buildProduct(2, 125000, { stockCode: 'LG-AMARAPURA-GOLD-XL-2027', name: longName }),
    buildProduct(3, 2),
  ];
  const epcs = [...listTags(0, 4), ...listTags(1, 5), ...listTags(3, 2), ...listTags(9, 1)];
  await seedPhone({ page, account }, async ({ addList, addFinishedCheck }) => {
    await addFinishedCheck(await addList(items, BARCODE_LIST_FIELDS), epcs);
  });
  await openLatestResults(page);

  await getProductRows(page, 'LS-M-W').click();
  await pressButton(getResultRows(page, 'LS-M-W'), 'Add a note');
  await getSheet(page).getByRole('textbox').fill('9');
  await captureWithText(page, 'Type a number', 'products-note-invalid');
  await getSheet(page).getByRole('textbox').fill('2');
  await captureScreen(page, 'products-note');
  await pressButton(getSheet(page), 'At repair');
  await captureWithText(page, 'At repair · 2 units', 'products-missing');

  await setTargetRssi(page, null);
  await pressButton(page, 'Find item');
  await captureWithText(page, 'No reader connected', 'products-find-no-reader');
  await connectReader(page);
  await getHeading(page, 'No signal').waitFor();
  await pressButton(page, 'Mark as found');
  await captureWithText(page, 'No new tag', 'products-find-no-tag');
  await pressButton(page, 'Keep searching');
  await setTargetRssi(page, -38);
  await getHeading(page, 'Very close').waitFor();
  await pressButton(page, 'Mark as found');
  await getButton(page, 'Find another').waitFor();
  await captureScreen(page, 'products-find-found');

  await returnHome(page);
  await captureScreen(page, 'products-home');
  await openLatestResults(page);
  await captureWithText(page, 'LS-M-W', 'products-results-noted');
  await openResultsTab(page, 'extra');
  await captureWithText(page, /^More than expected$/, 'products-extra');
  await openResultsTab(page, 'unknown');
  await captureWithText(page, 'Not in this list', 'products-unknown');
});
