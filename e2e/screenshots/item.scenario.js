import { buildItems, buildResult, buildScanSession } from '../../dev/testing/builders';
import { BARCODE_LIST_FIELDS, buildProduct, listTags } from '../../dev/testing/products';
import { getText, pressButton } from '../support/app';
import { test } from '../support/fixtures';
import { connectReader } from '../support/reader';
import { seedPhone } from '../support/seedPhone';
import { captureScreen, captureWithText } from './captureScreen';

const HOUR_MS = 3600000;
const ITEMS = buildItems(2, () => ({
  name: 'Box chain 22K, 45 cm, spring clasp, with a certificate from the assay office',
  group: 'Necklaces',
  location: 'Tray 1',
  value: '7420000',
  weight: '18.4',
}));
const OUTCOMES = [
  { category: 'missing', readCount: 0, lastRssi: null, lastReadAt: null },
  { foundLocation: 'Tray 1' },
  { foundLocation: 'Tray 26', isMisplaced: true },
  { foundManually: true, readCount: 0, lastRssi: null, foundBy: 'Morning shift' },
];

const addHistory = async ({ addList, database }) => {
  const list = await addList(ITEMS, { amountUnits: { weight: 'g' } });
  for (const [index, outcome] of OUTCOMES.entries()) {
    const finishedAt = Date.now() - index * 14 * HOUR_MS;
    const session = buildScanSession({
      listId: list.id,
      startedAt: finishedAt - HOUR_MS,
      finishedAt,
      amountUnits: list.amountUnits,
      countedBy: index % 2 === 0 ? 'Evening shift' : 'Morning shift',
    });
    const results = [{ ...ITEMS[0], ...outcome }, ITEMS[1]].map(fields =>
      buildResult({ lastReadAt: finishedAt, ...fields })
    );
    await database.finishScanSession(session, results);
  }
  const note = { reason: 'repair', text: null, notedAt: Date.now(), notedBy: 'Evening shift' };
  await database.saveTagNotes(list.id, [[ITEMS[0].epc, note]], note.notedAt);
};

test('Item page', async ({ page, account, openPhone }) => {
  await seedPhone({ page, account }, addHistory);
  await connectReader(page);
  await captureWithText(page, /^Checked/, 'home-explained');
  await pressButton(page, /^Gold showroom 2 items/);
  await pressButton(page, /^RG-1000/);
  await captureWithText(page, 'without a read', 'item-history');
  await pressButton(page, 'Find item');
  await captureScreen(page, 'item-find');

  const otherPhone = await openPhone();
  await getText(otherPhone, /^Checked/).waitFor();
  // Fonts load on first use, which must come before the phone is offline.
  await otherPhone.evaluate(() => Promise.all([...document.fonts].map(font => font.load())));
  await otherPhone.context().setOffline(true);
  await pressButton(otherPhone, /^Gold showroom 2 items/);
  await pressButton(otherPhone, /^RG-1001/);
  await captureWithText(otherPhone, 'Some checks are not on this phone', 'item-offline');
});

test('Item page of a product', async ({ page, account }) => {
  await seedPhone({ page, account }, async ({ addList, addFinishedCheck }) => {
    const rows = [buildProduct(1, 4), buildProduct(1, 6, { location: 'Stock room' })];
    const list = await addList(
      [...rows, buildProduct(2, 3, { location: 'Window' })],
      BARCODE_LIST_FIELDS
    );
    const filter = { group: null, location: 'Floor' };
    await addFinishedCheck(list, listTags(1, 3), { filter });
    await addFinishedCheck(list, listTags(1, 5), { filter, ageMs: 30 * HOUR_MS });
  });
  await captureWithText(page, 'not checked yet', 'home-unchecked');
  await pressButton(page, /^Clothing 2 products/);
  await getText(page, 'TS-1').first().click();
  await captureWithText(page, 'Counted 5 of 4', 'item-product');
  await pressButton(page, 'Back');
  await getText(page, 'TS-2').click();
  await captureWithText(page, 'No check has covered', 'item-unchecked');
});
