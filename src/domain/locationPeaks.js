/**
 * @typedef {[locationKey: string, peakDb: number][]} LocationPeaks The strongest signal of one tag
 *   in each location that read it, strongest first. A key is a `normalizeText` of a location, and a
 *   peak is whole dB relative to the reader's power. A value never changes.
 */

// Bounds the cost of a read, and the size of a stored one, at a power that reaches many locations.
const MAX_PEAK_COUNT = 4;

// Each read runs these functions. They index a peak, because destructuring it creates an iterator.
export const getPeak = (peaks, locationKey) => peaks?.find(peak => peak[0] === locationKey)?.[1];

/** Tells whether both have the same locations in the same order, whatever their signals. */
export const hasSameLocations = (peaks, otherPeaks) =>
  peaks?.length === otherPeaks?.length &&
  (!peaks || peaks.every((peak, index) => peak[0] === otherPeaks[index][0]));

/** Returns `null` if no peak remains. */
export const removePeak = (peaks, locationKey) => {
  const otherPeaks = peaks.filter(peak => peak[0] !== locationKey);
  return otherPeaks.length > 0 ? otherPeaks : null;
};

/**
 * Returns `peaks` after one more signal, or `peaks` itself if that changes nothing. Of equal peaks
 * the earlier comes first. The peak in `ownKey`, where the item belongs, is never dropped.
 *
 * @param {?LocationPeaks} peaks
 */
export const addPeak = (peaks, newPeak, ownKey) => {
  if (!peaks) return [newPeak];
  const locationKey = newPeak[0];
  if (getPeak(peaks, locationKey) >= newPeak[1]) return peaks;

  const nextPeaks = removePeak(peaks, locationKey) ?? [];
  const index = nextPeaks.findLastIndex(peak => peak[1] >= newPeak[1]) + 1;
  nextPeaks.splice(index, 0, newPeak);
  if (nextPeaks.length <= MAX_PEAK_COUNT) return nextPeaks;

  const [weakestKey] = nextPeaks.findLast(([key]) => key !== ownKey);
  return weakestKey === locationKey ? peaks : removePeak(nextPeaks, weakestKey);
};

/**
 * Returns the form that a result stores: the index in `countedLocations` and the value of the
 * strongest peak, then of the one in `ownKey`. The misplaced rule needs no others.
 */
export const encodePeaks = (peaks, ownKey, indexesByKey) => {
  const [strongestKey, strongestDb] = peaks[0];
  const numbers = [indexesByKey.get(strongestKey), strongestDb];
  const ownDb = strongestKey === ownKey ? undefined : getPeak(peaks, ownKey);
  return ownDb === undefined ? numbers : [...numbers, indexesByKey.get(ownKey), ownDb];
};

/** @returns {LocationPeaks} `locationKeys` are those of the session's `countedLocations`. */
export const decodePeaks = (numbers, locationKeys) => {
  const peaks = [];
  for (let index = 0; index < numbers.length; index += 2) {
    peaks.push([locationKeys[numbers[index]], numbers[index + 1]]);
  }
  return peaks;
};
