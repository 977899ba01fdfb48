import { HttpStatusCode } from 'axios';

import { OPERATION, READ_FAILED_CODE } from '../database';
import { sendEntry, UPLOAD_INCOMPLETE_CODE } from './sendEntry';
import { PROTOCOL_UNSUPPORTED_CODE, SLOW_LINK_CODE } from './syncStatus';

const { InternalServerError, RequestTimeout, TooManyRequests, Unauthorized } = HttpStatusCode;

/** The API itself has rejected the change, so sending it again would not help. */
const isRefusal = ({ code, details: { status } = {} }) =>
  status < InternalServerError &&
  !['server_error', PROTOCOL_UNSUPPORTED_CODE].includes(code) &&
  ![Unauthorized, RequestTimeout, TooManyRequests].includes(status);

/** The failure may concern only this entry, so the others are still worth sending. */
const isEntryFailure = ({ code, details }) =>
  details?.status === InternalServerError ||
  [READ_FAILED_CODE, SLOW_LINK_CODE, UPLOAD_INCOMPLETE_CODE].includes(code);

const isCreation = ({ operation, payload }) =>
  operation === OPERATION.SAVE_SESSION ||
  (operation === OPERATION.SAVE_LIST && payload.baseSnapshotId === null);

const dependsOnEntry = (entry, earlierEntry) => {
  const isSameRecord = entry.recordId === earlierEntry.recordId;
  return isCreation(earlierEntry)
    ? isSameRecord || entry.payload.reminder?.listId === earlierEntry.recordId
    : isSameRecord && entry.operation === earlierEntry.operation;
};

/**
 * Sends the outbox in order. An entry that fails blocks only the entries that depend on it.
 *
 * @param {import('./SyncEngine').SyncContext} context
 * @param {Set<object>} refusedEntries Are skipped. New refusals are added.
 * @returns {Promise<?Error>} The failure of an entry that needs a retry.
 */
export const pushChanges = async (context, refusedEntries) => {
  const { outbox } = context.database;
  const unsentEntries = [];
  let entryError = null;

  for (const entry of outbox.listEntries()) {
    const isBlocked = unsentEntries.some(earlierEntry => dependsOnEntry(entry, earlierEntry));
    if (isBlocked || refusedEntries.has(entry) || !outbox.isEntryCurrent(entry)) {
      unsentEntries.push(entry);
      continue;
    }

    try {
      await sendEntry(context, entry);
      // A replaced entry may have been sent only in part. Its replacement starts another push.
      if (outbox.isEntryCurrent(entry)) await outbox.removeEntry(entry);
      else unsentEntries.push(entry);
    } catch (error) {
      if (isRefusal(error)) refusedEntries.add(entry);
      else if (isEntryFailure(error)) entryError = error;
      else throw error;
      unsentEntries.push(entry);
    }
  }
  return entryError;
};
