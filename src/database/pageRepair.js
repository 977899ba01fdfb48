import { createAccountStorage, parseValue } from './accountStorage';
import { resetItems } from './chunkRepair';
import { listUsedSnapshotIds, removeRecord } from './deletion';
import { DocumentStore } from './DocumentStore';
import { COLLECTION, UNSYNCED_WORK_KEY } from './format';
import { FORMAT_VERSION } from './migrations';
import { OPERATION } from './outbox';
import { restoreReminder } from './reminders';
import { hasAllResults } from './results';
import { getSyncState } from './syncState';
import { OPEN_SESSION_OPERATION } from './unsyncedWork';

/** Tells whether the documents remain from which reconciliation uploads `work` again. */
const canRebuildWork = (store, { operation, recordType, recordId }) => {
  const record = store.get(recordType, recordId);
  switch (operation) {
    case OPEN_SESSION_OPERATION:
      return Boolean(record && store.get(COLLECTION.JOURNAL, recordId));
    case OPERATION.SAVE_LIST:
      return Boolean(store.get(COLLECTION.ITEMS, record?.snapshotId));
    case OPERATION.SAVE_NOTES:
      return Boolean(store.get(COLLECTION.TAG_NOTES, recordId));
    case OPERATION.SAVE_SESSION:
    case OPERATION.UPDATE_RESULTS:
      return hasAllResults(store, recordId);
    case OPERATION.DELETE:
      return Boolean(store.get(COLLECTION.TOMBSTONE, recordId));
    default:
      return Boolean(record);
  }
};

/**
 * Resolves to the unsynced work that a store with damaged pages has lost, or to `null` if that is
 * unknown.
 *
 * @returns {Promise<?import('./unsyncedWork').UnsyncedWork[]>}
 */
export const listLostWork = async (store, accountStorage) => {
  const [text] = await accountStorage.readTexts([UNSYNCED_WORK_KEY]);
  const isLost = work => !store.get(COLLECTION.OUTBOX, work.id) && !canRebuildWork(store, work);
  return parseValue(text)?.filter(isLost) ?? null;
};

/** Removes or completes each document whose counterpart was on a damaged page. */
const restoreConsistency = (transaction, lostWork) => {
  for (const { operation, recordType, recordId } of lostWork) {
    if (operation === OPEN_SESSION_OPERATION) removeRecord(transaction, recordType, recordId);
  }
  for (const collection of [COLLECTION.RESULTS, COLLECTION.JOURNAL]) {
    for (const { id } of transaction.getAll(collection)) {
      if (!transaction.get(COLLECTION.SCAN_SESSION, id)) transaction.delete(collection, id);
    }
  }
  for (const snapshotId of listUsedSnapshotIds(transaction)) {
    if (!transaction.get(COLLECTION.ITEMS, snapshotId)) resetItems(transaction, snapshotId);
  }
  // Screens show a reminder with its list, and a pull brings both back.
  for (const reminder of transaction.getAll(COLLECTION.REMINDER)) {
    if (transaction.get(COLLECTION.STOCK_LIST, reminder.listId)) continue;
    if (reminder.editTimes) restoreReminder(transaction, reminder);
    transaction.delete(COLLECTION.REMINDER, reminder.id);
  }
};

/** Rewrites damaged pages with their readable documents. The next sync fetches the others. */
export const repairDatabase = async ({ storage, accountId }) => {
  const accountStorage = createAccountStorage({ storage, accountId });
  const store = new DocumentStore(accountStorage);
  const { isDamaged } = await store.load(FORMAT_VERSION);
  if (!isDamaged) return;

  const lostWork = (await listLostWork(store, accountStorage)) ?? [];
  await store.runTransaction(transaction => {
    restoreConsistency(transaction, lostWork);
    transaction.put(COLLECTION.SYNC, { ...getSyncState(transaction), needsReconciliation: true });
  });
};
