import throttle from 'lodash.throttle';

import { isScanning } from '../domain/sessions';
import { faultChanged } from '../reducers/readerReducer';
import { selectHasScanAccess } from '../selectors/subscriptionSelectors';

const BEEP_INTERVAL_MS = 200;
const MIN_TRIGGER_HOLD_MS = 600;

export const startScan =
  () =>
  async (dispatch, getState, { clock, scanner }) => {
    if (!selectHasScanAccess(getState(), clock.getTime())) return;
    dispatch(faultChanged(null));
    await scanner.start();
  };

/**
 * Lets the reader's trigger control the scan, and returns a stop function. The reader reads while
 * the trigger is pressed. Its release pauses, unless it ends a short pull that started the scan.
 */
export const watchScanTrigger =
  () =>
  (dispatch, getState, { reader, scanner }) => {
    let pull = null;

    const startPull = pressedAt => {
      pull = { pressedAt, wasScanning: isScanning(scanner.getSnapshot().session) };
      dispatch(startScan());
    };

    const endPull = () => {
      const isHeld = performance.now() - pull.pressedAt >= MIN_TRIGGER_HOLD_MS;
      if (isHeld || pull.wasScanning) scanner.pause();
      pull = null;
    };

    const unsubscribe = reader.onTriggerChange(isPressed => {
      if (isPressed) startPull(performance.now());
      else if (pull) endPull();
    });
    if (reader.isTriggerPressed()) startPull(-Infinity);

    return () => {
      unsubscribe();
      // Nothing would see the release.
      if (pull) scanner.pause();
    };
  };

/** Connects the scanner to the phone, and returns a stop function that saves it. */
export const watchScanSession =
  () =>
  (dispatch, getState, { appState, haptics, keepAwake, scanner, sound }) => {
    let wasScanning = false;
    const handleStatusChange = () => {
      if (isScanning(scanner.getSnapshot().session) === wasScanning) return;
      wasScanning = !wasScanning;
      if (wasScanning) {
        keepAwake.activate();
      } else {
        keepAwake.deactivate();
        sound.release();
      }
    };

    const playSound = name => {
      if (getState().settings.isScanSoundOn) sound.play(name);
    };

    const signalCompletion = () => {
      playSound('complete');
      haptics.signalSuccess();
    };

    const unsubscribeFunctions = [
      scanner.onChange(handleStatusChange),
      scanner.onNewTag(throttle(() => playSound('beep'), BEEP_INTERVAL_MS, { trailing: false })),
      scanner.onLocationComplete(signalCompletion),
      // Android suspends the journal's timer in the background.
      appState.onChange(isActive => {
        if (!isActive) scanner.pause();
        // The user may have freed space for reads that could not be saved.
        else scanner.flush();
      }),
    ];

    return async () => {
      await scanner.close();
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    };
  };
