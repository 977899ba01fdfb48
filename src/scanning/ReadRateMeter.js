/** Measures reads per second over the window between two calls of `endWindow`. */
export class ReadRateMeter {
  #readRate = 0;
  #windowReadCount = 0;
  #windowStartedAt = performance.now();

  countRead() {
    this.#windowReadCount += 1;
  }

  endWindow() {
    const now = performance.now();
    const elapsedMs = Math.max(1, now - this.#windowStartedAt);
    this.#readRate = Math.round((this.#windowReadCount * 1000) / elapsedMs);
    this.#windowReadCount = 0;
    this.#windowStartedAt = now;
  }

  getReadRate() {
    return this.#readRate;
  }
}
