import { OFFLINE_CODE, PROTOCOL_UNSUPPORTED_CODE } from '../sync';

export const SYNC_STATE = {
  SYNCED: 'synced',
  SYNCING: 'syncing',
  OFFLINE: 'offline',
  FAILED: 'failed',
  REFUSED: 'refused',
  OUTDATED: 'outdated',
};

const UNREACHABLE_CODES = [OFFLINE_CODE, 'request_timeout'];

export const selectSyncStatus = state => state.sync;

export const selectPendingChangeCount = state => state.sync.pendingChanges.length;

export const selectIsRecordRefused = (state, recordId) =>
  state.sync.pendingChanges.some(change => change.recordId === recordId && change.isRefused);

/** A check that finds nothing to transfer stays `SYNCED`, so that the header does not flicker. */
export const selectSyncState = ({
  sync: { errorCode, lastSyncedAt, pendingChanges, transfer },
}) => {
  if (UNREACHABLE_CODES.includes(errorCode)) return SYNC_STATE.OFFLINE;
  if (errorCode === PROTOCOL_UNSUPPORTED_CODE) return SYNC_STATE.OUTDATED;
  if (errorCode) return SYNC_STATE.FAILED;
  if (pendingChanges.some(change => change.isRefused)) return SYNC_STATE.REFUSED;
  const hasWork = pendingChanges.length > 0 || transfer !== null || lastSyncedAt === null;
  return hasWork ? SYNC_STATE.SYNCING : SYNC_STATE.SYNCED;
};
