export const SyncIndicator = () => null;
export const SyncSettingsRow = () => null;
export const SyncRefusalBanner = () => null;
