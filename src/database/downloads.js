import { SESSION_STATUS } from '../domain/records';
import { listUsedSnapshotIds } from './deletion';
import { COLLECTION } from './format';
import { hasOutboxEntry, OPERATION } from './outbox';
import { countResults } from './scanSessions';
import { requireDocument } from './Transaction';

export const RESULT_ROW_BUDGET = 500000;

/**
 * @typedef {object} DownloadState A download resumes at `offset` and ends at `rowCount`.
 * @property {number} offset
 * @property {number} rowCount
 */

const getStoredRowCount = (source, collection, id) => source.get(collection, id)?.rowCount ?? 0;

const appendRows = (transaction, collection, id, offset, encodedRows) => {
  const { chunkIds = [], rowCount = 0 } = transaction.get(collection, id) ?? {};
  if (offset !== rowCount) return;
  transaction.put(collection, {
    id,
    chunkIds: [...chunkIds, transaction.addChunk(JSON.stringify(encodedRows))],
    rowCount: rowCount + encodedRows.length,
  });
};

const listFinishedSessions = source =>
  source
    .getAll(COLLECTION.SCAN_SESSION)
    .filter(({ status }) => status === SESSION_STATUS.FINISHED)
    .sort((first, second) => second.finishedAt - first.finishedAt);

const deleteUnusedSnapshots = transaction => {
  const usedIds = listUsedSnapshotIds(transaction);
  for (const { id } of transaction.getAll(COLLECTION.ITEMS)) {
    if (!usedIds.includes(id)) transaction.delete(COLLECTION.ITEMS, id);
  }
};

const deleteResultsOverBudget = (transaction, isSessionKept) => {
  let rowCount = 0;
  for (const session of listFinishedSessions(transaction)) {
    rowCount += getStoredRowCount(transaction, COLLECTION.RESULTS, session.id);
    const isOverBudget =
      rowCount > RESULT_ROW_BUDGET && transaction.get(COLLECTION.RESULTS, session.id);
    if (isOverBudget && !isSessionKept(session) && !hasOutboxEntry(transaction, session.id)) {
      transaction.delete(COLLECTION.RESULTS, session.id);
    }
  }
};

/** Stores downloaded rows chunk by chunk, so that a download resumes even after a restart. */
export const createDownloadRepository = store => ({
  /** Most recently finished first. */
  listFinishedSessions: () => listFinishedSessions(store),

  /** @returns {DownloadState} Empty while a waiting local change replaces the server's items. */
  getItemDownload: ({ id, snapshotId, rowCount }) =>
    hasOutboxEntry(store, id, OPERATION.SAVE_LIST) || hasOutboxEntry(store, id, OPERATION.DELETE)
      ? { offset: 0, rowCount: 0 }
      : { offset: getStoredRowCount(store, COLLECTION.ITEMS, snapshotId), rowCount },

  /** @returns {DownloadState & { revision: number }} */
  getResultDownload: sessionId => {
    const session = requireDocument(store, COLLECTION.SCAN_SESSION, sessionId);
    const offset = getStoredRowCount(store, COLLECTION.RESULTS, sessionId);
    return { offset, rowCount: countResults(session), revision: session.revision };
  },

  appendItems: (snapshotId, { offset }, encodedRows) =>
    store.commit(transaction =>
      appendRows(transaction, COLLECTION.ITEMS, snapshotId, offset, encodedRows)
    ),

  appendResults: (sessionId, { offset, revision }, encodedRows) =>
    store.commit(transaction => {
      if (transaction.get(COLLECTION.SCAN_SESSION, sessionId)?.revision !== revision) return;
      appendRows(transaction, COLLECTION.RESULTS, sessionId, offset, encodedRows);
    }),

  /**
   * Deletes abandoned item downloads, and the oldest synced results beyond `RESULT_ROW_BUDGET`
   * unless `isSessionKept(session)`. Call it only when no item download is unfinished.
   */
  reclaimStorage: isSessionKept =>
    store.commit(transaction => {
      deleteUnusedSnapshots(transaction);
      deleteResultsOverBudget(transaction, isSessionKept);
    }),
});
