import { FAULT } from '../dev/reader';
import {
  STRAY_RSSI,
  TRAY_1_EPCS,
  TRAY_10_EPCS,
  TRAY_2_EPCS,
  TRAY_ITEMS,
} from '../dev/testing/trays';
import { getHeading, getText, openTab, pressButton, returnHome } from './support/app';
import { expect, test } from './support/fixtures';
import { chooseFilter, importList, startCheck } from './support/lists';
import {
  expectLocation,
  expectLocationProgress,
  getByLocationSwitch,
  getLocationRows,
  moveToNextLocation,
  pickLocation,
} from './support/locations';
import { callSimulation } from './support/reader';
import { expectCounts, finishCheck, reportTags, scanTags, startScanning } from './support/scanning';

// RG-1003 belongs in Tray 1, and lies in Tray 2.
const [MOVED_EPC, ...TRAY_1_REST] = TRAY_1_EPCS;

const asStrays = epcs => epcs.map(epc => ({ epc, rssi: STRAY_RSSI }));
const openList = page => pressButton(page, /^Showroom.* items/);

const startTrayCheck = async page => {
  await importList(page, { name: 'Showroom', items: TRAY_ITEMS });
  await getByLocationSwitch(page).click();
  await startCheck(page);
  await startScanning(page);
};

const getCompletionCount = page =>
  page.evaluate(() => window.standIns.sound.getPlayCount('complete'));

test('locations: a tray-by-tray check survives a kill in the middle', async ({ page }) => {
  await startTrayCheck(page);
  await reportTags(page, [...TRAY_1_REST, ...asStrays(TRAY_2_EPCS)]);
  await expectLocationProgress(page, '2 of 3');
  await moveToNextLocation(page, 'Tray 2');
  await reportTags(page, [TRAY_2_EPCS[0], MOVED_EPC, ...asStrays(TRAY_1_REST)]);
  await expectLocationProgress(page, '1 of 3');
  // A kill may lose the reads of the last second, and no others.
  await page.waitForTimeout(1000);

  await page.reload();
  await pressButton(page, 'Resume');

  await expectLocation(page, 'Tray 2');
  await expectLocationProgress(page, '1 of 3');
  await startScanning(page);
  await reportTags(page, TRAY_2_EPCS);
  await expect(getLocationRows(page)).toHaveText([/RG-1003.*Here, but belongs in Tray 1/]);
  expect(await getCompletionCount(page)).toBe(1);

  await moveToNextLocation(page, 'Tray 10');
  await reportTags(page, TRAY_10_EPCS.slice(1));
  await expect(getLocationRows(page)).toHaveText([/RG-1000.*Not read yet/]);
  await finishCheck(page);
  await expectCounts(page, { matched: 8, missing: 1, extra: 0, unknown: 0 });
  await expect(getText(page, '1 misplaced')).toBeVisible();
});

test('locations: the reads that are in flight at Next stay with the earlier tray', async ({
  page,
}) => {
  await startTrayCheck(page);
  await callSimulation(page, 'injectFault', FAULT.REPORTS_AFTER_ABORT);

  // The reader goes on reporting for a while after the stop that Next sends.
  await page.evaluate(epcs => {
    const { reader } = window.standIns;
    const unsubscribe = reader.onFrameWritten(() => {
      if (!document.body.textContent.includes('Next: Tray 10')) return;
      unsubscribe();
      reader.reportReads(epcs.map(epc => ({ epc, rssi: -50 })));
    });
  }, TRAY_1_EPCS);
  await moveToNextLocation(page, 'Tray 2');

  await pickLocation(page, 'Tray 1');
  await expectLocationProgress(page, '3 of 3');
});

test('locations: a misplaced item survives Combine from two phones', async ({
  page,
  openPhone,
}) => {
  await importList(page, { name: 'Showroom', items: TRAY_ITEMS });
  const otherPage = await openPhone();
  await openList(otherPage);

  await chooseFilter(page, { group: null, location: 'Tray 1' });
  await startCheck(page);
  await scanTags(page, [...TRAY_1_REST, ...asStrays(TRAY_2_EPCS)]);
  await finishCheck(page);

  await getByLocationSwitch(otherPage).click();
  await startCheck(otherPage);
  await pickLocation(otherPage, 'Tray 2');
  await startScanning(otherPage);
  await reportTags(otherPage, [...TRAY_2_EPCS, MOVED_EPC, ...asStrays(TRAY_1_REST)]);
  await moveToNextLocation(otherPage, 'Tray 10');
  await reportTags(otherPage, TRAY_10_EPCS);
  await finishCheck(otherPage);
  // Neither phone can tell on its own.
  await expect(getText(otherPage, /misplaced/)).toHaveCount(0);

  await returnHome(page);
  await openTab(page, 'Sessions');
  await pressButton(page, 'Combine');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Combine 2 sessions');
  await finishCheck(page);

  await getHeading(page, 'Results').waitFor();
  await expectCounts(page, { matched: 9, missing: 0, extra: 0, unknown: 0 });
  await expect(getText(page, '1 misplaced')).toBeVisible();
});
