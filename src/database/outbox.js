import { v4 as createUuid } from 'uuid';

import { COLLECTION } from './format';

export const OPERATION = {
  SAVE_LIST: 'saveList',
  RENAME_LIST: 'renameList',
  SAVE_NOTES: 'saveNotes',
  SAVE_SESSION: 'saveSession',
  UPDATE_RESULTS: 'updateResults',
  SAVE_REMINDER: 'saveReminder',
  DELETE: 'delete',
};

/**
 * @typedef {object} OutboxEntry One change that the server has not confirmed.
 * @property {string} id With `version`, lets the server recognize a retry or a delayed request.
 * @property {number} version
 * @property {number} sequenceNumber Entries are sent in this order.
 * @property {string} operation An `OPERATION` value.
 * @property {string} recordType
 * @property {string} recordId For notes, the ID of their list.
 * @property {object} payload
 * @property {string[]} chunkIds The rows to upload.
 */

/** @returns {OutboxEntry[]} The entries of a store or a transaction, in sending order. */
const listOutboxEntries = source =>
  source
    .getAll(COLLECTION.OUTBOX)
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber);

export const listRecordEntries = (source, recordId, operation) =>
  source
    .getAll(COLLECTION.OUTBOX)
    .filter(entry => entry.recordId === recordId && (!operation || entry.operation === operation));

export const hasOutboxEntry = (source, recordId, operation) =>
  listRecordEntries(source, recordId, operation).length > 0;

export const getNextSequenceNumber = source =>
  (listOutboxEntries(source).at(-1)?.sequenceNumber ?? 0) + 1;

export const enqueueChange = (transaction, change) => {
  const sequenceNumber = getNextSequenceNumber(transaction);
  const entry = { id: createUuid(), version: 1, sequenceNumber, chunkIds: [], ...change };
  transaction.put(COLLECTION.OUTBOX, entry);
};

/**
 * Makes `change` the next version of the record's pending entry of the same operation. The entry
 * keeps its position, so a new list stays ahead of its reminders and notes.
 */
export const replaceChange = (transaction, change) => {
  const [entry] = listRecordEntries(transaction, change.recordId, change.operation);
  enqueueChange(transaction, entry ? { ...entry, ...change, version: entry.version + 1 } : change);
};

export const removeRecordEntries = (transaction, recordId, operation) =>
  listRecordEntries(transaction, recordId, operation).forEach(entry =>
    transaction.delete(COLLECTION.OUTBOX, entry.id)
  );

/** Returns the name by which users know a record: that of its list. */
export const getListName = (source, record) =>
  source.get(COLLECTION.STOCK_LIST, record.listId)?.name ?? record.listName ?? record.name;

export const createOutbox = store => {
  // The user can replace or delete a change while it is being sent.
  const isEntryCurrent = entry => store.get(COLLECTION.OUTBOX, entry.id) === entry;

  return {
    isEntryCurrent,
    listEntries: () => listOutboxEntries(store),
    getListName: ({ payload, recordType, recordId }) =>
      payload.listName ?? getListName(store, store.get(recordType, recordId)),
    readChunk: chunkId => store.readChunk(chunkId),
    removeEntry: entry =>
      store.runTransaction(transaction => {
        if (isEntryCurrent(entry)) transaction.delete(COLLECTION.OUTBOX, entry.id);
      }),

    /** Calls `listener` with whether an entry was added or replaced, rather than only removed. */
    onChange: listener =>
      store.onCommit(changes => {
        const outboxChanges = changes.filter(({ collection }) => collection === COLLECTION.OUTBOX);
        if (outboxChanges.length > 0) listener(outboxChanges.some(({ document }) => document));
      }),
  };
};
