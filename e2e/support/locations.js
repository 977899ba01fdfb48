import { expect } from '@playwright/test';

import { getButton, getSheet, pressButton } from './app';
import { expectReading } from './scanning';

export const getByLocationSwitch = page =>
  page.getByRole('switch', { name: 'Count location by location' });

const getPickerButton = page => getButton(page, /, choose another location$/);

export const openLocationPicker = page => getPickerButton(page).click();

export const expectLocation = (page, name) =>
  expect(getPickerButton(page)).toHaveAccessibleName(`${name}, choose another location`);

/** Asserts the ring of the current location, such as "2 of 3". */
export const expectLocationProgress = (page, progress) =>
  expect(page.getByRole('img', { name: `${progress} found`, exact: true })).toBeVisible();

export const getLocationRows = page => page.getByTestId('location-item-row');

/** While scanning: presses Next, and waits until the reader has started again in `name`. */
export const moveToNextLocation = async (page, name) => {
  await page.evaluate(() => {
    const { reader } = window.standIns;
    window.readerStopped = new Promise(resolve => {
      reader.onFrameWritten(() => !reader.isReading() && resolve());
    });
  });
  await pressButton(page, `Next: ${name}`);
  await page.evaluate(() => window.readerStopped);
  await expectReading(page, true);
};

export const pickLocation = async (page, name) => {
  await openLocationPicker(page);
  await getSheet(page).getByRole('searchbox').fill(name);
  await getSheet(page)
    .getByRole('radio', { name: new RegExp(`^${name},`) })
    .click();
  await expectLocation(page, name);
};
