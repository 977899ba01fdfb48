import { buildItems } from '../dev/testing/builders';
import {
  advanceTime,
  getHeading,
  getSheet,
  getText,
  openTab,
  pressButton,
  returnHome,
} from './support/app';
import { expect, test } from './support/fixtures';
import {
  chooseListCommand,
  importSheet,
  publishSheet,
  refreshList,
  startCheck,
} from './support/lists';
import {
  blockNotifications,
  chooseTime,
  createReminder,
  getNotification,
  getPendingTriggers,
  getReminderCard,
} from './support/reminders';
import { expectCounts, scanTags } from './support/scanning';

const TWO_MINUTES_MS = 120000;
const DAY_MS = 86400000;
const ITEMS = buildItems(3, index => ({ location: index < 2 ? 'L1' : 'L2' }));

let sheet;

test.beforeEach(async ({ page, server }) => {
  const timeUntilNextMorningMs = await page.evaluate(
    () => new Date().setHours(24 + 9, 0, 0, 0) - Date.now()
  );
  await advanceTime(page, timeUntilNextMorningMs);
  sheet = await publishSheet(server, { items: ITEMS });
  await importSheet(page, { link: sheet.link, name: 'Rings' });
  await returnHome(page);
  await createReminder(page, { offsetMs: TWO_MINUTES_MS, filter: { location: 'L1' } });
});

const openList = async page => {
  await openTab(page, 'Home');
  await pressButton(page, /^Rings 3 items/);
};

test("acceptance 10: a reminder's notification opens Scan session with its list and filter", async ({
  page,
}) => {
  await advanceTime(page, TWO_MINUTES_MS);

  await getNotification(page).click();

  await expect(getHeading(page, 'Rings')).toBeVisible();
  await expect(getText(page, 'Filtered: location L1')).toBeVisible();
  await expectCounts(page, { missing: 2 });
});

test('a notification offers to resume a check that is still open', async ({ page }) => {
  await openList(page);
  await startCheck(page);
  await scanTags(page, [ITEMS[0].epc]);
  await advanceTime(page, TWO_MINUTES_MS);

  await getNotification(page).click();
  await pressButton(page, 'Resume that check');

  await expectCounts(page, { matched: 1, missing: 2 });
});

test('a notification says when its list was deleted', async ({ page }) => {
  await openList(page);
  await chooseListCommand(page, 'Delete');
  await advanceTime(page, TWO_MINUTES_MS);
  await pressButton(page, 'Delete list');

  await getNotification(page).click();

  await expect(getHeading(page, 'This list was deleted')).toBeVisible();
});

test('a notification says when its filter value has left the list', async ({ page }) => {
  await sheet.update({ items: ITEMS.slice(2) });
  await openList(page);
  await refreshList(page);
  await advanceTime(page, TWO_MINUTES_MS);

  await getNotification(page).click();

  await expect(getHeading(page, 'No items match this filter')).toBeVisible();
});

test('a due card on Home starts the check', async ({ page }) => {
  await advanceTime(page, TWO_MINUTES_MS);
  await openTab(page, 'Home');

  await pressButton(getReminderCard(page).filter({ hasText: 'Due now · Rings' }), 'Start check');

  await expectCounts(page, { missing: 2 });
});

test('Dismiss hides one occurrence', async ({ page }) => {
  await openTab(page, 'Home');

  await pressButton(page, 'Dismiss');
  await expect(getReminderCard(page)).toBeHidden();

  await advanceTime(page, DAY_MS);
  await expect(getReminderCard(page)).toBeVisible();
});

test('a single reminder in the past is refused beside its time', async ({ page }) => {
  await pressButton(page, /^Rings/);
  await openTab(page, 'Once');
  await chooseTime(page, -TWO_MINUTES_MS);

  await pressButton(page, 'Save reminder');

  await expect(page.getByRole('alert')).toContainText('That time has passed');
});

test('a deleted reminder leaves the list', async ({ page }) => {
  await pressButton(page, /^Rings/);
  await pressButton(page, 'Delete reminder');

  await pressButton(getSheet(page), 'Delete');

  await expect(getHeading(page, 'No reminders yet')).toBeVisible();
});

test('blocked notifications lead to the system settings', async ({ page }) => {
  await blockNotifications(page);
  await expect(getText(page, 'Blocked in system settings')).toBeVisible();

  await pressButton(page, 'Open settings');

  expect(await page.evaluate(() => window.standIns.notifications.getSettingsOpenCount())).toBe(1);
});

test('a reminder from another phone is scheduled after it syncs', async ({ openPhone }) => {
  const otherPhone = await openPhone();

  await expect
    .poll(() => getPendingTriggers(otherPhone))
    .toMatchObject([{ title: 'Time to check Rings' }]);
});

test('signing out cancels the notifications', async ({ page }) => {
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');

  await pressButton(getSheet(page), /^Sign out/);

  await expect.poll(() => getPendingTriggers(page)).toEqual([]);
});
