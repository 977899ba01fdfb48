import { getChunkKey } from './format';

/** Counts the references to each chunk, and knows which keys can be removed from storage. */
export class GarbageTracker {
  #referenceCountsByKey = new Map();
  #garbageKeys = new Set();
  #protectedKeys = new Set();

  addGarbage(key) {
    this.#garbageKeys.add(key);
  }

  addReferences(chunkIds, increment) {
    for (const key of chunkIds.map(getChunkKey)) {
      const referenceCount = (this.#referenceCountsByKey.get(key) ?? 0) + increment;
      if (referenceCount > 0) {
        this.#referenceCountsByKey.set(key, referenceCount);
        this.#garbageKeys.delete(key);
      } else {
        this.#referenceCountsByKey.delete(key);
        this.#garbageKeys.add(key);
      }
    }
  }

  /** Keeps chunks that a stored page still references, until `clearProtection`. */
  protectChunks(chunkIds) {
    chunkIds.forEach(chunkId => this.#protectedKeys.add(getChunkKey(chunkId)));
  }

  clearProtection() {
    this.#protectedKeys.clear();
  }

  /** Returns the keys that would become garbage if each element of `chunkIds` were released. */
  listFreedKeys(chunkIds) {
    const remainingCounts = new Map(this.#referenceCountsByKey);
    return chunkIds.map(getChunkKey).filter(key => {
      remainingCounts.set(key, remainingCounts.get(key) - 1);
      return remainingCounts.get(key) === 0;
    });
  }

  async removeGarbage(accountStorage) {
    const keys = [...this.#garbageKeys].filter(key => !this.#protectedKeys.has(key));
    try {
      await accountStorage.removeKeys(keys);
      keys.forEach(key => this.#garbageKeys.delete(key));
    } catch {
      // The outcome of a write does not depend on this, and the next write tries again.
    }
  }
}
