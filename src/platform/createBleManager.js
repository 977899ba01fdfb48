import { BleManager } from 'react-native-ble-plx';

/** On iOS the first call prompts for Bluetooth access. */
export const createBleManager = () => new BleManager();
