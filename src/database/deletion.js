import { RECORD_TYPE } from '../domain/records';
import { isFinished } from '../domain/sessions';
import { appendEvents } from './activityEvents';
import { COLLECTION } from './format';
import {
  enqueueChange,
  getListName,
  hasOutboxEntry,
  OPERATION,
  removeRecordEntries,
} from './outbox';
import { FULL_DISK_POLICY } from './Transaction';

/** The collections in which a document has the ID of the record that it belongs to. */
const OWNED_COLLECTIONS = [
  COLLECTION.TAG_NOTES,
  COLLECTION.LIST_STATE,
  COLLECTION.FILE_REFERENCE,
  COLLECTION.JOURNAL,
  COLLECTION.RESULTS,
  COLLECTION.LOSS,
];

export const listUsedSnapshotIds = transaction =>
  [
    ...transaction.getAll(COLLECTION.STOCK_LIST),
    ...transaction.getAll(COLLECTION.SCAN_SESSION).filter(session => !isFinished(session)),
  ].map(record => record.snapshotId);

/** Deletes the items of `snapshotId` unless a list or an open session uses them. */
export const releaseSnapshot = (transaction, snapshotId) => {
  if (!listUsedSnapshotIds(transaction).includes(snapshotId)) {
    transaction.delete(COLLECTION.ITEMS, snapshotId);
  }
};

/** A tombstone lets this device repeat a deletion that the server has lost. */
export const putTombstone = (transaction, recordType, id) =>
  transaction.put(COLLECTION.TOMBSTONE, { id, recordType });

export const enqueueDeletion = (transaction, recordType, record) => {
  putTombstone(transaction, recordType, record.id);
  enqueueChange(transaction, {
    operation: OPERATION.DELETE,
    recordType,
    recordId: record.id,
    payload: { listName: getListName(transaction, record) },
  });
};

/** Deletes a record from this device, with its dependent data and its pending changes. */
export const removeRecord = (transaction, recordType, id) => {
  const record = transaction.get(recordType, id);
  const reminders = record ? transaction.getAll(COLLECTION.REMINDER) : [];
  for (const reminder of reminders.filter(({ listId }) => listId === id)) {
    // With an edit pending, the server may still have the reminder under another list.
    const hasPendingEdit = hasOutboxEntry(transaction, reminder.id);
    removeRecord(transaction, RECORD_TYPE.REMINDER, reminder.id);
    if (hasPendingEdit) enqueueDeletion(transaction, RECORD_TYPE.REMINDER, reminder);
  }

  [recordType, ...OWNED_COLLECTIONS].forEach(collection => transaction.delete(collection, id));
  removeRecordEntries(transaction, id);
  if (record?.snapshotId) releaseSnapshot(transaction, record.snapshotId);
};

/** Deletes a record from this device and enqueues its deletion from the account. */
export const deleteRecord = (store, recordType, id, { activityDrafts } = {}) =>
  store.runTransaction(transaction => {
    const record = transaction.get(recordType, id);
    if (!record) return;
    // The events go first, so that the server never has the deletion without them.
    appendEvents(transaction, record, activityDrafts);
    removeRecord(transaction, recordType, id);
    if (recordType === RECORD_TYPE.SCAN_SESSION && !isFinished(record)) return;
    enqueueDeletion(transaction, recordType, record);
  }, FULL_DISK_POLICY.FREE_SPACE);
