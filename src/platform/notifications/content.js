import { Platform } from 'react-native';

export const CHANNEL_ID = 'reminders';

// Android tints the small icon with this colour, the light theme's accent.
const ICON_COLOR = '#C2410C';

// On Android, NotifyKit parses the title and the body as HTML, and both hold the user's text.
const escapeText = text =>
  Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;

/** Returns the NotifyKit notification of a trigger. */
export const buildNotification = ({ id, title, body, data }) => ({
  id,
  title: escapeText(title),
  body: escapeText(body),
  // NotifyKit rejects null and boolean values in `data`.
  data: { json: JSON.stringify(data) },
  android: {
    channelId: CHANNEL_ID,
    smallIcon: 'ic_notification',
    color: ICON_COLOR,
  },
  ios: { sound: 'default' },
});

/** Returns the `data` of the trigger that `notification` was built from. */
export const parseNotificationData = notification => JSON.parse(notification.data.json);
