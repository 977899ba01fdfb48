export { SyncEngine } from './SyncEngine';
export { OFFLINE_CODE, PROTOCOL_UNSUPPORTED_CODE } from './syncStatus';
