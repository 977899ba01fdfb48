import notifee, {
  AlarmType,
  AndroidImportance,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';

import { buildNotification, CHANNEL_ID } from './content';
import { isExactAlarmDenied } from './permission';

export const MAX_TRIGGER_COUNT = Platform.select({ android: 50, ios: 64 });

// Notifee throws on a timestamp in the past, which one can become while it waits to be scheduled.
const MIN_DELAY_MS = 3000;

const FREQUENCIES_BY_REPEAT = {
  once: RepeatFrequency.NONE,
  daily: RepeatFrequency.DAILY,
  weekly: RepeatFrequency.WEEKLY,
};

const mutex = new Mutex();

// Notifee drops an exact alarm that is not permitted, without an error.
const getAlarmType = async () =>
  (await isExactAlarmDenied())
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;

// Cancels by ID: on Android, cancelling all triggers resolves before Notifee has cleared its
// database, so it can delete the triggers that are created next.
const cancelTriggersExcept = async triggers => {
  const keptIds = new Set(triggers.map(trigger => trigger.id));
  const pendingIds = await notifee.getTriggerNotificationIds();
  await notifee.cancelTriggerNotifications(pendingIds.filter(id => !keptIds.has(id)));
};

// Replaces a pending trigger that has the same ID.
const scheduleTrigger = (trigger, alarmType) =>
  notifee.createTriggerNotification(buildNotification(trigger), {
    type: TriggerType.TIMESTAMP,
    timestamp: Math.max(trigger.timestamp, Date.now() + MIN_DELAY_MS),
    repeatFrequency: FREQUENCIES_BY_REPEAT[trigger.repeat],
    alarmManager: { type: alarmType },
  });

/**
 * Makes `triggers` the only pending notifications. A repeating trigger's `timestamp` must be its
 * next occurrence: iOS matches the time of day and the weekday, and ignores the date.
 */
export const replaceTriggers = (triggers, { channelName }) =>
  mutex.runExclusive(async () => {
    if (triggers.length > MAX_TRIGGER_COUNT) {
      throw new RangeError(
        `triggers.length must be at most ${MAX_TRIGGER_COUNT}, received ${triggers.length}`
      );
    }

    await cancelTriggersExcept(triggers);
    if (triggers.length === 0) return;

    // For an existing channel this updates the name and keeps the user's settings.
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    const alarmType = await getAlarmType();
    for (const trigger of triggers) await scheduleTrigger(trigger, alarmType);
  });
