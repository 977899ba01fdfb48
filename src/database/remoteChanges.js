import { releaseSnapshot, removeRecord } from './deletion';
import { COLLECTION } from './format';
import { hasOutboxEntry, OPERATION } from './outbox';
import { getSyncState, updateSyncState } from './syncState';
import { requireDocument } from './Transaction';

/*
 * A pending local change takes precedence over the server's copy. That loses nothing, because the
 * server delivers the record again after it has processed the change.
 */

const putRemoteList = (transaction, remoteList) => {
  const { id } = remoteList;
  const isPending = operation => hasOutboxEntry(transaction, id, operation);
  if (isPending(OPERATION.DELETE)) return;

  const localList = transaction.get(COLLECTION.STOCK_LIST, id) ?? remoteList;
  const list = {
    ...(isPending(OPERATION.SAVE_LIST) ? localList : remoteList),
    name: (isPending(OPERATION.RENAME_LIST) ? localList : remoteList).name,
  };
  requireDocument(transaction, COLLECTION.ITEMS, list.snapshotId);
  transaction.put(COLLECTION.STOCK_LIST, list);
  releaseSnapshot(transaction, localList.snapshotId);
  if (list.sourceRef !== localList.sourceRef) transaction.delete(COLLECTION.FILE_REFERENCE, id);
};

const putRemoteSession = (transaction, session) => {
  const localSession = transaction.get(COLLECTION.SCAN_SESSION, session.id);
  if (session.revision === localSession?.revision) {
    transaction.put(COLLECTION.SCAN_SESSION, { ...localSession, deviceClock: session.deviceClock });
    return;
  }
  if (session.revision < localSession?.revision || hasOutboxEntry(transaction, session.id)) return;

  transaction.put(COLLECTION.SCAN_SESSION, { ...session, isStartedOnDevice: false });
  transaction.delete(COLLECTION.RESULTS, session.id);
};

const putRemoteReminder = (transaction, reminder) => {
  const list = transaction.get(COLLECTION.STOCK_LIST, reminder.listId);
  if (list && !hasOutboxEntry(transaction, reminder.id)) {
    transaction.put(COLLECTION.REMINDER, reminder);
  }
};

export const createRemoteChangeOperations = (store, tagNotes, readResults) => ({
  getSyncState: () => getSyncState(store),
  applyNotes: (listId, changes) => tagNotes.applyRemoteNotes(listId, changes),
  expireNotes: () => tagNotes.expireRemoteNotes(readResults),

  /** Requires the items of the list to be downloaded. */
  applyList: list => store.runTransaction(transaction => putRemoteList(transaction, list)),

  /** Stores what remains of a page after its lists and notes, together with its cursor. */
  completePage: ({ scanSessions, reminders, deletions, cursor, clockOffsetMs }) =>
    store.runTransaction(transaction => {
      scanSessions.forEach(session => putRemoteSession(transaction, session));
      reminders.forEach(reminder => putRemoteReminder(transaction, reminder));
      deletions.forEach(({ recordType, recordId }) =>
        removeRecord(transaction, recordType, recordId)
      );
      updateSyncState(transaction, { cursor, clockOffsetMs });
    }),

  saveSyncTime: lastSyncedAt =>
    store.runTransaction(transaction => updateSyncState(transaction, { lastSyncedAt })),
});
