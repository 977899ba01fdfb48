import { AppError } from '../domain/AppError';
import { throwIfCancelled } from '../tasks';
import { POWERED_ON, waitUntilPoweredOn } from './adapterState';
import { READER_ERROR } from './errors';
import { expandUuid, findModel } from './models';

const WRITE_CHARACTERISTIC_UUID = expandUuid('9900');
const NOTIFY_CHARACTERISTIC_UUID = expandUuid('9901');
const CONNECT_TIMEOUT_MS = 8000;

const negotiateMtu = async (manager, deviceId, { requested, min }) => {
  // iOS ignores the request, and reports the MTU that it has already negotiated.
  const { mtu } = await manager.requestMTUForDevice(deviceId, requested);
  if (mtu < min) {
    throw new AppError(READER_ERROR.MTU_TOO_SMALL, `mtu must be at least ${min}, received ${mtu}`);
  }
};

/**
 * Opens the Bluetooth LE link to a reader. Aborting `signal` closes it, also while it is opening.
 * `onLost` can be called more than once, and after that abort.
 */
export const openLink = async (manager, deviceId, { signal, onLost }) => {
  await waitUntilPoweredOn(manager, signal);

  const subscriptions = [];
  signal.addEventListener('abort', () => {
    subscriptions.forEach(subscription => subscription.remove());
    // This rejects when the device is already disconnected, which is the required state.
    manager.cancelDeviceConnection(deviceId).catch(() => {});
  });

  await manager.connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MS });
  // On Android the library awaits another call before it connects, and can miss a cancellation.
  if (signal.aborted) await manager.cancelDeviceConnection(deviceId);
  throwIfCancelled(signal);
  // Android also reports a failed attempt as a disconnection, so this subscribes only now.
  subscriptions.push(
    manager.onDeviceDisconnected(deviceId, onLost),
    manager.onStateChange(state => {
      if (state !== POWERED_ON) onLost();
    })
  );

  const device = await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
  const model = findModel(device);
  if (!model) {
    const message = `No reader service is among serviceUUIDs ${device.serviceUUIDs}`;
    throw new AppError(READER_ERROR.UNSUPPORTED_MODEL, message);
  }
  if (model.mtu) await negotiateMtu(manager, deviceId, model.mtu);
  throwIfCancelled(signal);

  return {
    model,
    monitorNotifications: onNotification => {
      const subscription = manager.monitorCharacteristicForDevice(
        deviceId,
        model.serviceUuid,
        NOTIFY_CHARACTERISTIC_UUID,
        (error, characteristic) => {
          if (error) onLost();
          // `remove()` is asynchronous, so notifications can still arrive after the abort.
          else if (!signal.aborted) onNotification(characteristic.value ?? '');
        }
      );
      subscriptions.push(subscription);
    },
    writeFrame: base64Frame =>
      manager.writeCharacteristicWithResponseForDevice(
        deviceId,
        model.serviceUuid,
        WRITE_CHARACTERISTIC_UUID,
        base64Frame
      ),
  };
};
