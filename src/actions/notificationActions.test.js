import { TEST_TIME, buildItems, buildReminder, buildStockList } from '../../dev/testing/builders';
import { createTestStore } from '../../dev/testing/testStore';
import { settingsChanged } from '../reducers/settingsReducer';
import { waitForTimeout } from '../tasks';
import { setNotificationsOn, watchNotifications } from './notificationActions';
import { saveReminder } from './reminderActions';

let store;
let services;
let reminder;

const getPendingTriggers = async () => {
  await waitForTimeout(0);
  return services.notifications.replaceTriggers.mock.lastCall[0];
};

beforeEach(async () => {
  ({ store, services } = await createTestStore());
  store.dispatch(watchNotifications(store.subscribe));
  const list = await services.database.createStockList(buildStockList(), buildItems(1));
  reminder = buildReminder({ listId: list.id, filter: { group: 'Rings', location: null } });
  await store.dispatch(saveReminder(reminder));
});

it('schedules a saved reminder with its list and filter', async () => {
  expect(await getPendingTriggers()).toMatchObject([
    {
      timestamp: new Date(2027, 0, 10, 9, 30).getTime(),
      title: 'Time to check Gold showroom',
      body: 'Filtered: group Rings. Tap to start.',
      data: { listId: reminder.listId, filter: reminder.filter },
    },
  ]);
});

it('reschedules an edited reminder', async () => {
  await store.dispatch(saveReminder({ ...reminder, time: '18:00' }));

  expect(await getPendingTriggers()).toMatchObject([
    { timestamp: new Date(2027, 0, 10, 18).getTime() },
  ]);
});

it('reschedules when the clock jumps', async () => {
  services.clock.getTime = () => TEST_TIME + 3600000;

  services.clock.emitChange();

  expect(await getPendingTriggers()).toMatchObject([
    { timestamp: new Date(2027, 0, 11, 9, 30).getTime() },
  ]);
});

it('rewrites the notification in a newly chosen language', async () => {
  store.dispatch(settingsChanged({ language: 'my' }));

  expect(await getPendingTriggers()).toMatchObject([{ title: 'Gold showroom ကို စစ်ချိန်ရောက်ပြီ' }]);
});

it.each([
  ['the reminder is disabled', () => store.dispatch(saveReminder({ ...reminder, enabled: false }))],
  ['the reminder is deleted', () => services.database.deleteReminder(reminder.id)],
  ['its list is deleted', () => services.database.deleteStockList(reminder.listId)],
  ['notifications are switched off', () => store.dispatch(setNotificationsOn(false))],
])('cancels the notification when %s', async (_, applyChange) => {
  await applyChange();

  expect(await getPendingTriggers()).toEqual([]);
});

it('notices a withdrawn permission when the app returns to the foreground', async () => {
  services.notifications.getPermission.mockResolvedValue('denied');

  services.appState.emitChange(true);
  await waitForTimeout(0);

  expect(store.getState().notifications.permission).toBe('denied');
});

it.each([
  ['undetermined', 1],
  ['denied', 0],
])('prompts on save when the permission is %s: %i times', async (permission, expectedCount) => {
  services.notifications.getPermission.mockResolvedValue(permission);

  await store.dispatch(saveReminder(reminder));

  expect(services.notifications.requestPermission).toHaveBeenCalledTimes(expectedCount);
});

it('keeps delivered notifications while the account is signed in', async () => {
  await getPendingTriggers();

  expect(services.notifications.clearDelivered).not.toHaveBeenCalled();
});

it('records that the phone refused the triggers', async () => {
  services.notifications.replaceTriggers.mockRejectedValue(new Error('createTrigger failed'));

  services.clock.emitChange();
  await waitForTimeout(0);

  expect(store.getState().notifications.hasScheduleFailed).toBe(true);
});
