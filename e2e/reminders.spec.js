import { buildItems } from '../dev/testing/builders';
import {
  advanceTime,
  getButton,
  getHeading,
  getSheet,
  getText,
  openTab,
  pressButton,
} from './support/app';
import { expect, test } from './support/fixtures';
import { startCheck } from './support/lists';
import { createReminder, getNotification, getPendingTriggers } from './support/reminders';
import { expectCounts, scanTags } from './support/scanning';
import { seedPhone } from './support/seedPhone';

const TWO_MINUTES_MS = 120000;
const ITEMS = buildItems(3, index => ({ location: index < 2 ? 'L1' : 'L2' }));

const signOut = async page => {
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await pressButton(getSheet(page), /^Sign out/);
};

test.beforeEach(async ({ page, account }) => {
  const timeUntilNextMorningMs = await page.evaluate(
    () => new Date().setHours(24 + 9, 0, 0, 0) - Date.now()
  );
  await advanceTime(page, timeUntilNextMorningMs);
  await seedPhone({ page, account }, ({ addList }) => addList(ITEMS, { name: 'Rings' }));
  await createReminder(page, { offsetMs: TWO_MINUTES_MS, filter: { location: 'L1' } });
});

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
  await openTab(page, 'Home');
  await pressButton(page, /^Rings 3 items/);
  await startCheck(page);
  await scanTags(page, [ITEMS[0].epc]);
  await advanceTime(page, TWO_MINUTES_MS);

  await getNotification(page).click();
  await pressButton(page, 'Resume that check');

  await expectCounts(page, { matched: 1, missing: 2 });
});

test('a reminder from another phone is scheduled after it syncs', async ({ openPhone }) => {
  const otherPhone = await openPhone();

  await expect
    .poll(() => getPendingTriggers(otherPhone))
    .toMatchObject([{ title: 'Time to check Rings' }]);
});

test('signing out cancels the notifications', async ({ page }) => {
  await signOut(page);

  await expect.poll(() => getPendingTriggers(page)).toEqual([]);
});

test('signing out clears a delivered notification', async ({ page }) => {
  await advanceTime(page, TWO_MINUTES_MS);
  await getNotification(page).waitFor();

  await signOut(page);
  await getButton(page, 'Sign in').waitFor();

  // The preview's banner leaves by itself after 20 seconds.
  await expect(getNotification(page)).toBeHidden({ timeout: 2000 });
});
