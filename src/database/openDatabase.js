import { RECORD_TYPE } from '../domain/records';
import { createAccountStorage } from './accountStorage';
import { DocumentStore } from './DocumentStore';
import { createDownloadOperations } from './downloads';
import { Journal } from './Journal';
import { FORMAT_VERSION, migrateStore } from './migrations';
import { createOutbox } from './outbox';
import { createReminderOperations } from './reminders';
import { createRemoteChangeOperations } from './remoteChanges';
import { createResultOperations, enqueueAllResults } from './results';
import { createSessionOperations } from './scanSessions';
import { createListOperations } from './stockLists';
import { TagNoteTable } from './TagNoteTable';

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

/**
 * Loads the records of one account. Unless it migrates, it writes nothing and reads no items or
 * results. Only one open copy of an account's database may write.
 */
export const openDatabase = async ({ storage, accountId }) => {
  const store = new DocumentStore(createAccountStorage({ storage, accountId }));
  await store.load(FORMAT_VERSION);
  await migrateStore(store);
  const tagNotes = new TagNoteTable(store);
  const resultOperations = createResultOperations(store, tagNotes);

  return {
    ...createListOperations(store),
    ...createSessionOperations(store, tagNotes),
    ...resultOperations,
    ...createReminderOperations(store),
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
        store.runTransaction(transaction => enqueueAllResults(transaction, sessionId)),
    },
    downloads: createDownloadOperations(store),
    remoteChanges: createRemoteChangeOperations(store, tagNotes, resultOperations.readResults),

    /** In no particular order. */
    getRecords: recordType => store.getAll(recordType),
    getRecord: (recordType, id) => store.get(recordType, id),
    onChange: listener =>
      store.onCommit(changes => groupRecordChanges(changes).forEach(event => listener(event))),
    close: () => store.close(),
  };
};
