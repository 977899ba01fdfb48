import { SAMPLES } from '../dev/samples';
import { formatAmount } from '../src/domain/amounts';
import { chooseOption, getSheet, pressButton } from './support/app';
import { expect, test } from './support/fixtures';
import { importList, openMapping, saveList, startCheck } from './support/lists';
import {
  expectLocationProgress,
  getByLocationSwitch,
  moveToNextLocation,
} from './support/locations';
import { connectReader, setReadRate } from './support/reader';
import { shareReport } from './support/results';
import { expectCounts, finishCheck } from './support/scanning';

const TRAY_NAMES = ['Tray 1', 'Tray 2', 'Tray 3', 'Tray 4'];

/** From List detail. The simulated shop answers, because no tags are scripted. */
const startShopCheck = async page => {
  await startCheck(page);
  await connectReader(page);
  await setReadRate(page, 1300);
  await pressButton(page, 'Start');
};

const convertToRecords = ([headers, ...rows]) =>
  rows.map(row => Object.fromEntries(headers.map((header, index) => [header, row[index]])));

const formatAmounts = (value, weight) =>
  `${formatAmount(String(value), 'Ks')} · ${formatAmount(String(weight), 'g')}`;

/** Counts four trays of the jewellery sample, in which a piece of Tray 1 lies in Tray 4. */
const countTrays = async page => {
  const [headers, ...rows] = SAMPLES.goldShowroom.getRows();
  const trayRows = rows.filter(row => TRAY_NAMES.includes(row[headers.indexOf('Counter')]));
  await importList(page, { rows: [headers, ...trayRows] });
  await getByLocationSwitch(page).click();
  await startShopCheck(page);
  await expectLocationProgress(page, '39 of 41');
  await moveToNextLocation(page, 'Tray 2');
  await expectLocationProgress(page, '39 of 40');
  await moveToNextLocation(page, 'Tray 3');
  await expectLocationProgress(page, '40 of 40');
  await moveToNextLocation(page, 'Tray 4');
  await expectCounts(page, { missing: 3, unknown: 3 });
  await finishCheck(page);
};

test('locations: the totals on screen agree with the report', async ({ page }) => {
  await countTrays(page);

  const { sheets } = await shareReport(page);

  const [, count, value, weight] = sheets.Summary.find(([title]) => title === 'Unexplained');
  const verdict = page.getByTestId('verdict');
  await expect(verdict).toContainText(`${count} missing, unexplained`);
  await expect(verdict).toContainText(formatAmounts(value, weight));
  await expect(verdict).toContainText('1 misplaced');
  expect(convertToRecords(sheets.Misplaced)).toMatchObject([
    { 'Belongs in': 'Tray 1', 'Found in': 'Tray 4' },
  ]);

  await pressButton(page, /^View/);
  await chooseOption(page, 'By location');
  const screenRows = page.getByTestId('roll-up-row');
  await expect(screenRows).toHaveCount(TRAY_NAMES.length);
  for (const record of convertToRecords(sheets['By location'])) {
    const row = screenRows.filter({ hasText: record.Location });
    await expect(row).toContainText(`${record['Tags found']} of ${record['Tags expected']} tags`);
    await expect(row).toContainText(
      `Found: ${formatAmounts(record['Value found (Ks)'], record['Weight found (g)'])}`
    );
  }
});

test('the simulated shop answers for short tag numbers, before and after the offer', async ({
  page,
}) => {
  await openMapping(page, { rows: SAMPLES.shortNumbers.getRows() });
  await pressButton(page, 'Use as numbers');
  await saveList(page);
  await startShopCheck(page);

  await pressButton(getSheet(page), /^Match \d+ tags$/);
  await pressButton(page, /^(Start|Resume)$/);

  await expectCounts(page, { matched: 236, missing: 4, unknown: 3 });
});

test('the simulated shop answers for the clothing sample', async ({ page }) => {
  await openMapping(page, { rows: SAMPLES.clothingShop.getRows() });
  await pressButton(page, /^Save /);
  await startShopCheck(page);
  await expectCounts(page, { unknown: 3 });

  await finishCheck(page);

  await expect(page.getByTestId('verdict')).toContainText(/\d\d short, \d+ over/);
});
