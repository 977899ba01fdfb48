import { v4 as createUuid } from 'uuid';

import { REPEAT } from '../domain/records';
import { selectSettings } from '../selectors/settingsSelectors';
import { requestNotificationPermission } from './notificationActions';

const clearUnusedFields = ({ repeat, date, weekdays, ...values }) => ({
  ...values,
  repeat,
  date: repeat === REPEAT.ONCE ? date : null,
  weekdays: repeat === REPEAT.WEEKLY ? [...weekdays].sort() : [],
});

/**
 * Creates a reminder, or changes the one with `id` where `values` differ from `baseValues`, which
 * the user started from. Resolves to the stored reminder.
 */
export const saveReminder =
  ({ id = createUuid(), ...values }, baseValues) =>
  async (dispatch, getState, { clock, database }) => {
    const reminder = await database.saveReminder(
      { ...clearUnusedFields(values), id, scheduledAt: clock.getTime() },
      baseValues && clearUnusedFields(baseValues)
    );
    if (reminder.enabled && selectSettings(getState()).notificationsOn) {
      await dispatch(requestNotificationPermission());
    }
    return reminder;
  };
