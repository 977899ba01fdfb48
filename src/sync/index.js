export { SyncEngine } from './SyncEngine';
export {
  OFFLINE_CODE,
  PROTOCOL_UNSUPPORTED_CODE,
  QUOTA_EXCEEDED_CODE,
  RESULTS_OFFLINE_CODE,
  SLOW_LINK_CODE,
  TIMEOUT_CODE,
} from './syncStatus';
