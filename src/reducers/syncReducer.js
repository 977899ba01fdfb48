import { createSlice } from '@reduxjs/toolkit';

const syncSlice = createSlice({
  name: 'sync',
  /** @type {import('../sync/syncStatus').SyncStatus} */
  initialState: {
    errorCode: null,
    lastSyncedAt: null,
    clockOffsetMs: 0,
    transfer: null,
    pendingChanges: [],
    needsReconciliation: false,
    isRestoring: false,
    losses: [],
  },
  reducers: { syncStatusChanged: (state, { payload }) => payload },
});

export const { syncStatusChanged } = syncSlice.actions;
export const syncReducer = syncSlice.reducer;
