import { addPeak, getPeak, hasSameLocations } from '../domain/locationPeaks';
import { isStepDone } from '../domain/locationProgress';
import { countsProducts } from '../domain/tagEncoding';
import { createTextNormalizer } from '../domain/text';
import { forEachInBatches, StepRunner } from '../tasks';
import { LocationCounter } from './LocationCounter';

/** Tells whether any read of `session` can have a location. */
export const hasLocatedReads = ({ isByLocation, filter, countedLocations }) =>
  Boolean(isByLocation || filter.location || countedLocations?.length);

/** The part of a `TagIndex` that knows where tags were read. Every change takes constant time. */
export class LocationIndex {
  /** @type {?LocationCounter} Of a check that goes location by location. */
  counter = null;
  /** The location that the user counts now. */
  currentLocation = null;
  /** The location that reads get. It follows `currentLocation` once the reader's buffer is empty. */
  readLocation = null;
  /** Raised by each change of a peak or of a location's progress. */
  changeCount = 0;
  getKey = createTextNormalizer();
  #matcher;
  #countsProducts;
  #countedNamesByKey;
  #epcsByKey = new Map();

  constructor(session, matcher) {
    const { countedLocations = [], filter } = session;
    this.#matcher = matcher;
    this.#countsProducts = countsProducts(session);
    this.#countedNamesByKey = new Map(countedLocations.map(name => [this.getKey(name), name]));
    this.readLocation = filter.location || null;
  }

  /** Makes the check go through the locations of the `items` inside its filter. */
  async addSteps(items, isInFilter, options) {
    const counter = new LocationCounter();
    const addRow = row => {
      if (!isInFilter(row)) return;
      counter.addRow(this.getKey(row.location), row, this.#countsProducts ? row.qty : 1);
    };
    const steps = new StepRunner(2, options);
    await steps.runNext(step => forEachInBatches(items, addRow, step));
    await steps.runNext(step => counter.sortLocations(step));
    this.counter = counter;
  }

  /** Starts at `location`, or else at the first that is not done, once the reads are restored. */
  setFirstLocation(location) {
    const steps = this.listSteps();
    if (!steps) return;
    const firstStep =
      steps.find(step => step.location === location) ?? steps.find(step => !isStepDone(step));
    this.currentLocation = (firstStep ?? steps[0]).location;
    this.readLocation = this.currentLocation;
  }

  /** @returns {?import('../domain/locationProgress').LocationStep[]} */
  listSteps() {
    return this.counter?.listSteps(key => this.isCounted(key)) ?? null;
  }

  /** Returns what the session's record stores of this index. */
  getSessionFields() {
    const countedLocations = [...this.#countedNamesByKey.values()];
    return { countedLocations, currentLocation: this.currentLocation };
  }

  isCounted(locationKey) {
    return this.#countedNamesByKey.has(locationKey);
  }

  /** Records that the reader has run in `readLocation`, whether or not it has read a tag. */
  markCounted() {
    if (this.readLocation !== null) this.#addCountedKey(this.getKey(this.readLocation));
  }

  /** Call it once no tag has a peak in the location. */
  unmarkCounted(locationKey) {
    this.#countedNamesByKey.delete(locationKey);
    this.changeCount += 1;
  }

  /** Returns the tags that have a peak in a location. */
  listEpcs(locationKey) {
    return [...(this.#epcsByKey.get(locationKey) ?? [])];
  }

  /** Returns where a tag belongs, or `null`. The units of a product can be in any location. */
  getOwnKey(epc) {
    return this.#countsProducts ? null : this.getKey(this.#matcher.getItem(epc)?.location) || null;
  }

  /** Tells whether `readLocation` has expected items that were not found there. */
  hasShortfall() {
    return this.counter?.hasShortfall(this.getKey(this.readLocation)) ?? false;
  }

  /**
   * Gives a new inventory read the peaks of its tag.
   *
   * @param {number} signalDb Relative to the reader's power.
   */
  locateRead(tagRead, previousRead, signalDb) {
    const previousPeaks = previousRead?.locationPeaks ?? null;
    const hasUnlocatedRead = previousPeaks
      ? previousRead.hasUnlocatedRead
      : previousRead?.foundManually === false;
    let locationPeaks = previousPeaks;
    if (this.readLocation !== null) {
      const peak = [this.getKey(this.readLocation), Math.round(signalDb)];
      locationPeaks = addPeak(previousPeaks, peak, this.getOwnKey(tagRead.epc));
    }
    Object.assign(tagRead, { locationPeaks, hasUnlocatedRead });
  }

  /** Follows a change of the read of `epc`. Either read is `undefined` for an unread tag. */
  replaceRead(epc, previousRead, tagRead) {
    const isRepeat = previousRead && tagRead;
    if (isRepeat && previousRead.locationPeaks === tagRead.locationPeaks) return;
    this.changeCount += 1;
    if (isRepeat && hasSameLocations(previousRead.locationPeaks, tagRead.locationPeaks)) return;
    if (previousRead) this.#countRead(epc, previousRead, -1);
    if (tagRead) this.#countRead(epc, tagRead, 1);
  }

  #addCountedKey(key) {
    if (this.isCounted(key)) return;
    this.#countedNamesByKey.set(key, this.counter?.getName(key) ?? this.readLocation);
    this.changeCount += 1;
  }

  #countRead(epc, tagRead, delta) {
    tagRead.locationPeaks?.forEach(peak => {
      const key = peak[0];
      this.#addCountedKey(key);
      if (!this.#epcsByKey.has(key)) this.#epcsByKey.set(key, new Set());
      if (delta > 0) this.#epcsByKey.get(key).add(epc);
      else this.#epcsByKey.get(key).delete(epc);
    });
    const item = this.counter && this.#matcher.getItem(epc);
    if (item) this.counter.addCount(this.#getProgressKey(item, tagRead), item.epc, delta);
  }

  /**
   * Returns the location whose progress a read adds to: a product's strongest one, or an item's own
   * if it was read there. A manual find or a read without a location is taken to be at home.
   */
  #getProgressKey(item, { locationPeaks, hasUnlocatedRead }) {
    const homeKey = this.getKey(item.location);
    if (!locationPeaks) return homeKey;
    if (this.#countsProducts) return locationPeaks[0][0];
    return hasUnlocatedRead || getPeak(locationPeaks, homeKey) !== undefined ? homeKey : null;
  }
}
