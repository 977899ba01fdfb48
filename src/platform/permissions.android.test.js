import { Linking, NativeModules, Platform } from 'react-native';

import '../../dev/testing/nativeModules';
import { permissions } from './permissions';

const { RNPermissions } = NativeModules;

const SCAN = 'android.permission.BLUETOOTH_SCAN';
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';
const LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

const setApiLevel = apiLevel => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

beforeEach(() => {
  setApiLevel(31);
  const denyAll = async names => Object.fromEntries(names.map(name => [name, 'denied']));
  RNPermissions.checkMultiple.mockImplementation(denyAll);
  RNPermissions.requestMultiple.mockImplementation(denyAll);
});

it('checks without prompting', async () => {
  expect(await permissions.checkBluetooth()).toBe('denied');
  expect(RNPermissions.requestMultiple).not.toHaveBeenCalled();
});

it.each([
  [30, [LOCATION]],
  [31, [SCAN, CONNECT]],
])('on API level %i requests %j', async (apiLevel, expectedPermissions) => {
  setApiLevel(apiLevel);

  await permissions.requestBluetooth();

  expect(RNPermissions.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
});

it.each([
  ['granted', 'granted', 'granted'],
  ['granted', 'denied', 'denied'],
  ['denied', 'blocked', 'blocked'],
])('combines %s and %s into %s', async (scanStatus, connectStatus, expectedStatus) => {
  RNPermissions.requestMultiple.mockResolvedValue({ [SCAN]: scanStatus, [CONNECT]: connectStatus });

  expect(await permissions.requestBluetooth()).toBe(expectedStatus);
});

it.each([
  ['openBluetoothSettings', 'android.settings.BLUETOOTH_SETTINGS'],
  ['openLocationSettings', 'android.settings.LOCATION_SOURCE_SETTINGS'],
])('%s sends the intent %s', async (methodName, expectedAction) => {
  await permissions[methodName]();

  expect(Linking.sendIntent).toHaveBeenCalledWith(expectedAction);
});
