const FIRST_RETRY_DELAY_MS = 1000;

/** Also the longest retry delay. Polling covers a socket that is blocked or silently broken. */
export const POLL_INTERVAL_MS = 60000;

const getDelay = failureCount => {
  if (failureCount === 0) return POLL_INTERVAL_MS;
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), POLL_INTERVAL_MS);
  // Jitter keeps phones from retrying together after a server restart.
  return delayMs * (0.5 + Math.random() / 2);
};

/** Runs `runSync` on request and periodically, one run at a time, with exponential backoff. */
export class SyncScheduler {
  #runSync;
  #isStarted = false;
  #isRunQueued = false;
  #isRunForced = false;
  #failureCount = 0;
  #timer;
  #lastRun = Promise.resolve(null);

  /** @param {() => Promise<?Error>} runSync Resolves to its failure, and never rejects. */
  constructor(runSync) {
    this.#runSync = runSync;
  }

  start() {
    this.#isStarted = true;
  }

  async stop() {
    this.#isStarted = false;
    clearTimeout(this.#timer);
    await this.#lastRun;
  }

  /** Runs whatever the backoff. Resolves to the outcome of a run that starts after this call. */
  forceSync() {
    this.#isRunForced = true;
    return this.requestSync();
  }

  /** After a failure, the scheduled retry serves the request. Requests share a queued run. */
  requestSync() {
    if (!this.#isRunQueued) {
      this.#isRunQueued = true;
      this.#lastRun = this.#lastRun.then(() => this.#startQueuedRun());
    }
    return this.#lastRun;
  }

  async #startQueuedRun() {
    const isBackingOff = this.#failureCount > 0 && !this.#isRunForced;
    this.#isRunQueued = false;
    this.#isRunForced = false;
    if (!this.#isStarted || isBackingOff) return null;
    clearTimeout(this.#timer);
    const error = await this.#runSync();
    this.#failureCount = error ? this.#failureCount + 1 : 0;
    if (this.#isStarted) {
      this.#timer = setTimeout(() => this.forceSync(), getDelay(this.#failureCount));
    }
    return error;
  }
}
