import { createSyncApi } from '../api/syncApi';
import { createEvent } from '../tasks';
import { createDownloader } from './downloader';
import { createLiveUpdates } from './liveUpdates';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { createResultLoader } from './resultLoader';
import { createSyncScheduler } from './syncScheduler';
import { listPendingChanges, OFFLINE_CODE } from './syncStatus';

/**
 * @typedef {object} SyncContext
 * @property {ReturnType<typeof createSyncApi>} syncApi
 * @property {ReturnType<typeof createDownloader>} downloader
 * @property {object} database
 * @property {{ getTime: () => number }} clock
 * @property {(transfer: import('./syncStatus').Transfer) => void} onTransfer
 */

/** Pushes the outbox and then pulls, whenever either side may have changed. Idle until `start`. */
export const createSyncEngine = ({
  api,
  database,
  network,
  appState,
  clock,
  apiBaseUrl,
  getToken,
}) => {
  const statusEvent = createEvent();
  // Kept in memory only, so each launch tries a refused change once more.
  const refusedEntries = new Set();
  let activity = { errorCode: null, transfer: null };
  let unsubscribeFunctions = [];

  /** @returns {import('./syncStatus').SyncStatus} */
  const getStatus = () => ({
    ...activity,
    lastSyncedAt: database.remoteChanges.getSyncState().lastSyncedAt,
    pendingChanges: listPendingChanges(database.outbox, refusedEntries),
  });

  const updateStatus = patch => {
    activity = { ...activity, ...patch };
    statusEvent.emit(getStatus());
  };

  const syncApi = createSyncApi(api);
  const downloader = createDownloader({ syncApi, database });
  const onTransfer = transfer => updateStatus({ transfer, errorCode: null });
  const context = { syncApi, downloader, database, clock, onTransfer };

  const exchangeChanges = async () => {
    const entryError = await pushChanges(context, refusedEntries);
    await pullChanges(context, resultLoader.isSessionInUse);
    await database.remoteChanges.saveSyncTime(clock.getTime());
    liveUpdates.connect();
    return entryError;
  };

  const scheduler = createSyncScheduler(async () => {
    const error = await exchangeChanges().catch(failure => failure);
    updateStatus({ errorCode: error && (error.code ?? 'unexpected'), transfer: null });
    return error;
  });
  const { requestSync } = scheduler;
  const resultLoader = createResultLoader(context, requestSync);
  const liveUpdates = createLiveUpdates({ apiBaseUrl, getToken, onChange: requestSync });

  // A socket can be dead without notice after a change of network or a time in the background.
  const resetConnection = isAvailable => {
    liveUpdates.disconnect();
    if (isAvailable) requestSync();
  };

  const start = () => {
    scheduler.start();
    unsubscribeFunctions = [
      database.outbox.onChange(hasNewEntry => {
        updateStatus();
        if (hasNewEntry) requestSync();
      }),
      // The report of the current state starts the first sync.
      network.onChange(isOnline => {
        if (!isOnline) updateStatus({ errorCode: OFFLINE_CODE });
        resetConnection(isOnline);
      }),
      appState.onChange(resetConnection),
    ];
  };

  const stop = async () => {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    await scheduler.stop();
    liveUpdates.disconnect();
  };

  /** Also retries refused changes. Resolves to the failure, if there is one. */
  const syncNow = () => {
    refusedEntries.clear();
    return requestSync();
  };

  return {
    start,
    stop,
    syncNow,
    getStatus,
    onStatusChange: statusEvent.subscribe,
    loadResults: resultLoader.loadResults,
  };
};
