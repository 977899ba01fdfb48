import { COLLECTION } from './format';

/** `clockOffsetMs` converts this phone's time to server time, as of the last pull. */
const INITIAL_SYNC_STATE = { id: 'state', cursor: 0, lastSyncedAt: null, clockOffsetMs: 0 };

export const getSyncState = source =>
  source.get(COLLECTION.SYNC, INITIAL_SYNC_STATE.id) ?? INITIAL_SYNC_STATE;

export const updateSyncState = (transaction, patch) => {
  transaction.put(COLLECTION.SYNC, { ...getSyncState(transaction), ...patch });
};
