import { BARCODE_LIST_FIELDS, buildProduct, listTags } from '../dev/testing/products';
import { getHeading, openTab, pressButton, returnHome } from './support/app';
import { expect, test } from './support/fixtures';
import { startCheck } from './support/lists';
import { setTagsInRange } from './support/reader';
import { exportCsv, getProductRows, openLatestResults } from './support/results';
import { expectCounts, finishCheck, scanTags } from './support/scanning';
import { seedPhone } from './support/seedPhone';

const ITEMS = [buildProduct(0, 10), buildProduct(1, 4), buildProduct(2, 2)];

const importProducts = async (page, account) => {
  await seedPhone({ page, account }, ({ addList }) => addList(ITEMS, BARCODE_LIST_FIELDS));
  await openList(page);
};

const openList = page => pressButton(page, /^Clothing.* 3 products/);

const runCheck = async (page, epcs) => {
  await startCheck(page);
  await scanTags(page, epcs);
  await finishCheck(page);
};

test('any file: a product count from two phones combines to the units that either read', async ({
  page,
  account,
  openPhone,
}) => {
  await importProducts(page, account);
  const otherPage = await openPhone();
  await openList(otherPage);
  await Promise.all([page, otherPage].map(phone => phone.context().setOffline(true)));
  await Promise.all([
    runCheck(page, [...listTags(0, 5), ...listTags(1, 3)]),
    runCheck(otherPage, [...listTags(0, 4, 5), ...listTags(1, 2, 4), ...listTags(2, 2)]),
  ]);
  await Promise.all([page, otherPage].map(phone => phone.context().setOffline(false)));

  await returnHome(page);
  await openTab(page, 'Sessions');
  await pressButton(page, 'Combine');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Combine 2 sessions');
  await expect(page.getByRole('radio', { name: /^Different parts/ })).toBeChecked();
  await pressButton(page, 'Continue');
  await finishCheck(page);
  await returnHome(otherPage);
  await pressButton(otherPage, /Combined/);

  for (const phone of [page, otherPage]) {
    await expectCounts(phone, { matched: 14, missing: 2, extra: 1, unknown: 0 });
    await expect(getProductRows(phone)).toHaveText([/TS-0.*108−2$/, /TS-1.*45\+1$/, /TS-2.*220$/]);
  }
  expect(await exportCsv(otherPage)).toEqual(await exportCsv(page));
});

test('Find item counts an unread tag of a product, and another phone receives it', async ({
  page,
  account,
  openPhone,
}) => {
  const [newEpc] = listTags(1, 1, 90);
  await importProducts(page, account);
  await runCheck(page, listTags(1, 3));
  const otherPage = await openPhone();
  await openLatestResults(otherPage);
  await getProductRows(page, 'TS-1').click();
  const countedTags = listTags(1, 3).map(epc => ({ epc, rssi: -32 }));
  await setTagsInRange(page, [...countedTags, { epc: newEpc, rssi: -62 }]);

  await pressButton(page, 'Find item');
  await getHeading(page, 'In range').waitFor();
  await pressButton(page, 'Mark as found');

  await expect(getProductRows(otherPage, 'TS-1')).toHaveText(/440$/);
  const { rows } = await exportCsv(otherPage);
  expect(rows.find(({ epc }) => epc === newEpc)).toMatchObject({ category: 'matched' });
});
