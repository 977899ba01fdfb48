import { selectSyncState, SYNC_STATE } from './syncSelectors';

const IDLE_STATUS = { errorCode: null, lastSyncedAt: 1, transfer: null, pendingChanges: [] };

it.each([
  [SYNC_STATE.SYNCED, {}],
  [SYNC_STATE.SYNCING, { lastSyncedAt: null }],
  [SYNC_STATE.SYNCING, { pendingChanges: [{ isRefused: false }] }],
  [SYNC_STATE.SYNCING, { transfer: { direction: 'download' } }],
  [SYNC_STATE.OFFLINE, { errorCode: 'network_unavailable' }],
  [SYNC_STATE.OFFLINE, { errorCode: 'request_timeout' }],
  [SYNC_STATE.FAILED, { errorCode: 'storage_write_failed' }],
  [SYNC_STATE.REFUSED, { pendingChanges: [{ isRefused: true }] }],
])('selects %s for %j', (expectedState, status) => {
  expect(selectSyncState({ sync: { ...IDLE_STATUS, ...status } })).toBe(expectedState);
});
