export const ReaderChip = () => null;
export const ReaderPowerChip = () => null;
export const ReaderSettingsRow = () => null;
export const ReconnectSheet = () => null;
export const LowBatteryBanner = () => null;
