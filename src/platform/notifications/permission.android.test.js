import { NativeModules, Platform } from 'react-native';

import '../../../dev/testing/nativeModules';
import { storage } from '../storage';
import {
  getPermission,
  isExactAlarmDenied,
  openAlarmSettings,
  openSettings,
  requestPermission,
} from './permission';

const { NotifeeApiModule } = NativeModules;

const disableNotifications = ({ apiLevel }) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  NotifeeApiModule.getNotificationSettings.mockResolvedValue({ authorizationStatus: 0 });
};

it('reports granted when notifications are enabled', async () => {
  expect(await getPermission(storage)).toBe('granted');
});

it('reports undetermined on Android 13 before the first prompt', async () => {
  disableNotifications({ apiLevel: 33 });

  expect(await getPermission(storage)).toBe('undetermined');
});

it('reports denied after the user refuses the prompt', async () => {
  disableNotifications({ apiLevel: 33 });

  await requestPermission(storage);

  expect(await getPermission(storage)).toBe('denied');
});

it('reports denied on Android 12, which has no prompt', async () => {
  disableNotifications({ apiLevel: 32 });

  expect(await getPermission(storage)).toBe('denied');
});

it('reports denied when only the channel is blocked', async () => {
  NotifeeApiModule.isChannelBlocked.mockResolvedValue(true);

  expect(await getPermission(storage)).toBe('denied');
});

it("opens the app's notification settings", async () => {
  await openSettings();

  expect(NotifeeApiModule.openNotificationSettings).toHaveBeenCalledWith(null);
});

it.each([
  ['denied', 0, true],
  ['allowed', 1, false],
  ['not a permission on this version', -1, false],
])('tells whether exact alarms are denied when they are %s', async (_, alarm, expectedResult) => {
  NotifeeApiModule.getNotificationSettings.mockResolvedValue({ android: { alarm } });

  expect(await isExactAlarmDenied()).toBe(expectedResult);
});

it('opens the system page for exact alarms', async () => {
  await openAlarmSettings();

  expect(NotifeeApiModule.openAlarmPermissionSettings).toHaveBeenCalled();
});
