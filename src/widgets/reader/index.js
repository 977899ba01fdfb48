export { FeedbackSwitch } from './FeedbackSwitch';
export { LowBatteryBanner } from './LowBatteryBanner';
export { PowerControl } from './PowerControl';
export { ReaderChip } from './ReaderChip';
export { ReaderPowerChip } from './ReaderPowerChip';
export { ReaderSettingsRow } from './ReaderSettingsRow';
export { ReconnectSheet } from './ReconnectSheet';
