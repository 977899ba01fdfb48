import { OPERATION } from '../database';

export const OFFLINE_CODE = 'network_unavailable';
export const RESULTS_OFFLINE_CODE = 'results_unavailable_offline';
export const TIMEOUT_CODE = 'request_timeout';
export const SLOW_LINK_CODE = 'link_too_slow';
export const PROTOCOL_UNSUPPORTED_CODE = 'protocol_unsupported';
export const CHECKPOINT_UNKNOWN_CODE = 'checkpoint_unknown';
export const QUOTA_EXCEEDED_CODE = 'quota_exceeded';

/**
 * @typedef {object} PendingChange The pending outbox entries of one operation on one record.
 * @property {string} key
 * @property {string} operation
 * @property {string} recordType
 * @property {string} recordId
 * @property {?string} listName
 * @property {?string} refusalCode Why the change cannot be sent.
 */

/**
 * @typedef {object} Transfer
 * @property {'upload' | 'download'} direction
 * @property {string} listName
 * @property {number} fraction
 */

/**
 * @typedef {object} SyncStatus
 * @property {?string} errorCode Why the last attempt failed.
 * @property {?number} lastSyncedAt
 * @property {number} clockOffsetMs Converts this phone's time to server time.
 * @property {?Transfer} transfer
 * @property {PendingChange[]} pendingChanges
 * @property {boolean} needsReconciliation
 * @property {boolean} isRestoring The phone is uploading what a restored server lacks.
 * @property {import('../database/losses').Loss[]} losses
 */

/** @returns {PendingChange[]} */
export const listPendingChanges = (outbox, refusalCodesByEntry) => {
  const changesByKey = new Map();
  for (const entry of outbox.listEntries()) {
    const { operation, recordType, recordId } = entry;
    const key = `${operation}/${recordId}`;
    // Later entries of the same key are blocked by the first, so only that one can be refused.
    if (changesByKey.has(key)) continue;
    const listName = outbox.getListName(entry);
    const refusalCode = refusalCodesByEntry.get(entry) ?? null;
    changesByKey.set(key, { key, operation, recordType, recordId, listName, refusalCode });
  }

  // An activity event accompanies a change, so the log counts only once, and only by itself.
  const changes = [...changesByKey.values()];
  const events = changes.filter(({ operation }) => operation === OPERATION.APPEND_ACTIVITY);
  const edits = changes.filter(({ operation }) => operation !== OPERATION.APPEND_ACTIVITY);
  const refusedEvent = events.find(({ refusalCode }) => refusalCode);
  if (refusedEvent) return [...edits, refusedEvent];
  return edits.length > 0 ? edits : events.slice(0, 1);
};
