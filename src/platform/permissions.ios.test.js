import { Linking, NativeModules } from 'react-native';

import '../../dev/testing/nativeModules';
import { permissions } from './permissions';

const { RNPermissions } = NativeModules;

beforeEach(() => {
  RNPermissions.check.mockResolvedValue('denied');
});

it('checks without prompting', async () => {
  expect(await permissions.checkBluetooth()).toBe('denied');
  expect(RNPermissions.request).not.toHaveBeenCalled();
});

it('requests the Bluetooth permission only', async () => {
  await permissions.requestBluetooth();

  expect(RNPermissions.request.mock.calls).toEqual([['ios.permission.BLUETOOTH']]);
});

it('does not report Bluetooth being off as a missing permission', async () => {
  RNPermissions.request.mockResolvedValue('unavailable');

  expect(await permissions.requestBluetooth()).toBe('granted');
});

it('reports blocked access while Bluetooth is off', async () => {
  RNPermissions.check.mockResolvedValue('blocked');
  RNPermissions.request.mockResolvedValue('unavailable');

  expect(await permissions.requestBluetooth()).toBe('blocked');
});

it("opens the app's own settings in place of the Bluetooth settings", async () => {
  await permissions.openBluetoothSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
