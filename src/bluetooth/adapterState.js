import { AppError } from '../domain/AppError';
import { READER_ERROR } from './errors';
import { TIMED_OUT, waitForEvent } from './waitForEvent';

// These are `State` values of react-native-ble-plx. "Unknown" and "Resetting" are transient.
export const POWERED_ON = 'PoweredOn';
const ERROR_CODE_BY_STATE = {
  PoweredOff: READER_ERROR.BLUETOOTH_OFF,
  Unauthorized: READER_ERROR.PERMISSION_DENIED,
  Unsupported: READER_ERROR.BLUETOOTH_UNSUPPORTED,
};

const STATE_TIMEOUT_MS = 5000;

export const createStateError = state =>
  new AppError(
    ERROR_CODE_BY_STATE[state] ?? READER_ERROR.BLUETOOTH_OFF,
    `The Bluetooth state must be ${POWERED_ON}, received ${state}`
  );

/** Waits out a transient state, such as that of a new manager on iOS, and throws unless it is on. */
export const waitUntilPoweredOn = async (manager, signal) => {
  const state = await waitForEvent(
    resolve => {
      const subscription = manager.onStateChange(newState => {
        if (newState === POWERED_ON || newState in ERROR_CODE_BY_STATE) resolve(newState);
      }, true);
      return () => subscription.remove();
    },
    { timeoutMs: STATE_TIMEOUT_MS, signal }
  );
  if (state !== POWERED_ON) throw createStateError(state === TIMED_OUT ? 'Unknown' : state);
};
