import { createSelector } from '@reduxjs/toolkit';

import { getHandledUntil, isDismissed } from '../domain/reminderSchedule';
import { selectFinishedSessions } from './recordSelectors';

export const selectReminder = (state, reminderId) => state.reminders[reminderId];

export const selectNotificationState = state => state.notifications;

/**
 * `{ reminder, list, isDismissed, handledUntil }` by time of day. A reminder whose list has not
 * synced yet is left out.
 */
export const selectReminderEntries = createSelector(
  [
    state => state.reminders,
    state => state.stockLists,
    state => state.notifications.dismissals,
    selectFinishedSessions,
  ],
  (remindersById, listsById, dismissals, finishedSessions) =>
    Object.values(remindersById)
      .sort((first, second) => first.time.localeCompare(second.time))
      .map(reminder => ({
        reminder,
        list: listsById[reminder.listId],
        isDismissed: isDismissed(reminder, dismissals[reminder.id]),
        handledUntil: getHandledUntil(reminder, {
          dismissal: dismissals[reminder.id],
          finishedSessions,
        }),
      }))
      .filter(({ list }) => list)
);

export const selectActiveReminders = createSelector([selectReminderEntries], entries =>
  entries.filter(({ reminder }) => reminder.enabled)
);
