import { RECORD_TYPE } from '../domain/records';
import { createAccountStorage } from './accountStorage';
import { DocumentStore } from './DocumentStore';
import { createDownloadRepository } from './downloads';
import { COLLECTION } from './format';
import { openJournal } from './journal';
import { createOutbox } from './outbox';
import { createReminderRepository } from './reminders';
import { createRemoteChangeRepository } from './remoteChanges';
import { createScanSessionRepository } from './scanSessions';
import { createStockListRepository } from './stockLists';
import { createTagNoteRepository } from './tagNotes';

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
 * Loads the records of one account. Opening writes nothing and reads no items or results. Only one
 * open copy of an account's database may write.
 */
export const openDatabase = async ({ storage, accountId }) => {
  const store = new DocumentStore(createAccountStorage({ storage, accountId }));
  await store.load();
  const tagNotes = createTagNoteRepository(store);

  return {
    ...createStockListRepository(store),
    ...createScanSessionRepository(store, tagNotes.prepareNoteExpiry),
    ...createReminderRepository(store),
    openJournal: (sessionId, task) => openJournal(store, sessionId, task),
    readTagNotes: tagNotes.readTagNotes,
    saveTagNotes: tagNotes.saveTagNotes,

    // Only the sync engine uses these three.
    outbox: createOutbox(store),
    downloads: createDownloadRepository(store),
    remoteChanges: createRemoteChangeRepository(store, tagNotes.applyRemoteNotes),

    /** In no particular order. */
    getRecords: recordType => store.getAll(recordType),
    getRecord: (recordType, id) => store.get(recordType, id),
    onChange: listener =>
      store.onCommit(changes => groupRecordChanges(changes).forEach(event => listener(event))),
    onTagNotesChange: listener =>
      store.onCommit(changes =>
        changes
          .filter(({ collection }) => collection === COLLECTION.TAG_NOTES)
          .forEach(({ id }) => listener(id))
      ),
    close: () => store.close(),
  };
};
