import { createSyncApi } from '../api/syncApi';
import { DAMAGED_CODE, NOT_FOUND_CODE } from '../database';
import { AppError } from '../domain/AppError';
import { RECORD_TYPE } from '../domain/records';
import { isFinished } from '../domain/sessions';
import { createEvent } from '../tasks';
import { fetchPage, reconcileIfNeeded } from './changeFeed';
import { ChunkSizer } from './ChunkSizer';
import { createDownloader } from './downloader';
import { LiveUpdates } from './LiveUpdates';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { SyncScheduler } from './SyncScheduler';
import {
  CHECKPOINT_UNKNOWN_CODE,
  listPendingChanges,
  OFFLINE_CODE,
  RESULTS_OFFLINE_CODE,
  SLOW_LINK_CODE,
  TIMEOUT_CODE,
} from './syncStatus';

// Results opens the previous session as well as its own.
const SESSION_IN_USE_COUNT = 3;

/**
 * @typedef {object} SyncContext
 * @property {ReturnType<typeof createSyncApi>} syncApi
 * @property {ReturnType<typeof createDownloader>} downloader
 * @property {ChunkSizer} uploadSizer
 * @property {ChunkSizer} pageSizer
 * @property {WeakMap<object, number>} noteOffsets Where the upload of each note entry resumes.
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
  #isOnline = true;
  #wasLastRunOffline = false;
  // Kept in memory only, so each launch tries a refused change once more.
  #refusalCodesByEntry = new Map();
  #sessionIdsInUse = [];
  #unsubscribeFunctions = [];

  onStatusChange = this.#statusEvent.subscribe;

  constructor({ api, database, network, appState, clock, apiBaseUrl, getToken }) {
    const { getSyncState, saveSyncState } = database.remoteChanges;
    const syncApi = createSyncApi(api, {
      getCheckpoint: () => getSyncState().checkpoint,
      saveCheckpoint: checkpoint => saveSyncState({ checkpoint }),
    });
    this.#context = {
      syncApi,
      downloader: createDownloader({ syncApi, database }),
      uploadSizer: new ChunkSizer(),
      // A page is usually small, so its timeout counts as being offline.
      pageSizer: new ChunkSizer(TIMEOUT_CODE),
      noteOffsets: new WeakMap(),
      database,
      clock,
      onTransfer: transfer => this.#reportTransfer(transfer),
    };
    database.setItemDownloader((snapshotId, options) => this.#downloadItems(snapshotId, options));
    this.#device = { network, appState };
    const onChange = () => this.#scheduler.requestSync();
    this.#liveUpdates = new LiveUpdates({ apiBaseUrl, getToken, onChange });
  }

  start() {
    this.#scheduler.start();
    this.#unsubscribeFunctions = [
      this.#context.database.onSyncChange(hasNewWork => {
        this.#updateStatus();
        if (hasNewWork) this.#scheduler.requestSync();
      }),
      // The report of the current state starts the first sync.
      this.#device.network.onChange(isOnline => this.#handleNetworkChange(isOnline)),
      this.#device.appState.onChange(isActive => this.#resetConnection(isActive)),
    ];
  }

  async stop() {
    this.#unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    await this.#scheduler.stop();
    this.#liveUpdates.disconnect();
  }

  /** For the user's own request. Also retries refused changes, and resolves to any failure. */
  syncNow() {
    this.#refusalCodesByEntry.clear();
    return this.#scheduler.forceSync();
  }

  /** @returns {import('./syncStatus').SyncStatus} */
  getStatus() {
    const { outbox, remoteChanges } = this.#context.database;
    const { lastSyncedAt, needsReconciliation, isRestoring, clockOffsetMs } =
      remoteChanges.getSyncState();
    return {
      ...this.#activity,
      lastSyncedAt,
      needsReconciliation,
      isRestoring,
      clockOffsetMs,
      pendingChanges: listPendingChanges(outbox, this.#refusalCodesByEntry),
      losses: remoteChanges.listLosses(),
    };
  }

  dismissLosses() {
    return this.#context.database.remoteChanges.dismissLosses();
  }

  /** Downloads the results that this device lacks, and exempts them from eviction while in use. */
  async downloadResults(sessionId, options = {}) {
    const sessionIds = [...new Set([sessionId, ...this.#sessionIdsInUse])];
    this.#sessionIdsInUse = sessionIds.slice(0, SESSION_IN_USE_COUNT);
    const download = () => {
      if (!isFinished(this.#context.database.getRecord(RECORD_TYPE.SCAN_SESSION, sessionId))) {
        throw new AppError(NOT_FOUND_CODE, `There is no finished session ${sessionId}`);
      }
      return this.#context.downloader.downloadResults(sessionId, options);
    };
    if (await this.#downloadRows(download, RESULTS_OFFLINE_CODE)) return;
    throw new AppError('results_lost', `The server has no results of session ${sessionId}`);
  }

  /** Downloads the items of a list's current snapshot that were dropped as damaged, if it can. */
  async #downloadItems(snapshotId, options = {}) {
    const { database, downloader } = this.#context;
    const list = database
      .getRecords(RECORD_TYPE.STOCK_LIST)
      .find(record => record.snapshotId === snapshotId);
    if (!list) return;
    await this.#downloadRows(
      () => downloader.downloadItems(list, options),
      'items_unavailable_offline'
    );
  }

  /** If the server lacks the rows, a sync uploads them, or brings later ones or a deletion. */
  async #downloadRows(download, offlineCode) {
    try {
      if (await download()) return true;
      const syncError = await this.#scheduler.forceSync();
      if (await download()) return true;
      if (syncError) throw syncError;
      return false;
    } catch (error) {
      if (error.code !== OFFLINE_CODE) throw error;
      throw new AppError(offlineCode, 'The rows are not on this device', { cause: error });
    }
  }

  #updateStatus(patch) {
    this.#activity = { ...this.#activity, ...patch };
    this.#statusEvent.emit(this.getStatus());
  }

  // A transfer disproves any earlier failure, except that the link is slow.
  #reportTransfer(transfer) {
    const errorCode = this.#activity.errorCode === SLOW_LINK_CODE ? SLOW_LINK_CODE : null;
    this.#updateStatus({ transfer, errorCode });
  }

  #handleNetworkChange(isOnline) {
    this.#isOnline = isOnline;
    if (!isOnline) this.#updateStatus({ errorCode: OFFLINE_CODE });
    // A failure without a network says nothing about the server, so its backoff does not hold.
    if (isOnline && this.#wasLastRunOffline) this.#scheduler.forceSync();
    this.#resetConnection(isOnline);
  }

  // A socket can be dead without notice after a change of network or a time in the background.
  #resetConnection(isAvailable) {
    this.#liveUpdates.disconnect();
    if (isAvailable) this.#scheduler.requestSync();
  }

  async #exchangeChanges() {
    const { database, clock } = this.#context;
    const { getSyncState, saveSyncState } = database.remoteChanges;
    // With its clock offset known, the server converts all of a phone's edit times alike.
    if (getSyncState().lastSyncedAt === null && database.outbox.listEntries().length > 0) {
      await fetchPage(this.#context, { cursor: 0, limit: 1 });
    }
    await reconcileIfNeeded(this.#context);
    const entryError = await pushChanges(this.#context, this.#refusalCodesByEntry);
    // A push can find damaged notes, which the pull must not overwrite.
    await reconcileIfNeeded(this.#context);
    await pullChanges(this.#context, sessionId => this.#sessionIdsInUse.includes(sessionId));
    await saveSyncState({
      lastSyncedAt: clock.getTime(),
      ...(!entryError && { isRestoring: false }),
    });
    this.#liveUpdates.connect();
    return entryError;
  }

  /** Starts again after a failure that reconciliation repairs, and rethrows any other. */
  async #recoverFromLoss(error) {
    if (error.code === CHECKPOINT_UNKNOWN_CODE) {
      const restoringState = { checkpoint: null, needsReconciliation: true, isRestoring: true };
      await this.#context.database.remoteChanges.saveSyncState(restoringState);
    } else if (error.code !== DAMAGED_CODE) {
      throw error;
    }
    return this.#exchangeChanges();
  }

  async #runSync() {
    this.#wasLastRunOffline = !this.#isOnline;
    const error = await this.#exchangeChanges()
      .catch(failure => this.#recoverFromLoss(failure))
      .catch(failure => failure);
    this.#updateStatus({ errorCode: error && (error.code ?? 'unexpected'), transfer: null });
    return error;
  }
}
