import notifee, { EventType } from 'react-native-notify-kit';

import { createEvent } from '../../tasks';
import { parseNotificationData } from './content';

// A press that starts the app can arrive twice: as an event and as the initial notification.
const DUPLICATE_WINDOW_MS = 15000;

/**
 * Starts observing presses and returns `onPress(listener)`. The last press that had no listener
 * goes to the next one. Call this while the bundle loads: Android runs the background handler
 * without rendering the app.
 */
export const observePresses = () => {
  const pressEvent = createEvent();
  let lastPress = null;
  let undeliveredNotification = null;

  const deliverPress = notification => {
    undeliveredNotification = null;
    const hasListener = pressEvent.emit(parseNotificationData(notification));
    if (!hasListener) undeliveredNotification = notification;
  };

  const handlePress = notification => {
    const time = Date.now();
    if (notification.id === lastPress?.id && time - lastPress.time < DUPLICATE_WINDOW_MS) return;
    lastPress = { id: notification.id, time };
    deliverPress(notification);
  };

  const handleEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS) handlePress(detail.notification);
  };

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee.getInitialNotification().then(initialPress => {
    if (initialPress) handlePress(initialPress.notification);
  });

  return listener => {
    const unsubscribe = pressEvent.subscribe(listener);
    if (undeliveredNotification) deliverPress(undeliveredNotification);
    return unsubscribe;
  };
};
