import { openTab, pressButton } from '../support/app';
import { test } from '../support/fixtures';
import { blockNotifications } from '../support/reminders';
import { captureScreen, captureWithText } from './captureScreen';
import { seedShop } from './seedShop';

test('Reminders', async ({ page, account }) => {
  await openTab(page, 'Reminders');
  await captureScreen(page, 'reminders-empty');

  await seedShop({ page, account });
  await openTab(page, 'Reminders');
  await captureScreen(page, 'reminders-default');
  await page.evaluate(() => {
    window.standIns.notifications.denyExactAlarms();
    window.standIns.appState.setActive(true);
  });
  await captureScreen(page, 'reminders-inexact');
  await blockNotifications(page);
  await captureScreen(page, 'reminders-blocked');
});

test('Reminder form', async ({ page, account }) => {
  await seedShop({ page, account });
  await openTab(page, 'Reminders');
  await pressButton(page, /^Watches/);
  await captureWithText(page, 'This check covers', 'reminder-form-weekly');

  for (const name of ['Monday', 'Friday']) await page.getByRole('checkbox', { name }).click();
  await pressButton(page, 'Save reminder');
  await captureScreen(page, 'reminder-form-error');

  await openTab(page, 'Once');
  await captureScreen(page, 'reminder-form-once');
  await pressButton(page, /^Stock list: /);
  await captureScreen(page, 'reminder-form-lists');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete reminder');
  await captureScreen(page, 'reminder-form-delete');
});
