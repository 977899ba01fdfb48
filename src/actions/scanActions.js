import throttle from 'lodash.throttle';

import { scanProgressChanged } from '../reducers/scanReducer';
import { selectIsScanning } from '../selectors/scanSelectors';
import { selectHasScanAccess } from '../selectors/subscriptionSelectors';

const BEEP_INTERVAL_MS = 200;
const MIN_TRIGGER_HOLD_MS = 600;

export const startScan =
  () =>
  async (dispatch, getState, { clock, scanner }) => {
    if (selectHasScanAccess(getState(), clock.getTime())) await scanner.start();
  };

export const pauseScan =
  () =>
  (dispatch, getState, { scanner }) =>
    scanner.pause();

/** Retries the write of the reads that storage refused. */
export const flushScanReads =
  () =>
  (dispatch, getState, { scanner }) =>
    scanner.flush();

/**
 * Lets the reader's trigger control the scan, and returns a stop function. Each pull starts or
 * pauses, and a pull that is held reads only until its release.
 */
export const watchScanTrigger =
  () =>
  (dispatch, getState, { appState, reader }) => {
    let isAppActive = true;
    let pressedAt = Infinity;

    const unsubscribeAppState = appState.onChange(isActive => {
      isAppActive = isActive;
    });
    const unsubscribeTrigger = reader.onTriggerChange(isPressed => {
      // Android delivers the trigger in the background, where the reads would not be journaled.
      if (!isAppActive) return;
      if (isPressed) {
        pressedAt = performance.now();
        dispatch(selectIsScanning(getState()) ? pauseScan() : startScan());
      } else if (performance.now() - pressedAt >= MIN_TRIGGER_HOLD_MS) {
        dispatch(pauseScan());
      }
    });

    return () => {
      unsubscribeAppState();
      unsubscribeTrigger();
    };
  };

/** Connects the scanner to the store and the phone, and returns a stop function that saves it. */
export const watchScanSession =
  () =>
  (dispatch, getState, { appState, keepAwake, scanner, sound }) => {
    const handleProgress = progress => {
      const wasScanning = selectIsScanning(getState());
      dispatch(scanProgressChanged(progress));
      const isScanning = selectIsScanning(getState());
      if (isScanning && !wasScanning) keepAwake.activate();
      if (wasScanning && !isScanning) keepAwake.deactivate();
    };

    const playBeep = () => {
      if (getState().settings.isScanSoundOn) sound.playBeep();
    };

    const unsubscribeFunctions = [
      scanner.onProgress(handleProgress),
      scanner.onNewTag(throttle(playBeep, BEEP_INTERVAL_MS, { trailing: false })),
      // Android suspends the journal's timer in the background.
      appState.onChange(isActive => {
        if (!isActive) scanner.pause();
      }),
    ];
    scanner.deleteDrafts();

    return async () => {
      await scanner.close();
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    };
  };
