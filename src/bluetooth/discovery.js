import { Mutex } from 'async-mutex';

import { createStateError, waitUntilPoweredOn, POWERED_ON } from './adapterState';
import { convertBleError, READER_ERROR } from './errors';
import { findModel, READER_MODELS } from './models';
import { waitForDelay, waitForEvent } from './waitForEvent';

const SCAN_DURATION_MS = 10000;
// Android refuses a sixth scan within 30 seconds. The extra second covers the native call's delay.
const MAX_SCANS_PER_WINDOW = 5;
const THROTTLE_WINDOW_MS = 31000;
// `ScanMode.LowLatency` on Android, whose default mode listens for a tenth of the time.
const SCAN_OPTIONS = { scanMode: 2, allowDuplicates: true };
const SERVICE_UUIDS = Object.values(READER_MODELS).map(model => model.serviceUuid);

/**
 * @typedef {object} NearbyReader
 * @property {string} id A MAC address on Android, and a per-phone UUID on iOS.
 * @property {string} name
 * @property {string} modelName
 * @property {number} rssi
 */

/** Returns a function that runs one scan at a time, because a BLE manager has one scan listener. */
export const createDiscovery = getManager => {
  const mutex = new Mutex();
  let startTimes = Array(MAX_SCANS_PER_WINDOW).fill(-Infinity);

  const startScan = (manager, onReader, onError) => {
    startTimes = [...startTimes.slice(1), performance.now()];
    manager
      .startDeviceScan(SERVICE_UUIDS, SCAN_OPTIONS, (error, device) => {
        if (error) onError(error);
        const model = device && findModel(device);
        if (!model) return;
        // `name` is the system's cached copy, which is outdated after a reader is renamed.
        const name = device.localName ?? device.name ?? model.name;
        onReader({ id: device.id, name, modelName: model.name, rssi: device.rssi });
      })
      .catch(onError);
    const subscription = manager.onStateChange(state => {
      if (state !== POWERED_ON) onError(createStateError(state));
    });
    return () => subscription.remove();
  };

  /** @param {{ onReader: (reader: NearbyReader) => void, signal?: AbortSignal }} options */
  return ({ onReader, signal }) =>
    mutex.runExclusive(async () => {
      const manager = getManager();
      await waitUntilPoweredOn(manager, signal);
      await waitForDelay(startTimes[0] + THROTTLE_WINDOW_MS - performance.now(), signal);
      try {
        await waitForEvent((_, reject) => startScan(manager, onReader, reject), {
          timeoutMs: SCAN_DURATION_MS,
          signal,
        });
      } catch (error) {
        throw convertBleError(error, READER_ERROR.SCAN_FAILED);
      } finally {
        await manager.stopDeviceScan();
      }
    });
};
