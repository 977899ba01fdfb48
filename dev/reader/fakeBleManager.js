import { Buffer } from 'buffer';
import EventEmitter from 'eventemitter3';

import { SIMULATED_DEVICES } from './devices';

const WRITE_UUID = '00009900-0000-1000-8000-00805f9b34fb';
const NOTIFY_UUID = '00009901-0000-1000-8000-00805f9b34fb';
const ADVERTISING_INTERVAL_MS = 250;
const CONNECT_DELAY_MS = 150;
const MAX_SCANS_PER_WINDOW = 5;
const THROTTLE_WINDOW_MS = 30000;
const ERROR_CODE_BY_STATE = { Unsupported: 100, Unauthorized: 101, PoweredOff: 102 };

const createBleError = (errorCode, message) =>
  Object.assign(new Error(message), { name: 'BleError', errorCode });

/**
 * The methods of react-native-ble-plx's `BleManager` that the driver calls, with that library's
 * error codes and Android's scan limits.
 */
export const createFakeBluetooth = ({ environment, connectDevice }) => {
  const emitter = new EventEmitter();
  const devices = Object.values(SIMULATED_DEVICES);
  let scanStartTimes = [];
  let scanTimer = null;
  let connection = null;
  let isDiscovered = false;

  const createSubscription = (event, listener) => {
    emitter.on(event, listener);
    return { remove: () => emitter.off(event, listener) };
  };

  const getStateError = () => {
    const errorCode = ERROR_CODE_BY_STATE[environment.bluetoothState];
    return errorCode && createBleError(errorCode, `Bluetooth is ${environment.bluetoothState}`);
  };

  const getScanError = () => {
    if (!environment.isLocationOn) return createBleError(601, 'Location services are disabled');
    scanStartTimes = scanStartTimes.filter(time => performance.now() - time < THROTTLE_WINDOW_MS);
    if (scanStartTimes.length === MAX_SCANS_PER_WINDOW) return createBleError(600, 'Throttled');
    scanStartTimes.push(performance.now());
    return null;
  };

  const requireConnection = deviceId => {
    if (connection?.device.id !== deviceId)
      throw createBleError(205, `${deviceId} is not connected`);
    return connection;
  };

  const requireCharacteristic = (deviceId, serviceUuid, uuid, expectedUuid) => {
    const { device } = requireConnection(deviceId);
    if (!isDiscovered || serviceUuid !== device.serviceUuid) {
      throw createBleError(302, `Service ${serviceUuid} not found`);
    }
    if (uuid !== expectedUuid) throw createBleError(404, `Characteristic ${uuid} not found`);
    return connection;
  };

  const dropConnection = () => {
    if (!connection) return;
    const { id } = connection.device;
    connection.close();
    connection = null;
    isDiscovered = false;
    emitter.emit(`disconnect/${id}`, null, { id });
  };

  const manager = {
    onStateChange: (listener, emitCurrentState) => {
      if (emitCurrentState) Promise.resolve(environment.bluetoothState).then(listener);
      return createSubscription('state', listener);
    },

    startDeviceScan: async (serviceUuids, options, listener) => {
      const error = getStateError() ?? getScanError();
      if (error) {
        listener(error, null);
        return;
      }
      scanTimer = setInterval(() => {
        for (const { id, name, rssi, serviceUuid } of devices) {
          const isAdvertising = environment.isSwitchedOn && connection?.device.id !== id;
          if (isAdvertising && serviceUuids.includes(serviceUuid)) {
            listener(null, { id, name, localName: name, rssi, serviceUUIDs: [serviceUuid] });
          }
        }
      }, ADVERTISING_INTERVAL_MS);
    },

    stopDeviceScan: async () => clearInterval(scanTimer),

    // An unreachable reader fails after CONNECT_DELAY_MS, where a phone waits for the timeout.
    connectToDevice: async deviceId => {
      await new Promise(resolve => {
        setTimeout(resolve, CONNECT_DELAY_MS);
      });
      const device = devices.find(({ id }) => id === deviceId);
      if (getStateError()) throw getStateError();
      if (!device || !environment.isSwitchedOn) throw createBleError(2, 'Operation was cancelled');
      if (connection) throw createBleError(203, `${connection.device.id} is already connected`);
      connection = connectDevice(device);
      return { id: deviceId, name: device.name, serviceUUIDs: null };
    },

    cancelDeviceConnection: async deviceId => {
      requireConnection(deviceId);
      dropConnection();
    },

    onDeviceDisconnected: (deviceId, listener) =>
      createSubscription(`disconnect/${deviceId}`, listener),

    discoverAllServicesAndCharacteristicsForDevice: async deviceId => {
      const { device } = requireConnection(deviceId);
      isDiscovered = true;
      return { id: deviceId, name: device.name, serviceUUIDs: [device.serviceUuid] };
    },

    requestMTUForDevice: async (deviceId, mtu) => ({
      id: deviceId,
      mtu: requireConnection(deviceId).negotiateMtu(mtu),
    }),

    monitorCharacteristicForDevice: (deviceId, serviceUuid, uuid, listener) => {
      const { setNotificationListener } = requireCharacteristic(
        deviceId,
        serviceUuid,
        uuid,
        NOTIFY_UUID
      );
      setNotificationListener(value => listener(null, { value }));
      return {
        remove: () => {
          setNotificationListener(null);
          Promise.resolve().then(() =>
            listener(createBleError(2, 'Operation was cancelled'), null)
          );
        },
      };
    },

    writeCharacteristicWithResponseForDevice: async (deviceId, serviceUuid, uuid, value) => {
      const { receiveFrame } = requireCharacteristic(deviceId, serviceUuid, uuid, WRITE_UUID);
      const frame = Buffer.from(value, 'base64');
      emitter.emit('write', frame);
      receiveFrame(frame);
    },
  };

  return {
    manager,
    dropConnection,
    getConnection: () => connection,
    emitState: () => emitter.emit('state', environment.bluetoothState),
    onWrite: listener => createSubscription('write', listener).remove,
  };
};
