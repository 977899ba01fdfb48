import { selectSyncState, SYNC_STATE } from './syncSelectors';

const IDLE_STATUS = {
  errorCode: null,
  lastSyncedAt: 1,
  transfer: null,
  pendingChanges: [],
  losses: [],
};

it.each([
  [SYNC_STATE.SYNCED, {}],
  [SYNC_STATE.SYNCING, { lastSyncedAt: null }],
  [SYNC_STATE.SYNCING, { pendingChanges: [{ refusalCode: null }] }],
  [SYNC_STATE.SYNCING, { transfer: { direction: 'download' } }],
  [SYNC_STATE.OFFLINE, { errorCode: 'network_unavailable' }],
  [SYNC_STATE.OFFLINE, { errorCode: 'request_timeout' }],
  [SYNC_STATE.FAILED, { errorCode: 'storage_write_failed' }],
  [SYNC_STATE.REFUSED, { pendingChanges: [{ refusalCode: 'request_invalid' }] }],
  [SYNC_STATE.FULL, { pendingChanges: [{ refusalCode: 'quota_exceeded' }] }],
  [SYNC_STATE.DAMAGED, { pendingChanges: [{ refusalCode: 'storage_damaged' }] }],
  [SYNC_STATE.SLOW, { errorCode: 'link_too_slow' }],
  [SYNC_STATE.SYNCING, { needsReconciliation: true }],
  [SYNC_STATE.RESTORING, { isRestoring: true }],
  [SYNC_STATE.INCOMPLETE, { losses: [{ kind: 'results' }] }],
])('selects %s for %j', (expectedState, status) => {
  expect(selectSyncState({ sync: { ...IDLE_STATUS, ...status } })).toBe(expectedState);
});
