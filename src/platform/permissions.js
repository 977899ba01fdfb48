import { Linking, Platform } from 'react-native';
import { checkMultiple, PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';

const ANDROID_12_API_LEVEL = 31;

const getBluetoothPermissions = () => {
  if (Platform.OS === 'ios') return [PERMISSIONS.IOS.BLUETOOTH];
  if (Platform.Version < ANDROID_12_API_LEVEL) return [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION];
  return [PERMISSIONS.ANDROID.BLUETOOTH_SCAN, PERMISSIONS.ANDROID.BLUETOOTH_CONNECT];
};

// `unavailable` counts as granted: iOS returns it when Bluetooth is off or absent, and the BLE
// manager reports both of those itself.
const combineStatuses = statusesByPermission => {
  const statuses = Object.values(statusesByPermission);
  if (statuses.includes(RESULTS.BLOCKED)) return 'blocked';
  return statuses.includes(RESULTS.DENIED) ? 'denied' : 'granted';
};

/** Never prompts. Android returns `blocked` only from a request. */
const checkBluetooth = async () => combineStatuses(await checkMultiple(getBluetoothPermissions()));

const requestBluetooth = async () => {
  // With Bluetooth off, an iOS request returns `unavailable` even if access is blocked.
  const status = await checkBluetooth();
  if (status !== 'denied') return status;
  return combineStatuses(await requestMultiple(getBluetoothPermissions()));
};

const openAppSettings = () => Linking.openSettings();

// iOS lets an app open no settings page but its own.
const openSystemSettings = androidAction =>
  Platform.OS === 'android' ? Linking.sendIntent(androidAction) : openAppSettings();

export const permissions = {
  checkBluetooth,
  requestBluetooth,
  openAppSettings,
  openBluetoothSettings: () => openSystemSettings('android.settings.BLUETOOTH_SETTINGS'),
  openLocationSettings: () => openSystemSettings('android.settings.LOCATION_SOURCE_SETTINGS'),
};
