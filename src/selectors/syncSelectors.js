import { DAMAGED_CODE } from '../database';
import {
  OFFLINE_CODE,
  PROTOCOL_UNSUPPORTED_CODE,
  QUOTA_EXCEEDED_CODE,
  SLOW_LINK_CODE,
  TIMEOUT_CODE,
} from '../sync';

export const SYNC_STATE = {
  SYNCED: 'synced',
  SYNCING: 'syncing',
  RESTORING: 'restoring',
  OFFLINE: 'offline',
  SLOW: 'slow',
  FAILED: 'failed',
  REFUSED: 'refused',
  FULL: 'full',
  DAMAGED: 'damaged',
  INCOMPLETE: 'incomplete',
  OUTDATED: 'outdated',
};

const STATES_BY_ERROR_CODE = {
  [OFFLINE_CODE]: SYNC_STATE.OFFLINE,
  [TIMEOUT_CODE]: SYNC_STATE.OFFLINE,
  [SLOW_LINK_CODE]: SYNC_STATE.SLOW,
  [PROTOCOL_UNSUPPORTED_CODE]: SYNC_STATE.OUTDATED,
};

const STATES_BY_REFUSAL_CODE = {
  [QUOTA_EXCEEDED_CODE]: SYNC_STATE.FULL,
  [DAMAGED_CODE]: SYNC_STATE.DAMAGED,
};

/** Returns the `SYNC_STATE` that explains why a change cannot be sent, or `null` if it can. */
export const getRefusalState = ({ refusalCode }) =>
  refusalCode ? (STATES_BY_REFUSAL_CODE[refusalCode] ?? SYNC_STATE.REFUSED) : null;

const findRefusalState = changes => changes.map(getRefusalState).find(Boolean) ?? null;

export const selectSyncStatus = state => state.sync;

export const selectPendingChangeCount = state => state.sync.pendingChanges.length;

export const selectRecordRefusalState = (state, recordId) =>
  findRefusalState(state.sync.pendingChanges.filter(change => change.recordId === recordId));

/** A check that finds nothing to transfer stays `SYNCED`, so that the header does not flicker. */
export const selectSyncState = ({ sync: status }) => {
  const { errorCode, lastSyncedAt, pendingChanges, transfer, needsReconciliation } = status;
  if (errorCode) return STATES_BY_ERROR_CODE[errorCode] ?? SYNC_STATE.FAILED;
  const refusalState = findRefusalState(pendingChanges);
  if (refusalState) return refusalState;
  if (status.isRestoring) return SYNC_STATE.RESTORING;
  if (pendingChanges.length > 0 || transfer || needsReconciliation || lastSyncedAt === null) {
    return SYNC_STATE.SYNCING;
  }
  return status.losses.length > 0 ? SYNC_STATE.INCOMPLETE : SYNC_STATE.SYNCED;
};
