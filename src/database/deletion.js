import { RECORD_TYPE, SESSION_STATUS } from '../domain/records';
import { COLLECTION } from './format';
import { enqueueChange, listRecordEntries, OPERATION } from './outbox';

const isOpenSession = session => session.status !== SESSION_STATUS.FINISHED;

/** The collections in which a document has the ID of the record that it belongs to. */
const OWNED_COLLECTIONS = [
  COLLECTION.TAG_NOTES,
  COLLECTION.FILE_REFERENCE,
  COLLECTION.JOURNAL,
  COLLECTION.RESULTS,
];

/** Deletes the items of `snapshotId` unless a list or an open session uses them. */
export const releaseSnapshot = (transaction, snapshotId) => {
  const records = [
    ...transaction.getAll(COLLECTION.STOCK_LIST),
    ...transaction.getAll(COLLECTION.SCAN_SESSION).filter(isOpenSession),
  ];
  if (!records.some(record => record.snapshotId === snapshotId)) {
    transaction.delete(COLLECTION.ITEMS, snapshotId);
  }
};

/** Deletes a record from this device, with its dependent data and its waiting changes. */
export const removeRecord = (transaction, recordType, id) => {
  const snapshotId = transaction.get(recordType, id)?.snapshotId;
  transaction
    .getAll(COLLECTION.REMINDER)
    .filter(reminder => reminder.listId === id)
    .forEach(reminder => removeRecord(transaction, RECORD_TYPE.REMINDER, reminder.id));
  [recordType, ...OWNED_COLLECTIONS].forEach(collection => transaction.delete(collection, id));
  listRecordEntries(transaction, id).forEach(entry =>
    transaction.delete(COLLECTION.OUTBOX, entry.id)
  );
  if (snapshotId) releaseSnapshot(transaction, snapshotId);
};

/** Deletes a record from this device and enqueues its deletion from the account. */
export const deleteRecord = (store, recordType, id) =>
  store.commit(transaction => {
    const record = transaction.get(recordType, id);
    if (!record) return;
    removeRecord(transaction, recordType, id);
    if (recordType === RECORD_TYPE.SCAN_SESSION && isOpenSession(record)) return;
    enqueueChange(transaction, {
      operation: OPERATION.DELETE,
      recordType,
      recordId: id,
      payload: { listId: record.listId, listName: record.name ?? record.listName },
    });
  });
