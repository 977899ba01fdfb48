import { listFinishedSessions } from '../domain/sessions';
import { listUsedSnapshotIds } from './deletion';
import { COLLECTION } from './format';
import { hasOutboxEntry, OPERATION } from './outbox';
import { countRows } from './rowCodecs';
import { getPendingList } from './stockLists';
import { getSyncState } from './syncState';
import { FULL_DISK_POLICY, requireDocument } from './Transaction';

export const RESULT_ROW_BUDGET = 500000;

/**
 * @typedef {object} DownloadState A download resumes at `offset` and ends at `rowCount`.
 * @property {number} offset
 * @property {number} rowCount
 */

const getStoredRowCount = (source, collection, id) => source.get(collection, id)?.rowCount ?? 0;

const appendRows = (transaction, collection, id, download, columns) => {
  const { chunkIds = [], rowCount: storedRowCount = 0 } = transaction.get(collection, id) ?? {};
  if (download.offset !== storedRowCount) return;
  const rowCount = storedRowCount + countRows(columns);
  transaction.put(collection, {
    id,
    chunkIds: [...chunkIds, transaction.addChunk(JSON.stringify(columns))],
    rowCount,
    isIncomplete: rowCount < download.rowCount,
  });
};

const deleteUnusedSnapshots = transaction => {
  const usedIds = listUsedSnapshotIds(transaction);
  for (const { id } of transaction.getAll(COLLECTION.ITEMS)) {
    if (!usedIds.includes(id)) transaction.delete(COLLECTION.ITEMS, id);
  }
};

const deleteResultsOverBudget = (transaction, isSessionKept) => {
  let rowCount = 0;
  for (const session of listFinishedSessions(transaction.getAll(COLLECTION.SCAN_SESSION))) {
    rowCount += getStoredRowCount(transaction, COLLECTION.RESULTS, session.id);
    const isOverBudget =
      rowCount > RESULT_ROW_BUDGET && transaction.get(COLLECTION.RESULTS, session.id);
    if (isOverBudget && !isSessionKept(session) && !hasOutboxEntry(transaction, session.id)) {
      transaction.delete(COLLECTION.RESULTS, session.id);
    }
  }
};

/** Stores downloaded rows chunk by chunk, so that a download resumes even after a restart. */
export const createDownloadOperations = store => ({
  /** @returns {DownloadState} Empty while a pending local change replaces the server's items. */
  getItemDownload: ({ id, snapshotId, rowCount }) => {
    const pendingSnapshotId = getPendingList(store, id)?.snapshotId ?? snapshotId;
    return pendingSnapshotId !== snapshotId || hasOutboxEntry(store, id, OPERATION.DELETE)
      ? { offset: 0, rowCount: 0 }
      : { offset: getStoredRowCount(store, COLLECTION.ITEMS, snapshotId), rowCount };
  },

  /** @returns {DownloadState & { revision: number }} */
  getResultDownload: sessionId => {
    const session = requireDocument(store, COLLECTION.SCAN_SESSION, sessionId);
    const offset = getStoredRowCount(store, COLLECTION.RESULTS, sessionId);
    return { offset, rowCount: session.rowCount, revision: session.revision };
  },

  appendItems: (snapshotId, download, columns) =>
    store.runTransaction(transaction =>
      appendRows(transaction, COLLECTION.ITEMS, snapshotId, download, columns)
    ),

  appendResults: (sessionId, download, columns) =>
    store.runTransaction(transaction => {
      if (transaction.get(COLLECTION.SCAN_SESSION, sessionId)?.revision !== download.revision)
        return;
      appendRows(transaction, COLLECTION.RESULTS, sessionId, download, columns);
    }),

  /**
   * Deletes abandoned item downloads, and the oldest synced results beyond `RESULT_ROW_BUDGET`
   * unless `isSessionKept(session)`. Call it only when no item download is unfinished.
   */
  reclaimStorage: isSessionKept =>
    store.runTransaction(transaction => {
      deleteUnusedSnapshots(transaction);
      if (!getSyncState(transaction).isRestoring)
        deleteResultsOverBudget(transaction, isSessionKept);
    }, FULL_DISK_POLICY.FREE_SPACE),
});
