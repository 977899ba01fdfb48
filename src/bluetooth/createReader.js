import { Mutex } from 'async-mutex';

import { AppError } from '../domain/AppError';
import { DEFAULT_POWER_DBM, MAX_POWER_DBM, MIN_POWER_DBM } from '../domain/readerPower';
import { CANCELLED_CODE, createEvent, throwIfCancelled } from '../tasks';
import { POWERED_ON } from './adapterState';
import { ignoreError, openConnection } from './connection';
import { createDiscovery } from './discovery';
import { convertBleError, READER_ERROR } from './errors';
import { openLink } from './link';
import { waitForDelay } from './waitForEvent';

const RECONNECT_DELAY_MS = 2000;

/** The app's interface to a handheld reader. It creates the BLE manager on first use. */
export const createReader = ({ createBleManager }) => {
  const events = {
    tag: createEvent(),
    searchRead: createEvent(),
    triggerChange: createEvent(),
    batteryChange: createEvent(),
    fault: createEvent(),
    disconnect: createEvent(),
  };
  const connectMutex = new Mutex();
  let manager = null;
  let connectController = null;
  let connection = null;
  let powerDbm = DEFAULT_POWER_DBM;

  const getManager = () => {
    manager ??= createBleManager();
    return manager;
  };

  const attemptConnection = async (deviceId, connectSignal) => {
    throwIfCancelled(connectSignal);
    const linkController = new AbortController();
    const { signal } = linkController;
    const closeLink = () => {
      if (signal.aborted) return;
      linkController.abort();
      if (!connection) return;
      connection = null;
      events.disconnect.emit({ isExpected: connectSignal.aborted });
    };
    connectSignal.addEventListener('abort', closeLink);

    try {
      const link = await openLink(getManager(), deviceId, { signal, onLost: closeLink });
      const opened = await openConnection(link, { events, signal, onUnresponsive: closeLink });
      await opened.requestState({ powerDbm });
      throwIfCancelled(signal);
      connection = opened;
    } catch (error) {
      closeLink();
      throwIfCancelled(connectSignal);
      throw error.code === CANCELLED_CODE
        ? new AppError(READER_ERROR.CONNECTION_FAILED, `Device ${deviceId} closed the link`)
        : convertBleError(error, READER_ERROR.CONNECTION_FAILED);
    }
  };

  /** Replaces the current connection or attempt, whose promise rejects as cancelled. */
  const connect = (deviceId, { attemptCount = 1, onAttempt } = {}) => {
    connectController?.abort();
    connectController = new AbortController();
    const { signal } = connectController;
    onAttempt?.(1);

    return connectMutex.runExclusive(async () => {
      for (let attempt = 1; !connection; attempt += 1) {
        if (attempt > 1) onAttempt?.(attempt);
        await attemptConnection(deviceId, signal).catch(error => {
          if (attempt >= attemptCount) throw error;
          return waitForDelay(RECONNECT_DELAY_MS, signal);
        });
      }
    });
  };

  const disconnect = async () => {
    connectController?.abort();
    await connectMutex.waitForUnlock();
  };

  const requestState = async changes => {
    try {
      if (connection) return await connection.requestState({ powerDbm, ...changes });
    } catch (error) {
      if (connection) throw error;
    }
    throw new AppError(READER_ERROR.NOT_CONNECTED, 'No reader is connected');
  };

  /** Applies to the connected reader, also during an operation, and to each later connection. */
  const setPower = async newPowerDbm => {
    if (!(newPowerDbm >= MIN_POWER_DBM && newPowerDbm <= MAX_POWER_DBM)) {
      const range = `between ${MIN_POWER_DBM} and ${MAX_POWER_DBM}`;
      throw new RangeError(`powerDbm must be ${range}, received ${newPowerDbm}`);
    }
    powerDbm = newPowerDbm;
    if (connection) await requestState({});
  };

  return {
    scan: createDiscovery(getManager),
    connect,
    disconnect,
    /** Resolves, once no attempt is in progress, to whether a reader is connected. */
    waitForConnection: () => connectMutex.runExclusive(() => connection !== null),
    /** Returns the model, firmware, region and frame counts of the connected reader, or `null`. */
    getDetails: () => connection?.getDetails() ?? null,
    setPower,
    startInventory: () => requestState({ operation: { targetEpc: null } }),
    startTagSearch: epc => requestState({ operation: { targetEpc: epc } }),
    /** Also ends a search. It never rejects, because a reader that cannot stop is disconnected. */
    stopInventory: () => requestState({ operation: null }).catch(ignoreError),
    /** `listener({ epc, rssi })` for each inventory read. */
    onTag: events.tag.subscribe,
    /** `listener({ epc, rssi })` for each read of the search's target. */
    onSearchRead: events.searchRead.subscribe,
    /** `listener(isPressed)`. An operation continues after a release unless it is stopped. */
    onTriggerChange: events.triggerChange.subscribe,
    /** `listener(percent)` */
    onBatteryChange: events.batteryChange.subscribe,
    /** `listener(error)`. A fault ends the operation and keeps the connection. */
    onFault: events.fault.subscribe,
    /** `listener({ isExpected })`; it is expected after a call to `disconnect` or `connect`. */
    onDisconnect: events.disconnect.subscribe,
    onBluetoothOn: listener => {
      const subscription = getManager().onStateChange(state => {
        if (state === POWERED_ON) listener();
      });
      return () => subscription.remove();
    },
  };
};
