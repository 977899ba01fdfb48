import { fireEvent, screen } from '@testing-library/react-native';

import { buildReminder, TEST_TIME } from '../../../dev/testing/builders';
import { openTab, pressButton, renderApp, runAndSettle } from '../../../dev/testing/renderApp';
import { createList } from '../../../dev/testing/scannerFixture';
import { createTestStore } from '../../../dev/testing/testStore';
import { reconcileNotifications } from '../../actions/notificationActions';
import { RECORD_TYPE, REPEAT } from '../../domain/records';

const MINUTE_MS = 60000;

jest.useFakeTimers({ advanceTimers: true });

const openReminders = async () => {
  const { store, services } = await createTestStore();
  const list = await createList(services.database);
  const reminder = buildReminder({ listId: list.id });
  await services.database.saveReminder(reminder);
  await renderApp({ store, services });
  await openTab('Reminders');
  return { ...services, store, list, reminder };
};

const openEditedForm = async () => {
  const fixture = await openReminders();
  await pressButton(/Gold showroom/);
  await openTab('Weekly');
  return fixture;
};

it('names the following occurrence as the next after one is dismissed', async () => {
  await openReminders();
  await openTab('Home');

  await pressButton('Dismiss');
  await openTab('Reminders');

  expect(screen.getByText('Next: tomorrow 9:30')).toBeOnTheScreen();
});

it('saves an edit without asking to discard it', async () => {
  await openEditedForm();

  await pressButton('Save reminder');

  expect(screen.getByText('Every Sunday at 9:30')).toBeOnTheScreen();
});

it('keeps an edit when the user declines to discard it', async () => {
  await openEditedForm();

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByRole('tab', { name: 'Weekly' })).toBeSelected();
});

it('closes the form when the user discards an edit', async () => {
  await openEditedForm();

  await pressButton('Back');
  await pressButton('Discard changes');

  expect(screen.getByText('Every day at 9:30')).toBeOnTheScreen();
});

it('saves an edit under a new ID after another phone deleted the reminder', async () => {
  const { database, reminder } = await openEditedForm();
  await runAndSettle(() => database.deleteReminder(reminder.id));

  await pressButton('Save reminder');

  expect(database.getRecords(RECORD_TYPE.REMINDER)).toMatchObject([
    { id: expect.not.stringMatching(reminder.id), repeat: REPEAT.WEEKLY },
  ]);
});

it('asks for another list after another phone deleted the chosen one', async () => {
  const { database, list } = await openEditedForm();

  await runAndSettle(() => database.deleteStockList(list.id));

  expect(screen.getByText(/^That list was deleted/)).toBeOnTheScreen();
});

it('refuses a single reminder in the past', async () => {
  await openEditedForm();
  await openTab('Once');
  await pressButton(/^Time: /);
  const picker = screen.getByLabelText('Time');
  await runAndSettle(() => fireEvent(picker, 'change', new Date(TEST_TIME - MINUTE_MS)));

  await pressButton('Save reminder');

  // Beside the field, and in a toast.
  expect(screen.getAllByText(/^That time has passed/)).toHaveLength(2);
});

it('removes a deleted reminder from the list', async () => {
  await openEditedForm();

  await pressButton('Delete reminder');
  await pressButton('Delete');

  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
});

describe('with notifications denied', () => {
  const denyNotifications = async () => {
    const { notifications, store } = await openReminders();
    notifications.getPermission.mockResolvedValue('denied');
    await runAndSettle(() => store.dispatch(reconcileNotifications()));
    return notifications;
  };

  it('says that they are blocked', async () => {
    await denyNotifications();

    expect(screen.getByText('Blocked in system settings')).toBeOnTheScreen();
  });

  it('opens the system settings', async () => {
    const notifications = await denyNotifications();

    await pressButton('Open settings');

    expect(notifications.openSettings).toHaveBeenCalledTimes(1);
  });
});

it("keeps another phone's change of the time when an open form is saved", async () => {
  const { database, reminder } = await openEditedForm();
  await runAndSettle(() => database.saveReminder({ ...reminder, time: '18:00' }));

  await pressButton('Save reminder');

  expect(screen.getByText('Every Sunday at 18:00')).toBeOnTheScreen();
});

it('leaves a switched-off reminder off when it is edited', async () => {
  const { database, reminder } = await openReminders();
  await runAndSettle(() => database.saveReminder({ ...reminder, enabled: false }));
  await pressButton(/Gold showroom/);
  await openTab('Weekly');

  await pressButton('Save reminder');

  expect(database.getRecord(RECORD_TYPE.REMINDER, reminder.id)).toMatchObject({
    repeat: REPEAT.WEEKLY,
    enabled: false,
  });
});
