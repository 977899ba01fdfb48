import { putRemoteEvent } from './activityEvents';
import { putTombstone, releaseSnapshot, removeRecord } from './deletion';
import { getEditTime } from './edits';
import { COLLECTION } from './format';
import { hasOutboxEntry, OPERATION } from './outbox';
import { getPendingList } from './stockLists';
import { getSyncState, updateSyncState } from './syncState';
import { FULL_DISK_POLICY, requireDocument } from './Transaction';

/*
 * A pending local change takes precedence over the server's copy. That loses nothing, because the
 * server delivers the record again after it has processed the change.
 */

const putRemoteList = (transaction, remoteList) => {
  const { id } = remoteList;
  if (hasOutboxEntry(transaction, id, OPERATION.DELETE)) return;

  const localList = transaction.get(COLLECTION.STOCK_LIST, id) ?? remoteList;
  const refreshedList = getPendingList(transaction, id) ?? remoteList;
  const namedList = hasOutboxEntry(transaction, id, OPERATION.RENAME_LIST) ? localList : remoteList;
  const editTimes = { ...refreshedList.editTimes, name: getEditTime(namedList, 'name') };
  const list = { ...refreshedList, name: namedList.name, editTimes };
  requireDocument(transaction, COLLECTION.ITEMS, list.snapshotId);
  transaction.put(COLLECTION.STOCK_LIST, list);
  releaseSnapshot(transaction, localList.snapshotId);
  if (list.sourceRef !== localList.sourceRef) transaction.delete(COLLECTION.FILE_REFERENCE, id);
};

/** The server's revision is the earlier one only if it has lost a later one for good. */
const putRemoteSession = (transaction, session) => {
  const { id, revision, deviceClock } = session;
  if (transaction.get(COLLECTION.LOSS, id)?.revision <= revision)
    transaction.delete(COLLECTION.LOSS, id);

  const localSession = transaction.get(COLLECTION.SCAN_SESSION, id);
  if (revision === localSession?.revision) {
    transaction.put(COLLECTION.SCAN_SESSION, { ...localSession, deviceClock });
  } else if (!hasOutboxEntry(transaction, id)) {
    transaction.put(COLLECTION.SCAN_SESSION, { ...session, isStartedOnDevice: false });
    transaction.delete(COLLECTION.RESULTS, id);
  }
};

const putRemoteReminder = (transaction, reminder) => {
  const list = transaction.get(COLLECTION.STOCK_LIST, reminder.listId);
  if (list && !hasOutboxEntry(transaction, reminder.id)) {
    transaction.put(COLLECTION.REMINDER, reminder);
  }
};

export const createRemoteChangeOperations = store => {
  const runTransaction = build => store.runTransaction(build, FULL_DISK_POLICY.DEFER);

  return {
    getSyncState: () => getSyncState(store),
    saveSyncState: patch => runTransaction(transaction => updateSyncState(transaction, patch)),

    /** Requires the items of the list to be downloaded. */
    applyList: list => runTransaction(transaction => putRemoteList(transaction, list)),

    /** Stores what remains of a page after its lists and notes, together with its cursor. */
    completePage: ({ scanSessions, reminders, activityEvents, deletions, cursor }) =>
      runTransaction(transaction => {
        scanSessions.forEach(session => putRemoteSession(transaction, session));
        reminders.forEach(reminder => putRemoteReminder(transaction, reminder));
        activityEvents.forEach(event => putRemoteEvent(transaction, event));
        for (const { recordType, recordId } of deletions) {
          removeRecord(transaction, recordType, recordId);
          putTombstone(transaction, recordType, recordId);
        }
        updateSyncState(transaction, { cursor });
      }),
  };
};
