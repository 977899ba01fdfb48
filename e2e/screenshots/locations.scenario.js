import { SAMPLES } from '../../dev/samples';
import { buildItems } from '../../dev/testing/builders';
import { BARCODE_LIST_FIELDS } from '../../dev/testing/products';
import { getButton, getSheet, getText, pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { startCheck } from '../support/lists';
import {
  getByLocationSwitch,
  getLocationRows,
  moveToNextLocation,
  openLocationPicker,
  pickLocation,
} from '../support/locations';
import { connectReader } from '../support/reader';
import { reportTags, startScanning } from '../support/scanning';
import { seedPhone } from '../support/seedPhone';
import { captureScreen, captureWithText } from './captureScreen';

const ITEMS = SAMPLES.goldShowroom.getItems().filter(({ location }) => /^Tray/.test(location));

const listEpcs = name => ITEMS.filter(({ location }) => location === name).map(({ epc }) => epc);

const openList = async (phone, items, listFields) => {
  await seedPhone(phone, ({ addList }) => addList(items, listFields));
  await pressButton(phone.page, /^(Gold showroom|Clothing)/);
  await getByLocationSwitch(phone.page).click();
};

test('a check that goes location by location', async ({ page, account }) => {
  await openList({ page, account }, ITEMS);
  await captureScreen(page, 'locations-switch');
  await startCheck(page);
  await captureWithText(page, 'Not read yet', 'locations-ready');

  const [movedEpc, ...firstEpcs] = listEpcs('Tray 1');
  await startScanning(page);
  await reportTags(page, firstEpcs);
  await moveToNextLocation(page, 'Tray 2');
  await reportTags(page, listEpcs('Tray 2'));
  await captureWithText(page, 'Everything here is found', 'locations-complete');
  await moveToNextLocation(page, 'Tray 3');
  await reportTags(page, [...listEpcs('Tray 3').slice(2), movedEpc]);
  await expect(getLocationRows(page)).toHaveCount(3);
  await captureScreen(page, 'locations-scanning');

  await openLocationPicker(page);
  await captureScreen(page, 'locations-picker');
  await pressButton(getSheet(page), 'Count Tray 2 again');
  await captureWithText(page, 'Clear its reads', 'locations-clear');
  await pressButton(page, 'Cancel');

  await pickLocation(page, 'Tray 1');
  await captureWithText(page, /but in Tray 3/, 'locations-elsewhere');
  await pickLocation(page, 'Tray 60');
  await captureScreen(page, 'locations-last');
  await pressButton(page, 'Finish');
  await captureWithText(page, 'Finish anyway', 'locations-skipped');
});

test('locations with long names', async ({ page, account }) => {
  const getName = index => `ရှေ့ဆုံးမှန်ဗီရို upper glass cabinet by the street window ${index % 2}`;
  const items = buildItems(24000, index => ({ location: getName(index) }));
  await openList({ page, account }, items);
  await startCheck(page);
  await captureWithText(page, 'Not read yet', 'locations-long-names');
});

test('the locations of a barcode list', async ({ page, account }) => {
  await openList({ page, account }, SAMPLES.clothingShop.getItems(), BARCODE_LIST_FIELDS);
  await startCheck(page);
  await connectReader(page);
  await pressButton(page, 'Start');
  await getButton(page, /^Matched: \d{3}/).waitFor();
  await pressButton(page, 'Pause');
  await getText(page, 'Paused').waitFor();
  await captureWithText(page, /read here$/, 'locations-products');
});
