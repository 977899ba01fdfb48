import { encodePeaks, getPeak } from '../domain/locationPeaks';
import { getMedianPeak, locateTag } from '../domain/misplacement';
import { forEachInBatches } from '../tasks';

/** Applies the misplaced rule to the reads of a `TagIndex`. */
export class TagLocator {
  #tagIndex;
  #names;
  #indexesByKey;
  #mediansByKey = new Map();

  constructor(tagIndex) {
    const { locations } = tagIndex;
    this.#tagIndex = tagIndex;
    this.#names = locations.getSessionFields().countedLocations;
    this.#indexesByKey = new Map(this.#names.map((name, index) => [locations.getKey(name), index]));
  }

  /** Resolves to a locator that has the median peaks of `locationKey`, or else of every location. */
  static async create(tagIndex, locationKey, options) {
    const { locations } = tagIndex;
    const locator = new TagLocator(tagIndex);
    const epcs = locationKey === null ? tagIndex.listReadEpcs() : locations.listEpcs(locationKey);
    const ownPeaksByKey = new Map();
    const addOwnPeak = epc => {
      const ownKey = locations.getOwnKey(epc);
      const peakDb = getPeak(tagIndex.getRead(epc)?.locationPeaks, ownKey);
      if (peakDb === undefined) return;
      if (ownPeaksByKey.has(ownKey)) ownPeaksByKey.get(ownKey).push(peakDb);
      else ownPeaksByKey.set(ownKey, [peakDb]);
    };
    await forEachInBatches(epcs, addOwnPeak, options);
    ownPeaksByKey.forEach((peaks, key) => locator.#mediansByKey.set(key, getMedianPeak(peaks)));
    return locator;
  }

  isCounted(locationKey) {
    return this.#indexesByKey.has(locationKey);
  }

  getMedianPeak(locationKey) {
    return this.#mediansByKey.get(locationKey) ?? null;
  }

  /** Returns the location fields of the result of `epc`, or `null` if no location read it. */
  getResultFields(epc) {
    const peaks = this.#tagIndex.getRead(epc)?.locationPeaks;
    if (!peaks) return null;
    const ownKey = this.#tagIndex.locations.getOwnKey(epc);
    const { foundKey, isMisplaced } = locateTag(peaks, ownKey, this);
    return {
      foundLocation: this.#names[this.#indexesByKey.get(foundKey)] || null,
      isMisplaced,
      locationPeaks: encodePeaks(peaks, ownKey, this.#indexesByKey),
    };
  }
}
