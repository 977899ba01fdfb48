import { createSyncApi } from '../api/syncApi';
import { NOT_FOUND_CODE } from '../database';
import { AppError } from '../domain/AppError';
import { RECORD_TYPE } from '../domain/records';
import { isFinished } from '../domain/sessions';
import { createEvent } from '../tasks';
import { ChunkSizer } from './ChunkSizer';
import { createDownloader } from './downloader';
import { LiveUpdates } from './LiveUpdates';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { SyncScheduler } from './SyncScheduler';
import { listPendingChanges, OFFLINE_CODE } from './syncStatus';

// Results opens the previous session as well as its own.
const SESSION_IN_USE_COUNT = 3;

/**
 * @typedef {object} SyncContext
 * @property {ReturnType<typeof createSyncApi>} syncApi
 * @property {ReturnType<typeof createDownloader>} downloader
 * @property {ChunkSizer} uploadSizer
 * @property {object} database
 * @property {{ getTime: () => number }} clock
 * @property {(transfer: import('./syncStatus').Transfer) => void} onTransfer
 */

/** Pushes the outbox and then pulls, whenever either side may have changed. Idle until `start`. */
export class SyncEngine {
  #context;
  #device;
  #liveUpdates;
  #scheduler = new SyncScheduler(() => this.#runSync());
  #statusEvent = createEvent();
  #activity = { errorCode: null, transfer: null };
  // Kept in memory only, so each launch tries a refused change once more.
  #refusedEntries = new Set();
  #sessionIdsInUse = [];
  #unsubscribeFunctions = [];

  onStatusChange = this.#statusEvent.subscribe;

  constructor({ api, database, network, appState, clock, apiBaseUrl, getToken }) {
    const syncApi = createSyncApi(api);
    const downloader = createDownloader({ syncApi, database });
    const onTransfer = transfer => this.#updateStatus({ transfer, errorCode: null });
    const onChange = () => this.#scheduler.requestSync();
    this.#context = {
      syncApi,
      downloader,
      uploadSizer: new ChunkSizer(),
      database,
      clock,
      onTransfer,
    };
    this.#device = { network, appState };
    this.#liveUpdates = new LiveUpdates({ apiBaseUrl, getToken, onChange });
  }

  start() {
    this.#scheduler.start();
    this.#unsubscribeFunctions = [
      this.#context.database.outbox.onChange(hasNewEntry => {
        this.#updateStatus();
        if (hasNewEntry) this.#scheduler.requestSync();
      }),
      // The report of the current state starts the first sync.
      this.#device.network.onChange(isOnline => {
        if (!isOnline) this.#updateStatus({ errorCode: OFFLINE_CODE });
        this.#resetConnection(isOnline);
      }),
      this.#device.appState.onChange(isActive => this.#resetConnection(isActive)),
    ];
  }

  async stop() {
    this.#unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    await this.#scheduler.stop();
    this.#liveUpdates.disconnect();
  }

  /** Also retries refused changes. Resolves to the failure, if there is one. */
  syncNow() {
    this.#refusedEntries.clear();
    return this.#scheduler.requestSync();
  }

  /** @returns {import('./syncStatus').SyncStatus} */
  getStatus() {
    const { outbox, remoteChanges } = this.#context.database;
    return {
      ...this.#activity,
      lastSyncedAt: remoteChanges.getSyncState().lastSyncedAt,
      pendingChanges: listPendingChanges(outbox, this.#refusedEntries),
    };
  }

  /** Downloads the results that this device lacks, and exempts them from eviction while in use. */
  async downloadResults(sessionId, options = {}) {
    const sessionIds = [...new Set([sessionId, ...this.#sessionIdsInUse])];
    this.#sessionIdsInUse = sessionIds.slice(0, SESSION_IN_USE_COUNT);
    const revision = this.#getRevision(sessionId);
    try {
      if (await this.#context.downloader.downloadResults(sessionId, options)) return;
      // The server no longer has that revision, so a pull brings a later one or a deletion.
      const syncError = await this.#scheduler.requestSync();
      if (this.#getRevision(sessionId) !== revision) return;
      throw syncError ?? new AppError(NOT_FOUND_CODE, `The server has no session ${sessionId}`);
    } catch (error) {
      if (error.code !== OFFLINE_CODE) throw error;
      const message = `The results of session ${sessionId} are not on this device`;
      throw new AppError('results_unavailable_offline', message, { cause: error });
    }
  }

  #getRevision(sessionId) {
    const session = this.#context.database.getRecord(RECORD_TYPE.SCAN_SESSION, sessionId);
    if (isFinished(session)) return session.revision;
    throw new AppError(NOT_FOUND_CODE, `There is no finished session ${sessionId}`);
  }

  #updateStatus(patch) {
    this.#activity = { ...this.#activity, ...patch };
    this.#statusEvent.emit(this.getStatus());
  }

  // A socket can be dead without notice after a change of network or a time in the background.
  #resetConnection(isAvailable) {
    this.#liveUpdates.disconnect();
    if (isAvailable) this.#scheduler.requestSync();
  }

  async #exchangeChanges() {
    const { database, clock } = this.#context;
    const entryError = await pushChanges(this.#context, this.#refusedEntries);
    await pullChanges(this.#context, sessionId => this.#sessionIdsInUse.includes(sessionId));
    await database.remoteChanges.saveSyncTime(clock.getTime());
    this.#liveUpdates.connect();
    return entryError;
  }

  async #runSync() {
    const error = await this.#exchangeChanges().catch(failure => failure);
    this.#updateStatus({ errorCode: error && (error.code ?? 'unexpected'), transfer: null });
    return error;
  }
}
