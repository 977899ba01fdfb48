import throttle from 'lodash.throttle';

import { isScanning } from '../domain/sessions';
import { selectHasScanAccess } from '../selectors/subscriptionSelectors';

const BEEP_INTERVAL_MS = 200;
const MIN_TRIGGER_HOLD_MS = 600;

export const startScan =
  () =>
  async (dispatch, getState, { clock, scanner }) => {
    if (selectHasScanAccess(getState(), clock.getTime())) await scanner.start();
  };

/**
 * Lets the reader's trigger control the scan, and returns a stop function. Each pull starts or
 * pauses, and a pull that is held reads only until its release.
 */
export const watchScanTrigger =
  () =>
  (dispatch, getState, { appState, reader, scanner }) => {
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
        if (isScanning(scanner.getSnapshot().session)) scanner.pause();
        else dispatch(startScan());
      } else if (performance.now() - pressedAt >= MIN_TRIGGER_HOLD_MS) {
        scanner.pause();
      }
    });

    return () => {
      unsubscribeAppState();
      unsubscribeTrigger();
    };
  };

/** Connects the scanner to the phone, and returns a stop function that saves it. */
export const watchScanSession =
  () =>
  (dispatch, getState, { appState, keepAwake, scanner, sound }) => {
    let isKeptAwake = false;
    const updateKeepAwake = () => {
      if (isScanning(scanner.getSnapshot().session) === isKeptAwake) return;
      isKeptAwake = !isKeptAwake;
      if (isKeptAwake) keepAwake.activate();
      else keepAwake.deactivate();
    };

    const playBeep = () => {
      if (getState().settings.isScanSoundOn) sound.playBeep();
    };

    const unsubscribeFunctions = [
      scanner.onChange(updateKeepAwake),
      scanner.onNewTag(throttle(playBeep, BEEP_INTERVAL_MS, { trailing: false })),
      // Android suspends the journal's timer in the background.
      appState.onChange(isActive => {
        if (!isActive) scanner.pause();
      }),
    ];

    return async () => {
      await scanner.close();
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    };
  };
