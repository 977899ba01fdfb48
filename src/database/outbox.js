import { v4 as createUuid } from 'uuid';

import { COLLECTION } from './format';
import { FULL_DISK_POLICY } from './Transaction';

/** An operation depends only on those before it. */
export const OPERATION = {
  SAVE_LIST: 'saveList',
  RENAME_LIST: 'renameList',
  SAVE_NOTES: 'saveNotes',
  SAVE_SESSION: 'saveSession',
  UPDATE_RESULTS: 'updateResults',
  SAVE_REMINDER: 'saveReminder',
  APPEND_ACTIVITY: 'appendActivity',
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

const sortEntries = entries =>
  entries.sort((first, second) => first.sequenceNumber - second.sequenceNumber);

/** @returns {OutboxEntry[]} The entries of a store or a transaction, in sending order. */
export const listOutboxEntries = source => sortEntries(source.getAll(COLLECTION.OUTBOX));

/** In sending order. */
export const listRecordEntries = (source, recordId, operation) =>
  sortEntries(
    source
      .getAll(COLLECTION.OUTBOX)
      .filter(entry => entry.recordId === recordId && (!operation || entry.operation === operation))
  );

export const hasOutboxEntry = (source, recordId, operation) =>
  listRecordEntries(source, recordId, operation).length > 0;

export const getNextSequenceNumber = source =>
  (listOutboxEntries(source).at(-1)?.sequenceNumber ?? 0) + 1;

export const enqueueChange = (transaction, change) => {
  const sequenceNumber = getNextSequenceNumber(transaction);
  const entry = { id: createUuid(), version: 1, sequenceNumber, chunkIds: [], ...change };
  transaction.put(COLLECTION.OUTBOX, entry);
};

export const removeRecordEntries = (transaction, recordId, operation) =>
  listRecordEntries(transaction, recordId, operation).forEach(entry =>
    transaction.delete(COLLECTION.OUTBOX, entry.id)
  );

/** Returns the name by which users know a record: that of its list. */
export const getListName = (source, record) =>
  source.get(COLLECTION.STOCK_LIST, record.listId)?.name ?? record.listName ?? record.name;

/** Returns `null` for the deletion of a record that this device no longer knows. */
export const getEntryListName = (source, { payload, recordType, recordId }) => {
  const record = source.get(recordType, recordId) ?? payload[recordType] ?? payload;
  return getListName(source, record) ?? null;
};

export const createOutbox = store => {
  // The user can replace or delete a change while it is being sent.
  const isEntryCurrent = entry => store.get(COLLECTION.OUTBOX, entry.id) === entry;

  return {
    isEntryCurrent,
    listEntries: () => listOutboxEntries(store),
    getListName: entry => getEntryListName(store, entry),
    readChunk: chunkId => store.readChunk(chunkId),
    removeEntry: entry =>
      store.runTransaction(transaction => {
        if (isEntryCurrent(entry)) transaction.delete(COLLECTION.OUTBOX, entry.id);
      }, FULL_DISK_POLICY.DEFER),
  };
};
