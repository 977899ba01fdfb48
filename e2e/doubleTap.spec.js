import { buildItems } from '../dev/testing/builders';
import { advanceTime, getButton, getHeading, getSheet, openTab, pressButton } from './support/app';
import { expect, test } from './support/fixtures';
import { startCheck } from './support/lists';
import { setTagsInRange } from './support/reader';
import { createReminder } from './support/reminders';
import { getResultRows } from './support/results';
import { expectReading, finishCheck, prepareReader, scanTags } from './support/scanning';
import { seedPhone } from './support/seedPhone';

const HOUR_MS = 3600000;
const ITEMS = buildItems(3);

// The delay lets the first tap's change render before the second tap lands.
const doubleTapButton = (scope, name) => getButton(scope, name).dblclick({ delay: 50 });

const openCheck = async page => {
  await pressButton(page, /^Rings 3 items/);
  await startCheck(page);
};

test.beforeEach(({ page, account }) =>
  seedPhone({ page, account }, ({ addList }) => addList(ITEMS, { name: 'Rings' }))
);

test('a double tap on Start or Pause is not undone', async ({ page }) => {
  await openCheck(page);
  await prepareReader(page);

  await doubleTapButton(page, 'Start');
  await expectReading(page, true);
  await doubleTapButton(page, 'Pause');

  await expectReading(page, false);
  await expect(getButton(page, 'Start')).toBeVisible();
});

test('a double tap on Mark as found shows the Found state', async ({ page }) => {
  await openCheck(page);
  await scanTags(page, [ITEMS[0].epc]);
  await finishCheck(page);
  await setTagsInRange(page, [{ epc: ITEMS[1].epc, rssi: -38 }]);
  await pressButton(getResultRows(page, ITEMS[1].stockCode), 'Find item');
  await page.getByText('84%').waitFor();

  await doubleTapButton(page, 'Mark as found');

  await expect(getHeading(page, 'Found')).toBeVisible();
});

test("a double tap on Dismiss keeps the reminder's next occurrence", async ({ page }) => {
  const timeUntilNextEveningMs = await page.evaluate(
    () => new Date().setHours(24 + 18, 0, 0, 0) - Date.now()
  );
  await advanceTime(page, timeUntilNextEveningMs);
  await createReminder(page, { offsetMs: HOUR_MS });
  await advanceTime(page, 15 * HOUR_MS);
  await openTab(page, 'Home');

  await doubleTapButton(page, 'Dismiss');

  await expect(page.getByTestId('reminder-card')).toContainText('Today · Rings');
});

test('a double tap leaves open the sheet that it opens', async ({ page }) => {
  await pressButton(page, /^Rings 3 items/);

  await doubleTapButton(page, 'All locations');

  await expect(getSheet(page)).toBeVisible();
});
