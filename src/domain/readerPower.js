export const MIN_POWER_DBM = 5;
export const MAX_POWER_DBM = 30;
export const DEFAULT_POWER_DBM = 20;

/** The area that a power level covers, from the smallest, each with a typical level. */
export const POWER_RANGES = [
  { id: 'tray', maxDbm: 13, typicalDbm: 10 },
  { id: 'shelf', maxDbm: 23, typicalDbm: DEFAULT_POWER_DBM },
  { id: 'room', maxDbm: MAX_POWER_DBM, typicalDbm: MAX_POWER_DBM },
];

export const getPowerRange = powerDbm => POWER_RANGES.find(range => powerDbm <= range.maxDbm);
