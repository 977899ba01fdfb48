const MIN_RSSI_DBM = -80;
const MAX_RSSI_DBM = -30;
const SMOOTHING_WEIGHT = 0.4;
const SIGNAL_TIMEOUT_MS = 1500;
const SLOWEST_PULSE_MS = 1000;
const FASTEST_PULSE_MS = 100;

const PROXIMITY_LEVELS = [
  { id: 'veryClose', minPercent: 80 },
  { id: 'close', minPercent: 55 },
  { id: 'nearby', minPercent: 25 },
  { id: 'far', minPercent: 0 },
];

export const getSignalPercent = rssi => {
  const percent = Math.floor(((rssi - MIN_RSSI_DBM) * 100) / (MAX_RSSI_DBM - MIN_RSSI_DBM));
  return Math.min(100, Math.max(0, percent));
};

export const getProximityLevel = percent =>
  PROXIMITY_LEVELS.find(level => percent >= level.minPercent).id;

/** Shrinks geometrically, because the ear compares tempos by ratio. */
export const getPulseIntervalMs = percent =>
  SLOWEST_PULSE_MS * (FASTEST_PULSE_MS / SLOWEST_PULSE_MS) ** (percent / 100);

/**
 * Smooths the reads of one tag. A sample takes the strongest read since the previous sample, so
 * that the result depends on neither the read rate nor a brief reflection null.
 */
export const createSignalFilter = () => {
  let peakRssi = null;
  let smoothedRssi = null;
  let lastReadAt = -Infinity;

  return {
    addRead: rssi => {
      peakRssi = Math.max(peakRssi ?? rssi, rssi);
    },
    /** Returns whole dBm, or `null` once the reads have stopped. */
    takeSample: time => {
      if (peakRssi !== null) {
        smoothedRssi ??= peakRssi;
        smoothedRssi += SMOOTHING_WEIGHT * (peakRssi - smoothedRssi);
        peakRssi = null;
        lastReadAt = time;
      } else if (time - lastReadAt >= SIGNAL_TIMEOUT_MS) {
        smoothedRssi = null;
      }
      return smoothedRssi === null ? null : Math.round(smoothedRssi);
    },
  };
};
