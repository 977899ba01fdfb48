import { BATTERY_MILLIVOLTS } from '../../dev/reader/devices';
import { getHeading, getSheet, getText, pressButton } from '../support/app';
import { test } from '../support/fixtures';
import {
  callSimulation,
  getNearbyReader,
  switchReaderOff,
  switchReaderOn,
  waitUntilConnected,
} from '../support/reader';
import { captureScreen } from './captureScreen';

const captureWithHeading = async (page, heading, name) => {
  await getHeading(page, heading).waitFor({ timeout: 20000 });
  await captureScreen(page, name);
};

test('reader search', async ({ page }) => {
  await switchReaderOff(page);
  await pressButton(page, 'Connect reader');
  await captureWithHeading(page, 'Looking for readers', 'reader-searching');
  await captureWithHeading(page, 'No readers found', 'reader-none-found');

  await switchReaderOn(page);
  await pressButton(page, 'Search again');
  await captureWithHeading(page, 'Nearby readers', 'reader-nearby');

  await switchReaderOff(page);
  await getNearbyReader(page).click();
  await page.getByRole('alert').waitFor();
  await switchReaderOn(page);
  await captureWithHeading(page, 'Nearby readers', 'reader-connection-failed');
});

test('reader connection', async ({ page }) => {
  await pressButton(page, 'Connect reader');
  await getNearbyReader(page).click();
  await captureWithHeading(page, 'Connecting', 'reader-connecting');
  await waitUntilConnected(page);
  await captureScreen(page, 'reader-connected');

  await pressButton(page, 'About this reader');
  await captureWithHeading(page, 'About this reader', 'reader-details');
  await pressButton(getSheet(page), 'Close');

  await callSimulation(page, 'setBatteryMillivolts', BATTERY_MILLIVOLTS.LOW);
  await getText(page, 'battery is low').waitFor();
  await captureScreen(page, 'reader-low-battery');

  await callSimulation(page, 'setBatteryMillivolts', BATTERY_MILLIVOLTS.FAULT);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'reader-fault');
});

test('reader with unlocked channels', async ({ page }) => {
  await callSimulation(page, 'setVariant', { number: 2, suffix: 'RW', isLocked: false });
  await pressButton(page, 'Connect reader');
  await getNearbyReader(page).click();
  await waitUntilConnected(page);
  await captureScreen(page, 'reader-unlocked');

  await pressButton(page, 'About this reader');
  await captureWithHeading(page, 'About this reader', 'reader-details-unlocked');
});

test('reader unavailable', async ({ page }) => {
  await callSimulation(page, 'setLocationOn', false);
  await pressButton(page, 'Connect reader');
  await captureWithHeading(page, 'Location is off', 'reader-location-off');

  await callSimulation(page, 'setBluetoothState', 'PoweredOff');
  await pressButton(page, 'Try again');
  await captureWithHeading(page, 'Bluetooth is off', 'reader-bluetooth-off');

  await page.evaluate(() => window.standIns.permissions.setBluetoothStatus('blocked'));
  await pressButton(page, 'Try again');
  await captureWithHeading(page, 'Allow Bluetooth access', 'reader-permission-denied');

  await page.evaluate(() => window.standIns.permissions.setBluetoothStatus('granted'));
  await callSimulation(page, 'setBluetoothState', 'Unsupported');
  await pressButton(page, 'Try again');
  await captureWithHeading(page, "This phone can't use a reader", 'reader-unsupported');
});
