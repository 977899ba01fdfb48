import { buildItems, buildReminder } from '../../dev/testing/builders';
import { REPEAT } from '../../src/domain/records';
import { getButton, openTab, pressButton } from '../support/app';
import { test } from '../support/fixtures';
import { blockNotifications } from '../support/reminders';
import { seedPhone } from '../support/seedPhone';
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

test('Reminders that need attention', async ({ page, account }) => {
  const getDate = dayOffset =>
    page.evaluate(
      offset => new Date(Date.now() + offset * 864e5).toLocaleDateString('sv'),
      dayOffset
    );
  const reminders = [
    { date: await getDate(-3), filter: { group: null, location: 'Window' } },
    { date: await getDate(1) },
  ];
  await seedPhone({ page, account }, async ({ addList, database }) => {
    const list = await addList(buildItems(3));
    for (const fields of reminders) {
      await database.saveReminder(
        buildReminder({ listId: list.id, repeat: REPEAT.ONCE, scheduledAt: 0, ...fields })
      );
    }
  });
  await captureWithText(page, 'matches this filter', 'home-reminder-overdue');

  await getButton(page, 'Dismiss').last().click();
  await openTab(page, 'Reminders');
  await captureWithText(page, 'Dismissed', 'reminders-dismissed');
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

test('Saving a reminder that is switched off', async ({ page, account }) => {
  await seedPhone({ page, account }, async ({ addList, database }) => {
    const list = await addList(buildItems(3));
    await database.saveReminder(buildReminder({ listId: list.id, enabled: false }));
  });
  await openTab(page, 'Reminders');
  await pressButton(page, /^Gold showroom/);
  await pressButton(page, 'Save reminder');
  await getButton(page, 'New reminder').waitFor();
  await captureScreen(page, 'reminders-saved-off', { hasToast: true });
});
