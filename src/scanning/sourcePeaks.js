import { addPeak, decodePeaks } from '../domain/locationPeaks';
import { normalizeText } from '../domain/text';

/** Returns the locations that any of `sources` counted, each in its first spelling. */
export const mergeCountedLocations = sources => {
  const namesByKey = new Map();
  for (const name of sources.flatMap(source => source.countedLocations)) {
    const key = normalizeText(name);
    if (!namesByKey.has(key)) namesByKey.set(key, name);
  }
  return [...namesByKey.values()];
};

/**
 * Returns the peaks of a tag after the `result` of one more source. Each location keeps its highest
 * peak, so sources that share a count out give the answer of one check. The exception is a tag that
 * has moved: a newer source counted where it had been, and found it elsewhere.
 *
 * @param {?import('../domain/locationPeaks').LocationPeaks} peaks
 * @param {{ locationKeys: string[], isNewest: boolean, ownKey: ?string }} context `locationKeys`
 *   are those of the source's `countedLocations`.
 */
export const mergeSourcePeaks = (peaks, result, { locationKeys, isNewest, ownKey }) => {
  const sourcePeaks = decodePeaks(result.locationPeaks, locationKeys);
  if (!peaks) return sourcePeaks;

  const canHaveMoved = result.isMisplaced || result.gtin !== null;
  if (isNewest && canHaveMoved && locationKeys.includes(peaks[0][0])) return sourcePeaks;
  return sourcePeaks.reduce((merged, peak) => addPeak(merged, peak, ownKey), peaks);
};
