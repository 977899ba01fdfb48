import { useEffect, useRef } from 'react';

import { getPulseIntervalMs, getSignalPercent } from '../../../domain/signalStrength';
import { useServices } from '../../../hooks';

/** Beeps and vibrates while `rssi` is not `null`, faster as it rises. */
export const useSignalFeedback = (rssi, { isFindSoundOn, isFindVibrationOn }) => {
  const { haptics, sound } = useServices();
  const lastPulseTimeRef = useRef(-Infinity);
  const hasSignal = rssi !== null;

  useEffect(() => (hasSignal ? () => sound.release() : undefined), [hasSignal, sound]);

  useEffect(() => {
    if (rssi === null) return undefined;
    const intervalMs = getPulseIntervalMs(getSignalPercent(rssi));
    let timer;

    const emitPulse = () => {
      lastPulseTimeRef.current = performance.now();
      if (isFindSoundOn) sound.play('beep');
      if (isFindVibrationOn) haptics.vibrate();
      timer = setTimeout(emitPulse, intervalMs);
    };

    // The delay counts from the previous pulse, so a changing signal does not postpone the next.
    timer = setTimeout(
      emitPulse,
      Math.max(0, lastPulseTimeRef.current + intervalMs - performance.now())
    );
    return () => clearTimeout(timer);
  }, [haptics, isFindSoundOn, isFindVibrationOn, rssi, sound]);
};
