import { HttpStatusCode } from 'axios';

import { DAMAGED_CODE, NOT_FOUND_CODE, OPERATION, READ_FAILED_CODE } from '../database';
import { sendEntry, UPLOAD_INCOMPLETE_CODE } from './sendEntry';
import {
  CHECKPOINT_UNKNOWN_CODE,
  PROTOCOL_UNSUPPORTED_CODE,
  QUOTA_EXCEEDED_CODE,
  SLOW_LINK_CODE,
} from './syncStatus';

const { InternalServerError, RequestTimeout, TooManyRequests, Unauthorized } = HttpStatusCode;

/** The API has rejected the change, or its rows are damaged, so sending it again would not help. */
const isRefusal = ({ code, details: { status } = {} }) =>
  code === DAMAGED_CODE ||
  (status < InternalServerError &&
    !['server_error', PROTOCOL_UNSUPPORTED_CODE, CHECKPOINT_UNKNOWN_CODE].includes(code) &&
    ![Unauthorized, RequestTimeout, TooManyRequests].includes(status));

/** The failure may concern only this entry, so the others are still worth sending. */
const isEntryFailure = ({ code, details }) =>
  details?.status === InternalServerError ||
  [READ_FAILED_CODE, SLOW_LINK_CODE, UPLOAD_INCOMPLETE_CODE].includes(code);

/** A damaged page can leave a change of a record that neither this phone nor the server has. */
const isOrphan = (database, { operation, recordType, recordId }, { code }) =>
  operation !== OPERATION.DELETE &&
  [NOT_FOUND_CODE, 'upload_conflict', DAMAGED_CODE].includes(code) &&
  !database.getRecord(recordType, recordId);

const dependsOnEntry = ({ operation, recordId, payload }, earlierEntry) => {
  const isSameRecord = recordId === earlierEntry.recordId;
  if (earlierEntry.operation === OPERATION.SAVE_SESSION) return isSameRecord;
  if (earlierEntry.operation !== OPERATION.SAVE_LIST) {
    return isSameRecord && operation === earlierEntry.operation;
  }
  if (earlierEntry.payload.isNew)
    return isSameRecord || payload.reminder?.listId === earlierEntry.recordId;
  // Other phones end a note whose item is not in the list.
  return isSameRecord && operation === OPERATION.SAVE_NOTES;
};

/**
 * Sends the outbox in order. An entry that fails blocks only the entries that depend on it.
 *
 * @param {import('./SyncEngine').SyncContext} context
 * @param {Map<object, string>} refusalCodesByEntry New refusals are added. Refused entries are
 *   skipped, except those over the quota, which any phone or a subscription can free.
 * @returns {Promise<?Error>} The failure of an entry that needs a retry.
 */
export const pushChanges = async (context, refusalCodesByEntry) => {
  const { database } = context;
  const { outbox } = database;
  const isOverQuota = entry => refusalCodesByEntry.get(entry) === QUOTA_EXCEEDED_CODE;
  const unsentEntries = [];
  let entryError = null;
  let hasFreedQuota = false;

  for (const entry of outbox.listEntries()) {
    const isBlocked = unsentEntries.some(earlierEntry => dependsOnEntry(entry, earlierEntry));
    const isRefused = refusalCodesByEntry.has(entry) && !isOverQuota(entry);
    if (isBlocked || isRefused || !outbox.isEntryCurrent(entry)) {
      unsentEntries.push(entry);
      continue;
    }

    try {
      await sendEntry(context, entry);
      // A replaced entry may have been sent only in part. Its replacement starts another push.
      if (outbox.isEntryCurrent(entry)) await outbox.removeEntry(entry);
      else unsentEntries.push(entry);
      refusalCodesByEntry.delete(entry);
      hasFreedQuota ||= entry.operation === OPERATION.DELETE && unsentEntries.some(isOverQuota);
    } catch (error) {
      if (isOrphan(database, entry, error)) await outbox.removeEntry(entry);
      else if (isRefusal(error)) refusalCodesByEntry.set(entry, error.code);
      else if (isEntryFailure(error)) entryError = error;
      else throw error;
      unsentEntries.push(entry);
    }
  }
  return hasFreedQuota ? pushChanges(context, refusalCodesByEntry) : entryError;
};
