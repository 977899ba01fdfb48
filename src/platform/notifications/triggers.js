import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import notifee, { AndroidImportance, RepeatFrequency, TriggerType } from 'react-native-notify-kit';

import { buildNotification, CHANNEL_ID } from './content';

// On iOS, NotifyKit uses at most 60 of the system's 64 pending requests.
export const MAX_TRIGGER_COUNT = Platform.select({ android: 50, ios: 60 });

// NotifyKit throws on a timestamp in the past, which one can become while it waits to be scheduled.
const MIN_DELAY_MS = 3000;

const FREQUENCIES_BY_REPEAT = {
  once: RepeatFrequency.NONE,
  daily: RepeatFrequency.DAILY,
  weekly: RepeatFrequency.WEEKLY,
};

const mutex = new Mutex();

// The others stay, so that a kill before they are scheduled again loses none of them.
const cancelTriggersExcept = async triggers => {
  const keptIds = new Set(triggers.map(trigger => trigger.id));
  const pendingIds = await notifee.getTriggerNotificationIds();
  await notifee.cancelTriggerNotifications(pendingIds.filter(id => !keptIds.has(id)));
};

// Replaces a pending trigger that has the same ID. Android's alarm is exact where that is permitted.
const scheduleTrigger = trigger =>
  notifee.createTriggerNotification(buildNotification(trigger), {
    type: TriggerType.TIMESTAMP,
    timestamp: Math.max(trigger.timestamp, Date.now() + MIN_DELAY_MS),
    repeatFrequency: FREQUENCIES_BY_REPEAT[trigger.repeat],
  });

// On iOS, each repeating trigger expands into the requests that the single ones leave free.
const sortSinglesFirst = triggers => [
  ...triggers.filter(trigger => trigger.repeat === 'once'),
  ...triggers.filter(trigger => trigger.repeat !== 'once'),
];

/** Makes `triggers` the only pending notifications. Each first occurs at its `timestamp`. */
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
    for (const trigger of sortSinglesFirst(triggers)) await scheduleTrigger(trigger);
  });

export const clearDelivered = () => notifee.cancelDisplayedNotifications();
