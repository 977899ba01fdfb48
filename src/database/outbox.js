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
 * @typedef {object} OutboxEntry One immutable change that the server has not confirmed.
 * @property {string} id Lets the server recognize a retry.
 * @property {number} sequenceNumber Entries are sent in this order.
 * @property {string} operation An `OPERATION` value.
 * @property {string} recordType
 * @property {string} recordId For notes, the ID of their list.
 * @property {object} payload
 * @property {string[]} chunkIds The rows to upload.
 */

/** @returns {OutboxEntry[]} The entries of a store or a transaction, in sending order. */
export const listOutboxEntries = source =>
  source
    .getAll(COLLECTION.OUTBOX)
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber);

export const listRecordEntries = (source, recordId, operation) =>
  source
    .getAll(COLLECTION.OUTBOX)
    .filter(entry => entry.recordId === recordId && (!operation || entry.operation === operation));

export const hasOutboxEntry = (source, recordId, operation) =>
  listRecordEntries(source, recordId, operation).length > 0;

export const enqueueChange = (transaction, change) => {
  const sequenceNumber = (listOutboxEntries(transaction).at(-1)?.sequenceNumber ?? 0) + 1;
  transaction.put(COLLECTION.OUTBOX, { id: createUuid(), sequenceNumber, chunkIds: [], ...change });
};

/**
 * Enqueues `change` instead of the record's waiting entry of the same operation. It takes that
 * entry's position, so a new list stays ahead of its reminders and notes.
 */
export const replaceChange = (transaction, change) => {
  const [entry] = listRecordEntries(transaction, change.recordId, change.operation);
  if (entry) transaction.delete(COLLECTION.OUTBOX, entry.id);
  enqueueChange(transaction, entry ? { ...change, sequenceNumber: entry.sequenceNumber } : change);
};
