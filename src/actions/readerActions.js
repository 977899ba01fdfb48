import { serializeError } from '../domain/AppError';
import {
  batteryChanged,
  connectionAttempted,
  connectionClosed,
  connectionFailed,
  connectionOpened,
  faultChanged,
  linkLossDismissed,
  linkLost,
  powerChanged,
} from '../reducers/readerReducer';
import { selectPowerDbm, selectReaderState } from '../selectors/readerSelectors';
import { CANCELLED_CODE } from '../tasks';

const RECONNECT_ATTEMPT_COUNT = 3;

/** Resolves to `false` if a disconnection or a newer attempt cancels it. */
export const connectReader =
  ({ id, name }, attemptCount = 1) =>
  async (dispatch, getState, { clock, reader }) => {
    const onAttempt = attempt => dispatch(connectionAttempted({ name, attempt, attemptCount }));
    try {
      await reader.connect(id, { attemptCount, onAttempt });
    } catch (error) {
      if (error.code === CANCELLED_CODE) return false;
      dispatch(connectionFailed(serializeError(error)));
      throw error;
    }
    dispatch(connectionOpened({ id, name, lastConnected: clock.getTime() }));
    return true;
  };

/** Never throws: a failure is in `state.reader.connectionError`. */
export const reconnectReader =
  (attemptCount = RECONNECT_ATTEMPT_COUNT) =>
  (dispatch, getState) =>
    dispatch(connectReader(selectReaderState(getState()).lastReader, attemptCount)).catch(
      () => false
    );

/** Makes one attempt, without a prompt or an error. Resolves to whether a reader is connected. */
export const connectLastReader =
  () =>
  async (dispatch, getState, { permissions, reader }) => {
    const isIdle = () => {
      const { isConnected, pendingConnection } = selectReaderState(getState());
      return !isConnected && !pendingConnection;
    };
    if (!selectReaderState(getState()).lastReader) return false;
    // An earlier fault or lost link did not interrupt the work that starts now.
    dispatch(faultChanged(null));
    if (isIdle()) dispatch(linkLossDismissed());

    if ((await permissions.checkBluetooth()) !== 'granted') return false;
    return isIdle() ? dispatch(reconnectReader(1)) : reader.waitForConnection();
  };

/** Also cancels a connection attempt. */
export const disconnectReader =
  () =>
  (dispatch, getState, { reader }) => {
    dispatch(connectionClosed());
    return reader.disconnect();
  };

export const changeReaderPower =
  powerDbm =>
  (dispatch, getState, { reader }) => {
    dispatch(powerChanged(powerDbm));
    // A failure arrives as a fault or a disconnection, and the next start applies the power.
    return reader.setPower(powerDbm).catch(() => {});
  };

export const watchReader =
  () =>
  (dispatch, getState, { reader }) => {
    reader.setPower(selectPowerDbm(getState()));
    const unsubscribeFunctions = [
      reader.onBatteryChange(percent => dispatch(batteryChanged(percent))),
      reader.onFault(error => dispatch(faultChanged(serializeError(error)))),
      reader.onDisconnect(({ isExpected }) => {
        if (isExpected) return;
        dispatch(linkLost());
        dispatch(reconnectReader());
      }),
    ];

    return () => {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      return reader.disconnect();
    };
  };
