import { RECORD_TYPE } from '../domain/records';
import { createAccountStorage, createDamageError } from './accountStorage';
import { createActivityOperations } from './activityEvents';
import { repairChunk } from './chunkRepair';
import { DocumentStore } from './DocumentStore';
import { createDownloadOperations } from './downloads';
import { COLLECTION } from './format';
import { Journal } from './Journal';
import { createListStateOperations } from './listStates';
import { createLayoutOperations } from './layoutCorrection';
import { createLossOperations } from './losses';
import { FORMAT_VERSION, migrateStore } from './migrations';
import { createNoteCleanup } from './noteCleanup';
import { createOperatorOperations } from './operator';
import { createOutbox } from './outbox';
import { listLostWork } from './pageRepair';
import { reconcile } from './reconciliation';
import { createReminderOperations } from './reminders';
import { createRemoteChangeOperations } from './remoteChanges';
import { createResultOperations, enqueueAllResults } from './results';
import { scanStoredResults } from './resultScan';
import { RowCache } from './RowCache';
import { RESULT_CODEC } from './rowCodecs';
import { createSessionOperations } from './scanSessions';
import { createListOperations } from './stockLists';
import { getSyncState } from './syncState';
import { TagNoteTable } from './TagNoteTable';
import { FULL_DISK_POLICY } from './Transaction';

const RECORD_TYPES = Object.values(RECORD_TYPE);

/** Returns one event per record type, in the order in which the transaction changed them. */
const groupRecordChanges = changes =>
  [...new Set(changes.map(({ collection }) => collection))]
    .filter(collection => RECORD_TYPES.includes(collection))
    .map(recordType => {
      const typeChanges = changes.filter(({ collection }) => collection === recordType);
      return {
        recordType,
        savedRecords: typeChanges.map(({ document }) => document).filter(Boolean),
        deletedIds: typeChanges.filter(({ document }) => !document).map(({ id }) => id),
      };
    });

const isSyncWork = ({ collection, document }) =>
  collection === COLLECTION.OUTBOX
    ? Boolean(document)
    : collection === COLLECTION.SYNC && document.needsReconciliation;

const reportSyncChange = (changes, listener) => {
  const hasNewWork = changes.some(isSyncWork);
  const isStatusChanged = changes.some(({ collection }) =>
    [COLLECTION.OUTBOX, COLLECTION.LOSS].includes(collection)
  );
  if (hasNewWork || isStatusChanged) listener(hasNewWork);
};

/**
 * Loads the records of one account. Unless it migrates, it writes nothing and reads no items or
 * results. Only one open copy of an account's database may write. With a damaged page it rejects,
 * with `details.lostWork`, until `repairDatabase` has run.
 */
export const openDatabase = async ({ storage, accountId }) => {
  const accountStorage = createAccountStorage({ storage, accountId });
  const store = new DocumentStore(accountStorage);
  const { isDamaged } = await store.load(FORMAT_VERSION);
  if (isDamaged) {
    const lostWork = await listLostWork(store, accountStorage);
    throw createDamageError(`A page of account ${accountId} is not JSON`, { lostWork });
  }
  await migrateStore(store);
  store.repairChunk = repairChunk;
  const tagNotes = new TagNoteTable(store);
  const resultCache = new RowCache(store, RESULT_CODEC);
  const resultOperations = createResultOperations(store, tagNotes, resultCache);
  const listOperations = createListOperations(store);
  const layoutOperations = createLayoutOperations(store, tagNotes, listOperations.readItems);

  return {
    ...listOperations,
    ...createSessionOperations(store, tagNotes, resultCache),
    ...resultOperations,
    ...createListStateOperations(store),
    ...createReminderOperations(store),
    ...createOperatorOperations(store),
    activity: createActivityOperations(store),
    scanResults: (...parameters) => scanStoredResults(store, ...parameters),
    correctLayout: layoutOperations.correctLayout,
    openJournal: (sessionId, options) => Journal.open(store, sessionId, options),
    readTagNotes: listId => tagNotes.readNotes(listId),
    saveTagNotes: (listId, entries, changedAt) =>
      store.runBulkWrite(async writer =>
        writer.runTransaction(await tagNotes.prepareSave(writer, listId, { entries, changedAt }))
      ),

    // Only the sync engine uses these three.
    outbox: {
      ...createOutbox(store),
      enqueueAllResults: sessionId =>
        store.runTransaction(
          transaction => enqueueAllResults(transaction, sessionId),
          FULL_DISK_POLICY.DEFER
        ),
    },
    downloads: createDownloadOperations(store),
    remoteChanges: {
      ...createRemoteChangeOperations(store),
      ...createLossOperations(store),
      hasNotes: () => store.getAll(COLLECTION.TAG_NOTES).length > 0,
      applyNotes: (listId, rows) => tagNotes.applyRemoteNotes(listId, rows),
      applyPendingLayouts: layoutOperations.applyPendingLayouts,
      cleanUpNotes: createNoteCleanup(store, tagNotes, resultOperations.readResults),
      reconcile: pages => reconcile(store, tagNotes, pages),
    },

    /** Converts this phone's time to server time. */
    getClockOffsetMs: () => getSyncState(store).clockOffsetMs,
    /** In no particular order. */
    getRecords: recordType => store.getAll(recordType),
    getRecord: (recordType, id) => store.get(recordType, id),
    onChange: listener =>
      store.onCommit(changes => groupRecordChanges(changes).forEach(event => listener(event))),
    /** Calls `listener(hasNewWork)` when the outbox, the losses or the need to reconcile change. */
    onSyncChange: listener => store.onCommit(changes => reportSyncChange(changes, listener)),
    close: () => store.close(),
  };
};
