import { buildItems, buildResult } from '../../dev/testing/builders';
import { BARCODE_LIST_FIELDS, buildProduct, listTags } from '../../dev/testing/products';
import { chooseOption, getButton, pressButton, returnHome } from '../support/app';
import { test } from '../support/fixtures';
import { importSheet, publishSheet, startCheck } from '../support/lists';
import { openLatestResults, openResultsTab } from '../support/results';
import { finishCheck, getCounter, scanTags } from '../support/scanning';
import { buildDailyResults, seedResults, seedResultsWithEveryNotice } from '../support/seedResults';
import { captureScreen, captureWithText } from './captureScreen';

const chooseView = async (page, name) => {
  await pressButton(page, /^View: /);
  await chooseOption(page, name);
};

/** Returns a product row that is `shortfall` short, and a tag row for each of `foundLocations`. */
const buildProductResults = (index, shortfall, foundLocations) => {
  const product = buildProduct(index, shortfall, { value: '33.8' });
  const row = buildResult({
    ...product,
    gtin: product.epc,
    lastReadAt: null,
    category: shortfall > 0 ? 'missing' : null,
  });
  const tagFields = { qty: 1, category: 'matched', lastReadAt: Date.now() };
  const epcs = listTags(index, foundLocations.length);
  return [
    row,
    ...epcs.map((epc, tagIndex) => ({
      ...row,
      ...tagFields,
      epc,
      foundLocation: foundLocations[tagIndex],
    })),
  ];
};

test('the verdict of a daily check', async ({ page, account }) => {
  await seedResults({ page, account }, buildDailyResults());
  await openLatestResults(page);
  await captureWithText(page, 'NK-1007', 'verdict-daily');
  await openResultsTab(page, 'extra');
  await captureWithText(page, 'Nothing is extra', 'verdict-empty-tab');
  await pressButton(page, '2 misplaced');
  await captureWithText(page, /^Found in/, 'verdict-misplaced');
  await chooseView(page, 'By group');
  await captureWithText(page, /^Short: /, 'verdict-by-group');

  await returnHome(page);
  await pressButton(page, /^Gold showroom.* items/);
  await captureWithText(page, 'NK-1007', 'list-detail-values');
  await startCheck(page);
  await getCounter(page, 'missing').click();
  await getButton(page, 'Find item').first().waitFor();
  await captureScreen(page, 'live-missing-values');
});

test('a verdict with every notice', async ({ page, account }) => {
  await seedResultsWithEveryNotice({ page, account });
  await openLatestResults(page);
  const noticeButton = getButton(page, /^Not synced · /);
  await noticeButton.waitFor();
  await captureScreen(page, 'verdict-every-notice');
  await noticeButton.click();
  await captureWithText(page, 'About these results', 'verdict-notices');
});

test('the verdict after an update', async ({ page, server }) => {
  const items = buildItems(20);
  const sheet = await publishSheet(server, { items });
  await importSheet(page, { link: sheet.link, name: 'Showroom' });
  await startCheck(page);
  await scanTags(
    page,
    items.slice(4).map(({ epc }) => epc)
  );
  await finishCheck(page);
  await captureWithText(page, 'RG-1000', 'verdict-plain');
  await sheet.update({ items: items.slice(3) });
  await pressButton(page, 'Update with today’s file');
  await pressButton(page, 'Update list');
  await captureWithText(page, '3 left the list', 'verdict-updated');
  await pressButton(page, '3 left the list');
  await captureWithText(page, 'Was missing', 'verdict-left-the-list');
});

test('products by location', async ({ page, account }) => {
  const results = [
    ...buildProductResults(0, 5, ['Floor', 'Stock room', 'Stock room']),
    ...buildProductResults(1, 1, ['Stock room', 'Stock room']),
    ...buildProductResults(2, 0, ['Stock room']),
  ];
  const sessionFields = {
    listFields: BARCODE_LIST_FIELDS,
    countedLocations: ['Floor', 'Stock room'],
  };
  await seedResults({ page, account }, results, sessionFields);
  await openLatestResults(page);
  await captureWithText(page, 'TS-0', 'products-by-location');
  await chooseView(page, 'Refill');
  await captureWithText(page, 'None in Floor', 'products-refill');
  await pressButton(page, /^Location to refill/);
  await chooseOption(page, 'None in Stock room');
  await captureWithText(page, 'Nothing to refill', 'products-refill-empty');
});
