import { Mutex } from 'async-mutex';

// Leaves time for the write itself, so that a kill loses at most one second of reads.
const INTERVAL_MS = 750;

/** Runs the reader's inventory, and measures its read rate. */
export class Inventory {
  /** Reads per second, repeats included. */
  readRate = 0;
  #reader;
  #listeners;
  #timer = null;
  #unsubscribeFunctions = [];
  #readerStopped = Promise.resolve();
  #restartMutex = new Mutex();

  /**
   * `onInterval` is called each time that the reads so far should be stored, and `onInterruption`
   * when a fault or a disconnection has stopped the reader.
   */
  constructor(reader, listeners) {
    this.#reader = reader;
    this.#listeners = listeners;
  }

  /** It never rejects: a failure goes to `onInterruption`. */
  start() {
    const { onTag, onInterval, onInterruption } = this.#listeners;
    let readCount = 0;
    let intervalStartedAt = performance.now();

    this.#unsubscribe();
    this.#unsubscribeFunctions = [
      this.#reader.onTag(tag => {
        readCount += 1;
        onTag(tag);
      }),
      this.#reader.onDisconnect(onInterruption),
      this.#reader.onFault(onInterruption),
    ];
    this.#timer = setInterval(() => {
      const now = performance.now();
      this.readRate = Math.round((readCount * 1000) / Math.max(1, now - intervalStartedAt));
      readCount = 0;
      intervalStartedAt = now;
      onInterval();
    }, INTERVAL_MS);
    return this.#reader.startInventory().catch(onInterruption);
  }

  /** Resolves when the reader has stopped. The reads in its buffer arrive until then. */
  stop() {
    if (this.#timer !== null) {
      clearInterval(this.#timer);
      this.#timer = null;
      this.readRate = 0;
      this.#readerStopped = this.#reader.stopInventory().then(() => {
        if (this.#timer === null) this.#unsubscribe();
      });
    }
    return this.#readerStopped;
  }

  /**
   * Awaits `callback` after every read so far has arrived. A running reader stops for it, because
   * only the reply to a stop shows that its buffer is empty.
   */
  runBetweenReads(callback) {
    return this.#restartMutex.runExclusive(async () => {
      const wasRunning = this.#timer !== null;
      await (wasRunning ? this.#reader.stopInventory() : this.#readerStopped);
      await callback();
      if (wasRunning && this.#timer !== null) {
        await this.#reader.startInventory().catch(this.#listeners.onInterruption);
      }
    });
  }

  #unsubscribe() {
    this.#unsubscribeFunctions.splice(0).forEach(unsubscribe => unsubscribe());
  }
}
