import { Linking, NativeModules } from 'react-native';

import '../../../dev/testing/nativeModules';
import { storage } from '../storage';
import { getPermission, openSettings, requestPermission } from './permission';

const { NotifeeApiModule } = NativeModules;

it.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('reports authorizationStatus %i as %s', async (authorizationStatus, expectedPermission) => {
  NotifeeApiModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });

  expect(await getPermission(storage)).toBe(expectedPermission);
});

it('requests alerts and sounds, but no badge', async () => {
  await requestPermission(storage);

  expect(NotifeeApiModule.requestPermission).toHaveBeenCalledWith(
    expect.objectContaining({ alert: true, sound: true, badge: false })
  );
});

it("opens the app's settings", async () => {
  await openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
