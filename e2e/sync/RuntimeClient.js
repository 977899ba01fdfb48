import axios, { AxiosError } from 'axios';

import { createGzipAdapter } from '../../dev/standIns/gzipAdapter';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createMemoryServices } from '../../dev/testing/testServices';
import { RuntimeHost } from '../../src/RuntimeHost';
import './installWebSocket';

export const NETWORK_FAULT = {
  LOST_REQUEST: 'lostRequest',
  LOST_RESPONSE: 'lostResponse',
  SERVER_ERROR: 'serverError',
  TIMEOUT: 'timeout',
};

const ignoreListener = () => () => {};
const sendHttpRequest = axios.getAdapter('http');

/** The app's runtime (store, database, API client and sync engine) in Node, without screens. */
export class RuntimeClient {
  isOnline = true;
  clockErrorMs = 0;
  /** `"METHOD path"` of each request that reached the server. */
  requestLog = [];
  /** The size of those requests' bodies on the wire. */
  sentByteCount = 0;
  /** @type {(config: object) => any} Resolves to a `NETWORK_FAULT` value for a request to fail. */
  chooseNetworkFault = null;

  #apiUrl;
  #host;
  #deviceServices;

  constructor({ apiUrl, credentials }) {
    this.#apiUrl = apiUrl;
    this.credentials = credentials;
    this.storage = createMemoryStorage();
  }

  get services() {
    return this.#host.getState().runtime.services;
  }

  get database() {
    return this.services.database;
  }

  get store() {
    return this.#host.getState().runtime.store;
  }

  get state() {
    return this.store.getState();
  }

  async launchApp() {
    this.#deviceServices = createMemoryServices({
      storage: this.storage,
      configuration: { apiBaseUrl: this.#apiUrl },
      clock: { getTime: () => Date.now() + this.clockErrorMs, onChange: ignoreListener },
      payments: { onChange: ignoreListener },
      notifications: { getPermission: async () => 'denied', replaceTriggers: async () => {} },
    });
    await this.#deviceServices.keychain.saveCredentials(this.credentials);
    this.#host = new RuntimeHost(this.#deviceServices);
    await this.#host.start();
    this.#connectRuntime();
  }

  stopApp() {
    return this.#host.stop();
  }

  /** Relaunches on what storage holds at this instant, as after a kill. */
  async restartApp() {
    this.storage = createMemoryStorage(this.storage.getEntries());
    await this.stopApp();
    await this.launchApp();
  }

  /** Accepts the launch page's offer to restore damaged data. */
  async repairApp() {
    await this.#host.repairAndStart();
    this.#connectRuntime();
  }

  async switchAccount(credentials) {
    this.credentials = credentials;
    await this.services.account.changeCredentials(credentials);
    this.#connectRuntime();
  }

  /** Dispatches a thunk that signs in or out. */
  async runAccountAction(thunk) {
    await this.store.dispatch(thunk);
    this.credentials = await this.#deviceServices.keychain.readCredentials();
    this.#connectRuntime();
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    this.#deviceServices.network.emitChange(isOnline);
  }

  /** Resolves to the failure, if there is one. */
  attemptSync() {
    return this.services.syncEngine.syncNow();
  }

  async completeSync() {
    const error = await this.attemptSync();
    if (error) throw error;
  }

  #connectRuntime() {
    const { error } = this.#host.getState();
    if (error) throw error;
    this.services.api.defaults.adapter = createGzipAdapter(config => this.#sendRequest(config));
    this.setOnline(this.isOnline);
  }

  async #sendRequest(config) {
    const fault = this.isOnline
      ? await this.chooseNetworkFault?.(config)
      : NETWORK_FAULT.LOST_REQUEST;
    if (fault === NETWORK_FAULT.SERVER_ERROR) {
      throw new AxiosError(fault, AxiosError.ERR_BAD_RESPONSE, config, null, { status: 500 });
    }
    if (fault === NETWORK_FAULT.TIMEOUT) throw new AxiosError(fault, AxiosError.ETIMEDOUT, config);
    if (fault !== NETWORK_FAULT.LOST_REQUEST) {
      this.requestLog.push(`${config.method.toUpperCase()} ${config.url}`);
      this.sentByteCount += Buffer.byteLength(config.data ?? '');
      const response = await sendHttpRequest({ ...config, proxy: false });
      if (fault !== NETWORK_FAULT.LOST_RESPONSE) return response;
    }
    throw new AxiosError(fault, AxiosError.ERR_NETWORK, config);
  }
}
