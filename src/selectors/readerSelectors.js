const LOW_BATTERY_PERCENT = 15;

export const selectReaderState = state => state.reader;

export const selectIsReaderConnected = state => state.reader.isConnected;

export const selectIsReaderConnecting = state => state.reader.pendingConnection !== null;

export const selectIsBatteryLow = ({ reader }) =>
  reader.batteryPercent !== null && reader.batteryPercent <= LOW_BATTERY_PERCENT;

export const selectReaderFault = state => state.reader.fault;

export const selectPowerDbm = state => state.reader.powerDbm;
