export { createSyncEngine } from './syncEngine';
export { OFFLINE_CODE } from './syncStatus';
