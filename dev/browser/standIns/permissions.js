/** Bluetooth permission, granted until `setBluetoothStatus` says otherwise. */
export const createPermissions = () => {
  const openedSettings = [];
  let bluetoothStatus = 'granted';

  const recordSettings = name => async () => {
    openedSettings.push(name);
  };

  return {
    checkBluetooth: async () => bluetoothStatus,
    requestBluetooth: async () => bluetoothStatus,
    openAppSettings: recordSettings('app'),
    openBluetoothSettings: recordSettings('bluetooth'),
    openLocationSettings: recordSettings('location'),

    setBluetoothStatus: status => {
      bluetoothStatus = status;
    },
    getOpenedSettings: () => openedSettings,
  };
};
