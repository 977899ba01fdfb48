export { PendingChangeList } from './PendingChangeList';
export { SyncIndicator } from './SyncIndicator';
export { SyncRefusalBanner } from './SyncRefusalBanner';
export { SyncSettingsRow } from './SyncSettingsRow';
export { useSyncNow } from './useSyncNow';
