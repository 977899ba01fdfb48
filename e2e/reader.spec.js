import { buildItems } from '../dev/testing/builders';
import {
  chooseLanguage,
  getButton,
  getHeading,
  getText,
  openTab,
  pressButton,
} from './support/app';
import { expect, test } from './support/fixtures';
import { chooseFilter, importList, startCheck } from './support/lists';
import {
  callSimulation,
  connectReader,
  getNearbyReader,
  waitUntilConnected,
} from './support/reader';
import { expectCounts, finishCheck } from './support/scanning';

for (const model of ['cs108', 'cs710s']) {
  test(`a whole check of the simulated shop on a ${model}`, async ({ page }) => {
    const expectedCounts = { matched: 138, missing: 2, extra: 2, unknown: 3 };
    const items = buildItems(160, index => ({ location: index < 140 ? 'Safe' : 'Window' }));
    await connectReader(page, model);
    await importList(page, { items });
    await chooseFilter(page, { location: 'Safe' });
    await startCheck(page);

    await pressButton(page, 'Start');
    await expectCounts(page, expectedCounts);
    await finishCheck(page);

    await expectCounts(page, expectedCounts);
  });
}

test('the Reader page warns about a CS108 whose channels are not locked', async ({ page }) => {
  await callSimulation(page, 'setVariant', { number: 2, suffix: 'RW', isLocked: false });

  await pressButton(page, 'Connect reader');
  await getNearbyReader(page).click();

  await expect(getText(page, "This reader's channels aren't locked")).toBeVisible();
});

test('the slider sets the power of the reader', async ({ page }) => {
  await pressButton(page, 'Connect reader');
  await getNearbyReader(page).click();
  await waitUntilConnected(page);

  await page.getByRole('slider', { name: 'Reading power' }).click({ position: { x: 1, y: 20 } });

  await expect.poll(() => callSimulation(page, 'getPowerDbm')).toBe(5);
});

test('the search resumes after the user allows Bluetooth in the system settings', async ({
  page,
}) => {
  await page.evaluate(() => window.standIns.permissions.setBluetoothStatus('blocked'));
  await pressButton(page, 'Connect reader');

  await pressButton(page, 'Open settings');
  const openedSettings = await page.evaluate(() => {
    const { appState, permissions } = window.standIns;
    permissions.setBluetoothStatus('granted');
    appState.setActive(true);
    return permissions.getOpenedSettings();
  });

  expect(openedSettings).toEqual(['app']);
  await expect(getNearbyReader(page)).toBeVisible();
});

test('the search resumes when Bluetooth is switched on', async ({ page }) => {
  await callSimulation(page, 'setBluetoothState', 'PoweredOff');
  await pressButton(page, 'Connect reader');
  await getHeading(page, 'Bluetooth is off').waitFor();

  await callSimulation(page, 'setBluetoothState', 'PoweredOn');

  await expect(getNearbyReader(page)).toBeVisible();
});

test('a connection that failed for lack of Bluetooth is forgotten once it is on', async ({
  page,
}) => {
  await pressButton(page, 'Connect reader');
  await getNearbyReader(page).click();
  await callSimulation(page, 'setBluetoothState', 'PoweredOff');
  await getHeading(page, 'Bluetooth is off').waitFor();

  await callSimulation(page, 'setBluetoothState', 'PoweredOn');

  await getNearbyReader(page).waitFor();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('acceptance 12: in Myanmar, the reader guide and the labels are in Myanmar', async ({
  page,
}) => {
  await chooseLanguage(page, 'my');
  await expect(page.getByRole('tab', { name: 'ပင်မ', exact: true })).toBeVisible();

  await pressButton(page, /^ဖတ်စက် လမ်းညွှန်/);
  await pressButton(page, /^ချိတ်ဆက်ခြင်း/);

  await expect(getHeading(page, 'CS108 ကို ဖွင့်ပါ')).toBeVisible();
  await expect(getText(page, 'ပါဝါခလုတ်ကို ဖိထားပါ')).toBeVisible();
});

test("the guide's language switch leaves the app's language unchanged", async ({ page }) => {
  await openTab(page, 'Settings');
  await pressButton(page, /^Reader guide/);

  await openTab(page, 'မြန်မာ');
  await expect(getButton(page, /^ချိတ်ဆက်ခြင်း/)).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getHeading(page, 'Settings')).toBeVisible();
});
