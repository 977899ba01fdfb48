import { releaseSnapshot, removeRecord } from './deletion';
import { COLLECTION } from './format';
import { hasOutboxEntry, OPERATION } from './outbox';
import { requireDocument } from './Transaction';

/*
 * A waiting local change takes precedence over the server's copy. That loses nothing, because the
 * server delivers the record again after it has processed the change.
 */

const INITIAL_SYNC_STATE = { id: 'state', cursor: 0, lastSyncedAt: null };

const putRemoteList = (transaction, remoteList) => {
  const { id } = remoteList;
  const isWaiting = operation => hasOutboxEntry(transaction, id, operation);
  if (isWaiting(OPERATION.DELETE)) return;

  const localList = transaction.get(COLLECTION.STOCK_LIST, id) ?? remoteList;
  const list = {
    ...(isWaiting(OPERATION.SAVE_LIST) ? localList : remoteList),
    name: (isWaiting(OPERATION.RENAME_LIST) ? localList : remoteList).name,
  };
  requireDocument(transaction, COLLECTION.ITEMS, list.snapshotId);
  transaction.put(COLLECTION.STOCK_LIST, list);
  releaseSnapshot(transaction, localList.snapshotId);
  if (list.sourceRef !== localList.sourceRef) transaction.delete(COLLECTION.FILE_REFERENCE, id);
};

const putRemoteSession = (transaction, session) => {
  const localSession = transaction.get(COLLECTION.SCAN_SESSION, session.id);
  const isNewer = !localSession || session.revision > localSession.revision;
  if (!isNewer || hasOutboxEntry(transaction, session.id)) return;

  transaction.put(COLLECTION.SCAN_SESSION, { ...session, isStartedOnDevice: false });
  transaction.delete(COLLECTION.RESULTS, session.id);
};

const putRemoteReminder = (transaction, reminder) => {
  const list = transaction.get(COLLECTION.STOCK_LIST, reminder.listId);
  if (list && !hasOutboxEntry(transaction, reminder.id)) {
    transaction.put(COLLECTION.REMINDER, reminder);
  }
};

export const createRemoteChangeRepository = (store, applyNotes) => {
  const getSyncState = () =>
    store.get(COLLECTION.SYNC, INITIAL_SYNC_STATE.id) ?? INITIAL_SYNC_STATE;

  return {
    getSyncState,
    applyNotes,

    /** Requires the items of the list to be downloaded. */
    applyList: list => store.commit(transaction => putRemoteList(transaction, list)),

    /** Stores what remains of a page after its lists and notes, together with its cursor. */
    completePage: ({ scanSessions, reminders, deletions, cursor }) =>
      store.commit(transaction => {
        scanSessions.forEach(session => putRemoteSession(transaction, session));
        reminders.forEach(reminder => putRemoteReminder(transaction, reminder));
        deletions.forEach(({ recordType, recordId }) =>
          removeRecord(transaction, recordType, recordId)
        );
        transaction.put(COLLECTION.SYNC, { ...getSyncState(), cursor });
      }),

    saveSyncTime: lastSyncedAt =>
      store.commit(transaction => {
        transaction.put(COLLECTION.SYNC, { ...getSyncState(), lastSyncedAt });
      }),
  };
};
