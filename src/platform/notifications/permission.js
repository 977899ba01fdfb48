import notifee, { AndroidNotificationSetting, AuthorizationStatus } from 'react-native-notify-kit';
import { Linking, Platform } from 'react-native';

import { CHANNEL_ID } from './content';

const ANDROID_13_API_LEVEL = 33;
const WAS_REQUESTED_KEY = 'device/wasNotificationPermissionRequested';

// Android 13 and later report `denied` before the first prompt too. Older versions have no prompt.
const isAndroidPromptPending = async storage =>
  Platform.OS === 'android' &&
  Platform.Version >= ANDROID_13_API_LEVEL &&
  !(await storage.getItem(WAS_REQUESTED_KEY));

export const getPermission = async storage => {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    return (await isAndroidPromptPending(storage)) ? 'undetermined' : 'denied';
  }
  return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
};

export const requestPermission = async storage => {
  await notifee.requestPermission({ badge: false, carPlay: false });
  await storage.setItem(WAS_REQUESTED_KEY, 'true');
  return getPermission(storage);
};

/** Opens the system page that holds the app's switch and, on Android, the channel's. */
export const openSettings = () =>
  Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings();

/** Android 14 and later deny exact alarms by default. An inexact one can be an hour late. */
export const isExactAlarmDenied = async () => {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED;
};

export const openAlarmSettings = () => notifee.openAlarmPermissionSettings();
