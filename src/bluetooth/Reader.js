import { Mutex } from 'async-mutex';

import { AppError } from '../domain/AppError';
import { DEFAULT_POWER_DBM, MAX_POWER_DBM, MIN_POWER_DBM } from '../domain/readerPower';
import { CANCELLED_CODE, createEvent, throwIfCancelled } from '../tasks';
import { POWERED_ON } from './adapterState';
import { ignoreError, openConnection } from './connection';
import { createDiscovery } from './discovery';
import { convertBleError, READER_ERROR } from './errors';
import { openLink } from './link';
import { createProductSearch, createTagSearch } from './searches';
import { waitForDelay } from './waitForEvent';

const RECONNECT_DELAY_MS = 2000;

/** The app's interface to a handheld reader. It creates the BLE manager on first use. */
export class Reader {
  #createBleManager;
  #manager = null;
  #connection = null;
  #connectController = null;
  #connectMutex = new Mutex();
  #powerDbm = DEFAULT_POWER_DBM;
  #events = {
    tag: createEvent(),
    searchRead: createEvent(),
    triggerChange: createEvent(),
    batteryChange: createEvent(),
    fault: createEvent(),
    disconnect: createEvent(),
  };

  /** `listener({ epc, rssi })` for each inventory read. */
  onTag = this.#events.tag.subscribe;
  /** `listener({ epc, rssi })` for each read of the search's target. */
  onSearchRead = this.#events.searchRead.subscribe;
  /** `listener(isPressed)`. An operation continues after a release unless it is stopped. */
  onTriggerChange = this.#events.triggerChange.subscribe;
  /** `listener(percent)` */
  onBatteryChange = this.#events.batteryChange.subscribe;
  /** `listener(error)`. A fault ends the operation and keeps the connection. */
  onFault = this.#events.fault.subscribe;
  /** `listener({ isExpected })`; it is expected after a call to `disconnect` or `connect`. */
  onDisconnect = this.#events.disconnect.subscribe;
  scan = createDiscovery(() => this.#getManager());

  constructor({ createBleManager }) {
    this.#createBleManager = createBleManager;
  }

  /** Replaces the current connection or attempt, whose promise rejects as cancelled. */
  connect(deviceId, { attemptCount = 1, onAttempt } = {}) {
    this.#connectController?.abort();
    this.#connectController = new AbortController();
    const { signal } = this.#connectController;
    onAttempt?.(1);

    return this.#connectMutex.runExclusive(async () => {
      for (let attempt = 1; !this.#connection; attempt += 1) {
        if (attempt > 1) onAttempt?.(attempt);
        await this.#attemptConnection(deviceId, signal).catch(error => {
          if (attempt >= attemptCount) throw error;
          return waitForDelay(RECONNECT_DELAY_MS, signal);
        });
      }
    });
  }

  async disconnect() {
    this.#connectController?.abort();
    await this.#connectMutex.waitForUnlock();
  }

  /** Resolves, once no attempt is in progress, to whether a reader is connected. */
  waitForConnection() {
    return this.#connectMutex.runExclusive(() => this.#connection !== null);
  }

  /** Returns the model, firmware, region and frame counts of the connected reader, or `null`. */
  getDetails() {
    return this.#connection?.getDetails() ?? null;
  }

  /** A trigger that is already held when the reader connects causes no `onTriggerChange`. */
  isTriggerPressed() {
    return this.#connection?.isTriggerPressed() ?? false;
  }

  /** Returns the power of the reads that arrive now, which follows `setPower` after a delay. */
  getPowerDbm() {
    return this.#connection?.getPowerDbm() ?? this.#powerDbm;
  }

  /** Applies to the connected reader, also during an operation, and to each later connection. */
  async setPower(powerDbm) {
    if (!(powerDbm >= MIN_POWER_DBM && powerDbm <= MAX_POWER_DBM)) {
      const range = `between ${MIN_POWER_DBM} and ${MAX_POWER_DBM}`;
      throw new RangeError(`powerDbm must be ${range}, received ${powerDbm}`);
    }
    this.#powerDbm = powerDbm;
    if (this.#connection) await this.#requestState({});
  }

  startInventory() {
    return this.#requestState({ operation: { search: null } });
  }

  /** `powerDbm` applies to this search only. */
  startTagSearch(epc, powerDbm = this.#powerDbm) {
    return this.#requestState({ operation: { search: createTagSearch(epc) }, powerDbm });
  }

  /** Like `startTagSearch`, for every tag of a product. */
  startProductSearch(gtin, powerDbm = this.#powerDbm) {
    return this.#requestState({ operation: { search: createProductSearch(gtin) }, powerDbm });
  }

  /** Also ends a search. It never rejects, because a reader that cannot stop is disconnected. */
  stopInventory() {
    return this.#requestState({ operation: null }).catch(ignoreError);
  }

  /** `listener(isOn)` first receives the current state. */
  onBluetoothChange(listener) {
    const handleState = state => listener(state === POWERED_ON);
    const subscription = this.#getManager().onStateChange(handleState, true);
    return () => subscription.remove();
  }

  #getManager() {
    this.#manager ??= this.#createBleManager();
    return this.#manager;
  }

  async #attemptConnection(deviceId, connectSignal) {
    throwIfCancelled(connectSignal);
    const events = this.#events;
    const linkController = new AbortController();
    const { signal } = linkController;
    const closeLink = () => {
      if (signal.aborted) return;
      linkController.abort();
      if (!this.#connection) return;
      this.#connection = null;
      events.disconnect.emit({ isExpected: connectSignal.aborted });
    };
    connectSignal.addEventListener('abort', closeLink);

    try {
      const link = await openLink(this.#getManager(), deviceId, { signal, onLost: closeLink });
      const connection = await openConnection(link, { events, signal, onUnresponsive: closeLink });
      await connection.requestState({ powerDbm: this.#powerDbm });
      throwIfCancelled(signal);
      this.#connection = connection;
    } catch (error) {
      closeLink();
      throwIfCancelled(connectSignal);
      throw error.code === CANCELLED_CODE
        ? new AppError(READER_ERROR.CONNECTION_FAILED, `Device ${deviceId} closed the link`)
        : convertBleError(error, READER_ERROR.CONNECTION_FAILED);
    }
  }

  async #requestState(changes) {
    const state = { powerDbm: this.#powerDbm, ...changes };
    try {
      if (this.#connection) return await this.#connection.requestState(state);
    } catch (error) {
      if (this.#connection) throw error;
    }
    throw new AppError(READER_ERROR.NOT_CONNECTED, 'No reader is connected');
  }
}
