import { v4 as createUuid } from 'uuid';

import { REPEAT } from '../domain/records';
import { selectSettings } from '../selectors/settingsSelectors';
import { requestNotificationPermission } from './notificationActions';

/** Creates a reminder, or replaces the one with `id`. */
export const saveReminder =
  ({ id = createUuid(), listId, filter, repeat, date, weekdays, time, enabled }) =>
  async (dispatch, getState, { clock, database }) => {
    await database.saveReminder({
      id,
      listId,
      filter,
      repeat,
      date: repeat === REPEAT.ONCE ? date : null,
      weekdays: repeat === REPEAT.WEEKLY ? [...weekdays].sort() : [],
      time,
      enabled,
      scheduledAt: clock.getTime(),
    });
    if (enabled && selectSettings(getState()).notificationsOn) {
      await dispatch(requestNotificationPermission());
    }
  };
