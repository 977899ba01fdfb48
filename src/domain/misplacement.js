import { getPeak } from './locationPeaks';

// Both margins were chosen on simulated signals, and await a real reader.
const MIN_MARGIN_OVER_OWN_DB = 6;
const MAX_MARGIN_UNDER_MEDIAN_DB = 8;

/** Returns `null` for no `peaks`, which are whole dB. */
export const getMedianPeak = peaks => {
  if (peaks.length === 0) return null;
  const sortedPeaks = Int16Array.from(peaks).sort();
  const middleIndex = (peaks.length - 1) / 2;
  return (sortedPeaks[Math.floor(middleIndex)] + sortedPeaks[Math.ceil(middleIndex)]) / 2;
};

/**
 * Decides where a tag is. A neighbouring location reads it too, so its item is misplaced only if
 * another location read it clearly better than its own, and about as well as the items there.
 *
 * @param {import('./locationPeaks').LocationPeaks} peaks
 * @param {?string} ownKey Where the item belongs. It is `null` if the tag belongs nowhere.
 * @param {object} locations
 * @param {(key: string) => boolean} locations.isCounted
 * @param {(key: string) => ?number} locations.getMedianPeak Of the location's own items.
 * @returns {{ foundKey: string, isMisplaced: boolean }}
 */
export const locateTag = (peaks, ownKey, locations) => {
  const [strongestKey, strongestDb] = peaks[0];
  const ownDb = getPeak(peaks, ownKey);
  const isMisplaced =
    ownKey !== null &&
    // The items without a location have the empty key, which names nowhere to look.
    strongestKey !== '' &&
    strongestDb - (ownDb ?? -Infinity) >= MIN_MARGIN_OVER_OWN_DB &&
    locations.isCounted(ownKey) &&
    (locations.getMedianPeak(strongestKey) ?? -Infinity) - strongestDb <=
      MAX_MARGIN_UNDER_MEDIAN_DB;
  return { foundKey: isMisplaced || ownDb === undefined ? strongestKey : ownKey, isMisplaced };
};
