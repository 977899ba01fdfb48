import { buildEpc, buildStockList } from '../../dev/testing/builders';
import { buildShortItems, padNumber } from '../../dev/testing/shortTags';
import { convertToEpc } from '../../src/domain/tagLayout';
import { getText, pressButton } from '../support/app';
import { test } from '../support/fixtures';
import { openMapping } from '../support/lists';
import { seedPhone } from '../support/seedPhone';
import { captureScreen, captureWithText } from './captureScreen';

const NUMBERS = Array.from({ length: 60 }, (_, index) => String(10000123 + index));

const resumeCheck = async (phone, items, epcs, listFields) => {
  await seedPhone(phone, async ({ addList, addPausedCheck }) =>
    addPausedCheck(await addList(items, listFields), epcs)
  );
  await pressButton(phone.page, 'Resume');
};

test('the layout offer for padded numbers', async ({ page, account }) => {
  const epcs = [...NUMBERS.slice(0, 45).map(padNumber), buildEpc(1), buildEpc(2)];
  await resumeCheck({ page, account }, buildShortItems(NUMBERS), epcs);
  await captureWithText(page, 'These tags are in your list', 'layout-offer');
  await pressButton(page, 'Not now');
  await captureWithText(page, 'Unknown tags are in your list', 'layout-banner');
  await pressButton(page, 'Show');
  await pressButton(page, 'Match 45 tags');
  await getText(page, /List corrected/).waitFor();
  await captureScreen(page, 'layout-corrected', { hasToast: true });
});

test('the layout offer for text', async ({ page, account }) => {
  const importOptions = { ...buildStockList().importOptions, tagEncoding: 'text' };
  const codes = ['GR-55240', 'GR-55251', 'GR-55262'];
  const items = buildShortItems(codes).map(item => ({
    ...item,
    epc: convertToEpc(item.epc, importOptions),
    sourceTag: item.epc,
  }));
  const epcs = items.map(({ epc }) => `BEEF0000${epc.slice(0, 16)}`);
  await resumeCheck({ page, account }, items, epcs, { importOptions });
  await captureWithText(page, 'These tags are in your list', 'layout-offer-text');
  await pressButton(page, 'Not now');
  await getText(page, /GR-55240/)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'layout-unknown-text');
});

test('the layout choices of Match columns', async ({ page }) => {
  const rows = [['RFID', 'SKU'], ...['78912', '84131'].map(value => [value, `RG-${value}`])];
  await openMapping(page, { rows });
  await captureWithText(page, 'Are these short tag numbers?', 'layout-mapping-offer');
  await pressButton(page, 'Use as numbers');
  await captureWithText(page, '2 items ready', 'layout-mapping-numbers');
  await pressButton(page, /^Column holds/);
  await captureWithText(page, /holds as text/, 'layout-mapping-choices');
});
