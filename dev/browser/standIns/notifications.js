import { addDays } from 'date-fns/addDays';

import { createEvent } from '../../../src/tasks';

const POLL_INTERVAL_MS = 1000;
const DISPLAY_DURATION_MS = 20000;
const REPEAT_DAYS = { daily: 1, weekly: 7 };

/** Fires triggers on the stand-in clock, as banners at the top of the phone frame. */
export const createNotifications = clock => {
  const pressEvent = createEvent();
  let pendingTriggers = [];
  let permission = 'granted';
  let isExactAlarmDenied = false;
  let settingsOpenCount = 0;

  const openSettings = async () => {
    settingsOpenCount += 1;
  };

  const showBanner = ({ title, body, data }) => {
    const banner = Object.assign(document.createElement('button'), {
      textContent: `${title}\n${body}`,
    });
    banner.addEventListener('click', () => {
      banner.remove();
      pressEvent.emit(data);
    });
    document.getElementById('notification-tray').append(banner);
    setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
  };

  const fireDueTriggers = () => {
    const now = clock.getTime();
    pendingTriggers = pendingTriggers.flatMap(trigger => {
      if (trigger.timestamp > now) return [trigger];
      showBanner(trigger);
      if (trigger.repeat === 'once') return [];

      let { timestamp } = trigger;
      while (timestamp <= now)
        timestamp = addDays(timestamp, REPEAT_DAYS[trigger.repeat]).getTime();
      return [{ ...trigger, timestamp }];
    });
  };

  setInterval(fireDueTriggers, POLL_INTERVAL_MS);
  clock.onChange(fireDueTriggers);

  return {
    maxTriggerCount: 50,
    getPermission: async () => permission,
    requestPermission: async () => permission,
    openSettings,
    isExactAlarmDenied: async () => isExactAlarmDenied,
    openAlarmSettings: openSettings,
    replaceTriggers: async triggers => {
      pendingTriggers = triggers;
    },
    clearDelivered: async () => document.getElementById('notification-tray').replaceChildren(),
    onPress: pressEvent.subscribe,

    getPendingTriggers: () => pendingTriggers,
    getSettingsOpenCount: () => settingsOpenCount,
    denyExactAlarms: () => {
      isExactAlarmDenied = true;
    },
    setPermission: nextPermission => {
      permission = nextPermission;
    },
  };
};
