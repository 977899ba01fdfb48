import { COLLECTION } from './format';

const INITIAL_SYNC_STATE = {
  id: 'state',
  cursor: 0,
  // Identifies the server's history up to the last change that this phone has sent or received.
  checkpoint: null,
  lastSyncedAt: null,
  // Converts this phone's time to server time, as of the last pull.
  clockOffsetMs: 0,
  // The next sync first compares every record with the server's.
  needsReconciliation: false,
  // The server has lost history, and this phone has not yet uploaded its part.
  isRestoring: false,
};

export const getSyncState = source =>
  source.get(COLLECTION.SYNC, INITIAL_SYNC_STATE.id) ?? INITIAL_SYNC_STATE;

export const updateSyncState = (transaction, patch) => {
  const state = getSyncState(transaction);
  if (Object.entries(patch).every(([name, value]) => state[name] === value)) return;
  transaction.put(COLLECTION.SYNC, { ...state, ...patch });
};
