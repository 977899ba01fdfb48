import { createSelector } from '@reduxjs/toolkit';

import { getHandledUntil } from '../domain/reminderSchedule';
import { selectFinishedSessions } from './recordSelectors';

export const selectReminder = (state, reminderId) => state.reminders[reminderId];

export const selectNotificationState = state => state.notifications;

/** `{ reminder, list }` by time of day. A reminder whose list has not synced yet is left out. */
export const selectReminderEntries = createSelector(
  [state => state.reminders, state => state.stockLists],
  (remindersById, listsById) =>
    Object.values(remindersById)
      .sort((first, second) => first.time.localeCompare(second.time))
      .map(reminder => ({ reminder, list: listsById[reminder.listId] }))
      .filter(({ list }) => list)
);

/** `{ reminder, list, handledUntil }` for each enabled reminder. */
export const selectActiveReminders = createSelector(
  [selectReminderEntries, state => state.notifications.dismissals, selectFinishedSessions],
  (entries, dismissals, finishedSessions) =>
    entries
      .filter(({ reminder }) => reminder.enabled)
      .map(({ reminder, list }) => ({
        reminder,
        list,
        handledUntil: getHandledUntil(reminder, {
          dismissal: dismissals[reminder.id],
          finishedSessions,
        }),
      }))
);
