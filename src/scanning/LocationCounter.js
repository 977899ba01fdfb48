import { createLabelComparator } from '../domain/filter';
import { sortInBatches } from '../queries/sorting';

/** Counts how many of the expected items of each location were found there. */
export class LocationCounter {
  #locationsByKey = new Map();

  /** `row` is a list row inside the filter, for which `expectedCount` tags are expected. */
  addRow(locationKey, row, expectedCount) {
    if (!this.#locationsByKey.has(locationKey)) {
      this.#locationsByKey.set(locationKey, {
        name: row.location ?? '',
        expectedCount: 0,
        foundCount: 0,
        itemsByEpc: new Map(),
      });
    }
    const location = this.#locationsByKey.get(locationKey);
    const item = location.itemsByEpc.get(row.epc) ?? {
      epc: row.epc,
      expectedCount: 0,
      foundCount: 0,
    };
    item.expectedCount += expectedCount;
    location.expectedCount += expectedCount;
    location.itemsByEpc.set(row.epc, item);
  }

  /** Puts the locations in natural order, once every row is added. */
  async sortLocations(options) {
    const compareLabels = createLabelComparator();
    const compareEntries = ([, first], [, second]) => compareLabels(first.name, second.name);
    const entries = await sortInBatches([...this.#locationsByKey], compareEntries, options);
    this.#locationsByKey = new Map(entries);
  }

  /** Adds `delta` tags of the item or product `itemEpc`. A surplus makes up for no other item. */
  addCount(locationKey, itemEpc, delta) {
    const location = this.#locationsByKey.get(locationKey);
    const item = location?.itemsByEpc.get(itemEpc);
    if (!item) return;
    location.foundCount -= Math.min(item.foundCount, item.expectedCount);
    item.foundCount += delta;
    location.foundCount += Math.min(item.foundCount, item.expectedCount);
  }

  getName(locationKey) {
    return this.#locationsByKey.get(locationKey)?.name;
  }

  hasShortfall(locationKey) {
    const location = this.#locationsByKey.get(locationKey);
    return location.foundCount < location.expectedCount;
  }

  /** Returns `{ epc, expectedCount, foundCount }` of each item of a location, in source order. */
  listItems(locationKey) {
    return [...this.#locationsByKey.get(locationKey).itemsByEpc.values()];
  }

  /** @returns {import('../domain/locationProgress').LocationStep[]} */
  listSteps(isCounted) {
    return Array.from(this.#locationsByKey, ([key, { name, expectedCount, foundCount }]) => ({
      location: name,
      expectedCount,
      foundCount,
      isCounted: isCounted(key),
    }));
  }
}
