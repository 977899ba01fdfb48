import { getHeading, openTab, pressButton } from './app';
import { chooseFilter } from './lists';

export const getNotification = page => page.locator('#notification-tray').getByRole('button');

export const getPendingTriggers = page =>
  page.evaluate(() => window.standIns.notifications.getPendingTriggers());

/** Sets the form's time to `offsetMs` from the phone's clock. */
const chooseTime = async (page, offsetMs) => {
  const time = await page.evaluate(
    delayMs => new Date(window.standIns.clock.getTime() + delayMs).toTimeString().slice(0, 5),
    offsetMs
  );
  await pressButton(page, /^Time: /);
  await page.getByLabel('Time', { exact: true }).fill(time);
  await pressButton(page, /^Time: /);
};

/** Creates a daily reminder for the newest list, from any tab. It ends on Reminders. */
export const createReminder = async (page, { offsetMs, filter = {} }) => {
  await openTab(page, 'Reminders');
  await pressButton(page, 'New reminder');
  await chooseFilter(page, filter);
  await chooseTime(page, offsetMs);
  await pressButton(page, 'Save reminder');
  await getHeading(page, 'Reminders').waitFor();
};

/** Withdraws the permission as the system's settings would, and returns to the app. */
export const blockNotifications = page =>
  page.evaluate(() => {
    window.standIns.notifications.setPermission('denied');
    window.standIns.appState.setActive(true);
  });
