import { countCategories, getExpectedCount } from '../domain/classification';
import { createTextNormalizer } from '../domain/text';

/**
 * @typedef {object} LocationProgress
 * @property {string} location In its first spelling; `''` for the items that have none.
 * @property {import('../domain/records').ScanSession['counts']} counts
 */

/** Counts tags by category, in total and by the location of their item. */
export class CategoryCounter {
  #totalCounts = countCategories([]);
  #progressByLocationKey = new Map();
  #getLocationKey = createTextNormalizer();

  /** Adds `delta` to `category`. `item` is undefined for an unknown tag. */
  addCount(category, item, delta) {
    if (category === null) return;
    this.#totalCounts[category] += delta;
    if (item) this.#getLocationCounts(item.location)[category] += delta;
  }

  getCounts() {
    return { ...this.#totalCounts };
  }

  /** Tells whether the expected items are in more than one location. */
  hasSeveralLocations() {
    let locationCount = 0;
    for (const { counts } of this.#progressByLocationKey.values()) {
      if (getExpectedCount(counts) > 0) locationCount += 1;
      if (locationCount > 1) return true;
    }
    return false;
  }

  /** @returns {LocationProgress[]} The locations that hold expected items, incomplete ones first. */
  listLocations() {
    const incomplete = [];
    const complete = [];
    for (const { location, counts } of this.#progressByLocationKey.values()) {
      if (getExpectedCount(counts) === 0) continue;
      (counts.missing > 0 ? incomplete : complete).push({ location, counts: { ...counts } });
    }
    return incomplete.concat(complete);
  }

  /** @returns {LocationProgress[]} The named locations in which no tag was read, not even an extra. */
  listSkippedLocations() {
    return this.listLocations().filter(
      ({ location, counts }) => location !== '' && counts.matched + counts.extra === 0
    );
  }

  #getLocationCounts(location) {
    const key = this.#getLocationKey(location);
    let progress = this.#progressByLocationKey.get(key);
    if (!progress) {
      progress = { location: location ?? '', counts: countCategories([]) };
      this.#progressByLocationKey.set(key, progress);
    }
    return progress.counts;
  }
}
