import { countCategories } from '../domain/classification';
import { createTextNormalizer } from '../domain/text';

/** Counts tags by category, in total and by the location of their item. */
export class CategoryCounter {
  #totalCounts = countCategories([]);
  #locations = [];
  #indexesByLocationKey = new Map();
  // A returned entry never changes, so the next count in its location goes to a copy.
  #unpublishedIndexes = new Set();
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

  /** @returns {import('../domain/locationProgress').LocationProgress[]} */
  listLocations() {
    this.#unpublishedIndexes.clear();
    return [...this.#locations];
  }

  #getLocationCounts(location) {
    const key = this.#getLocationKey(location);
    const index = this.#indexesByLocationKey.get(key) ?? this.#locations.length;
    if (!this.#unpublishedIndexes.has(index)) {
      const entry = this.#locations[index] ?? {
        location: location ?? '',
        counts: countCategories([]),
      };
      this.#locations[index] = { ...entry, counts: { ...entry.counts } };
      this.#indexesByLocationKey.set(key, index);
      this.#unpublishedIndexes.add(index);
    }
    return this.#locations[index].counts;
  }
}
