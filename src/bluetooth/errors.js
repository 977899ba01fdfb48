import { AppError } from '../domain/AppError';

export const READER_ERROR = {
  BLUETOOTH_OFF: 'bluetooth_off',
  BLUETOOTH_UNSUPPORTED: 'bluetooth_unsupported',
  PERMISSION_DENIED: 'bluetooth_permission_denied',
  LOCATION_OFF: 'location_off',
  SCAN_FAILED: 'bluetooth_scan_failed',
  CONNECTION_FAILED: 'reader_connection_failed',
  NOT_CONNECTED: 'reader_not_connected',
  NOT_RESPONDING: 'reader_not_responding',
  UNSUPPORTED_MODEL: 'reader_unsupported',
  MTU_TOO_SMALL: 'reader_mtu_too_small',
  FIRMWARE_OUTDATED: 'reader_firmware_outdated',
  OVERHEATED: 'reader_overheated',
  ANTENNA_FAULT: 'reader_antenna_fault',
  BATTERY_FAULT: 'reader_battery_fault',
  OTHER_FAULT: 'reader_fault',
};

// The keys are `BleErrorCode` values of react-native-ble-plx.
const CODE_BY_BLE_ERROR_CODE = {
  100: READER_ERROR.BLUETOOTH_UNSUPPORTED,
  101: READER_ERROR.PERMISSION_DENIED,
  102: READER_ERROR.BLUETOOTH_OFF,
  601: READER_ERROR.LOCATION_OFF,
};

export const convertBleError = (error, defaultCode) =>
  error instanceof AppError
    ? error
    : new AppError(CODE_BY_BLE_ERROR_CODE[error.errorCode] ?? defaultCode, error.message, {
        cause: error,
      });

/** Returns the error for an operation that ended with a nonzero `status`. */
export const createFaultError = (status, code = READER_ERROR.OTHER_FAULT) => {
  const statusHex = status.toString(16).toUpperCase().padStart(4, '0');
  return new AppError(code, `The reader's operation ended with status 0x${statusHex}`, {
    details: { statusHex },
  });
};
