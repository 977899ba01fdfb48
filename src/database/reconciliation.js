import { RECORD_TYPE } from '../domain/records';
import { restoreEvent } from './activityEvents';
import { enqueueDeletion } from './deletion';
import { COLLECTION } from './format';
import { hasOutboxEntry, listOutboxEntries, OPERATION } from './outbox';
import { restoreReminder } from './reminders';
import { restoreSession } from './results';
import { restoreList } from './stockLists';
import { updateSyncState } from './syncState';
import { FULL_DISK_POLICY } from './Transaction';

/**
 * `restoreRecord(transaction, record, remoteRecord)` enqueues what the server's copy lacks.
 * `remoteRecord` is `undefined` if the server has none.
 */
const RESTORERS = [
  { recordType: RECORD_TYPE.STOCK_LIST, pageField: 'stockLists', restoreRecord: restoreList },
  {
    recordType: RECORD_TYPE.SCAN_SESSION,
    pageField: 'scanSessions',
    restoreRecord: restoreSession,
  },
  { recordType: RECORD_TYPE.REMINDER, pageField: 'reminders', restoreRecord: restoreReminder },
  {
    recordType: RECORD_TYPE.ACTIVITY_EVENT,
    pageField: 'activityEvents',
    restoreRecord: restoreEvent,
  },
];

const restoreRecords = (transaction, pages, deletedIds) => {
  for (const { recordType, pageField, restoreRecord } of RESTORERS) {
    const remoteRecords = new Map(
      pages.flatMap(page => page[pageField]).map(record => [record.id, record])
    );
    for (const record of transaction.getAll(recordType)) {
      if (!deletedIds.has(record.id))
        restoreRecord(transaction, record, remoteRecords.get(record.id));
    }
  }
};

const restoreDeletions = (transaction, deletedIds) => {
  for (const { id, recordType } of transaction.getAll(COLLECTION.TOMBSTONE)) {
    if (deletedIds.has(id) || hasOutboxEntry(transaction, id, OPERATION.DELETE)) continue;
    enqueueDeletion(transaction, recordType, { id });
  }
};

/** A change that was already waiting can depend on a record that is now uploaded again. */
const sortOutboxByOperation = transaction => {
  const entries = listOutboxEntries(transaction);
  Object.values(OPERATION)
    .flatMap(operation => entries.filter(entry => entry.operation === operation))
    .forEach((entry, index) =>
      transaction.put(COLLECTION.OUTBOX, { ...entry, sequenceNumber: index + 1 })
    );
};

/**
 * Enqueues every record, revision, note and deletion that the server lacks, and makes the next pull
 * start from the beginning. It writes no chunk, so it also works on a full disk.
 *
 * @param {import('../api/schema').ChangePage[]} pages The server's whole change feed.
 */
export const reconcile = (store, tagNotes, pages) =>
  store.runBulkWrite(async writer => {
    const deletedIds = new Set(
      pages.flatMap(page => page.deletions).map(({ recordId }) => recordId)
    );
    const remoteNotes = pages.flatMap(page => page.tagNotes);
    const noteRestorers = [];
    for (const { id } of store.getAll(COLLECTION.TAG_NOTES)) {
      if (deletedIds.has(id)) continue;
      const remoteRows = remoteNotes.filter(({ listId }) => listId === id);
      noteRestorers.push(await tagNotes.prepareRestoration(id, remoteRows));
    }

    await writer.runTransaction(transaction => {
      restoreRecords(transaction, pages, deletedIds);
      noteRestorers.forEach(restoreNotes => restoreNotes(transaction));
      restoreDeletions(transaction, deletedIds);
      sortOutboxByOperation(transaction);
      updateSyncState(transaction, { cursor: 0, needsReconciliation: false });
    }, FULL_DISK_POLICY.DEFER);
  });
