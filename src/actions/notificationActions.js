import { shallowEqual } from 'react-redux';

import { deriveTriggers } from '../domain/reminderTriggers';
import { createFormatters } from '../localization';
import { notificationsReconciled, scheduleFailed } from '../reducers/notificationsReducer';
import { settingsChanged } from '../reducers/settingsReducer';
import { selectActiveReminders } from '../selectors/reminderSelectors';
import { selectLanguage, selectSettings } from '../selectors/settingsSelectors';

const selectScheduleInputs = state => ({
  activeReminders: selectActiveReminders(state),
  language: selectLanguage(state),
  notificationsOn: selectSettings(state).notificationsOn,
});

/** Makes the pending notifications equal those that the state calls for. It never rejects. */
export const reconcileNotifications =
  () =>
  async (dispatch, getState, { account, clock, i18n, notifications }) => {
    try {
      const permission = await notifications.getPermission();
      const isExactAlarmDenied = await notifications.isExactAlarmDenied();
      // The state is read after the last await, so the latest call always sends the latest state.
      const { activeReminders, language, notificationsOn } = selectScheduleInputs(getState());
      const t = i18n.getFixedT(language, 'reminders');
      const { formatAuditLabel } = createFormatters({ i18n, language, clock });
      const triggers = deriveTriggers(
        notificationsOn && permission === 'granted' ? activeReminders : [],
        {
          now: clock.getTime(),
          maxTriggerCount: notifications.maxTriggerCount,
        }
      );

      await notifications.replaceTriggers(
        triggers.map(({ reminder, list, repeat, timestamp }) => ({
          id: `${reminder.id}:${timestamp}`,
          repeat,
          timestamp,
          title: t('notification.title', { listName: list.name }),
          body: t('notification.body', { label: formatAuditLabel(reminder.filter) }),
          data: { listId: list.id, filter: reminder.filter },
        })),
        { channelName: t('notification.channel') }
      );
      // A delivered notification names a list of the account that has signed out.
      if (account.id === null) await notifications.clearDelivered();
      dispatch(notificationsReconciled({ permission, isExactAlarmDenied }));
    } catch {
      dispatch(scheduleFailed());
    }
  };

/** Reconciles now, when an input changes, and when the time zone or permission may have. */
export const watchNotifications =
  subscribeToStore =>
  (dispatch, getState, { appState, clock }) => {
    const startReconcile = () => dispatch(reconcileNotifications());
    let lastInputs = selectScheduleInputs(getState());

    const unsubscribeFunctions = [
      subscribeToStore(() => {
        const inputs = selectScheduleInputs(getState());
        if (shallowEqual(inputs, lastInputs)) return;
        lastInputs = inputs;
        startReconcile();
      }),
      clock.onChange(startReconcile),
      appState.onChange(isActive => isActive && startReconcile()),
    ];
    startReconcile();

    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  };

/** Shows the system's prompt, unless the user has already answered it. */
export const requestNotificationPermission =
  () =>
  async (dispatch, getState, { notifications }) => {
    try {
      if ((await notifications.getPermission()) !== 'undetermined') return;
      await notifications.requestPermission();
      await dispatch(reconcileNotifications());
    } catch {
      dispatch(scheduleFailed());
    }
  };

export const setNotificationsOn = notificationsOn => async dispatch => {
  dispatch(settingsChanged({ notificationsOn }));
  if (notificationsOn) await dispatch(requestNotificationPermission());
};
