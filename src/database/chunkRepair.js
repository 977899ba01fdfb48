import { COLLECTION } from './format';
import { LOSS_KIND } from './losses';
import { getEntryListName, OPERATION } from './outbox';
import { enqueueAllResults } from './results';
import { updateSyncState } from './syncState';

/** Makes the next read or sync download the items of a snapshot again. */
export const resetItems = (transaction, snapshotId) =>
  transaction.put(COLLECTION.ITEMS, {
    id: snapshotId,
    chunkIds: [],
    rowCount: 0,
    isIncomplete: true,
  });

/**
 * Takes a damaged chunk out of use, so that its rows come from another copy. The only copy of a
 * list's items or a session's results stays, until the user refreshes or deletes that record.
 */
export const repairChunk = (transaction, chunkId) => {
  const listReferrers = collection =>
    transaction.getAll(collection).filter(({ chunkIds }) => chunkIds.includes(chunkId));
  const removeChunk = (collection, document) =>
    transaction.put(collection, {
      ...document,
      chunkIds: document.chunkIds.filter(id => id !== chunkId),
    });

  for (const journal of listReferrers(COLLECTION.JOURNAL)) removeChunk(COLLECTION.JOURNAL, journal);

  for (const noteTable of listReferrers(COLLECTION.TAG_NOTES)) {
    removeChunk(COLLECTION.TAG_NOTES, noteTable);
    updateSyncState(transaction, { needsReconciliation: true });
  }

  // An event keeps its totals. Reconciliation fetches its items, if the server has them.
  for (const event of listReferrers(COLLECTION.ACTIVITY_EVENT)) {
    removeChunk(COLLECTION.ACTIVITY_EVENT, event);
    listReferrers(COLLECTION.OUTBOX).forEach(entry => removeChunk(COLLECTION.OUTBOX, entry));
    updateSyncState(transaction, { needsReconciliation: true });
  }

  const areResultsDamaged = listReferrers(COLLECTION.RESULTS).length > 0;
  for (const entry of listReferrers(COLLECTION.OUTBOX)) {
    if (entry.operation === OPERATION.SAVE_NOTES) {
      // Reconciliation uploads the list's own copy of these notes, unless that is damaged too.
      const listName = getEntryListName(transaction, entry);
      transaction.put(COLLECTION.LOSS, { id: entry.recordId, kind: LOSS_KIND.NOTES, listName });
      transaction.delete(COLLECTION.OUTBOX, entry.id);
      updateSyncState(transaction, { needsReconciliation: true });
    } else if (entry.recordType === COLLECTION.SCAN_SESSION && !areResultsDamaged) {
      enqueueAllResults(transaction, entry.recordId);
    }
  }

  if (listReferrers(COLLECTION.OUTBOX).length > 0) return;
  for (const { id } of listReferrers(COLLECTION.RESULTS))
    transaction.delete(COLLECTION.RESULTS, id);
  // The server keeps only the current snapshot of a list.
  const currentSnapshotIds = transaction.getAll(COLLECTION.STOCK_LIST).map(list => list.snapshotId);
  for (const { id } of listReferrers(COLLECTION.ITEMS)) {
    if (currentSnapshotIds.includes(id)) resetItems(transaction, id);
  }
};
