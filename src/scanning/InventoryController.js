import { SESSION_STATUS } from '../domain/records';
import { ReadRateMeter } from './ReadRateMeter';

// Leaves time for the write itself, so that a kill loses at most one second of reads.
const FLUSH_INTERVAL_MS = 750;

/**
 * Runs the reader's inventory for one open session and journals its reads. `start` and `pause`
 * never reject: a failure pauses the session and is available as `error`.
 */
export class InventoryController {
  #session;
  #reader;
  #clock;
  #onChange;
  #onNewTag;
  #readerError = null;
  #writeError = null;
  #rateMeter = new ReadRateMeter();
  #flushTimer = null;
  #unsubscribeFunctions = [];
  #readerStopped = Promise.resolve();

  constructor({ session, reader, clock, onChange, onNewTag }) {
    this.#session = session;
    this.#reader = reader;
    this.#clock = clock;
    this.#onChange = onChange;
    this.#onNewTag = onNewTag;
  }

  get isScanning() {
    return this.#session.status === SESSION_STATUS.SCANNING;
  }

  get readRate() {
    return this.isScanning ? this.#rateMeter.getReadRate() : 0;
  }

  get error() {
    return this.#writeError ?? this.#readerError;
  }

  async start() {
    if (this.isScanning) return;
    this.#session.status = SESSION_STATUS.SCANNING;
    this.#readerError = null;
    this.#rateMeter = new ReadRateMeter();
    this.#subscribeToReader();
    this.#flushTimer = setInterval(() => {
      this.#rateMeter.endWindow();
      this.flush();
    }, FLUSH_INTERVAL_MS);
    this.#onChange({ isUrgent: true });

    await Promise.all([
      this.flush(),
      this.#reader.startInventory().catch(error => this.#handleReaderError(error)),
    ]);
  }

  /** Resolves when the reader has stopped and the last write has ended. */
  async pause() {
    if (this.isScanning) this.#stopInventory();
    // The first write does not wait for the reader, whose timeouts Android suspends in the
    // background. The second stores the reads that the reader still had in its buffer.
    await Promise.all([this.flush(), this.#readerStopped]);
    await this.flush();
  }

  /** Resolves to the write's error or `null`. Unsaved changes stay in memory for the next call. */
  async flush() {
    try {
      await this.#session.flush();
      this.#writeError = null;
    } catch (error) {
      this.#writeError = error;
      if (this.isScanning) this.#stopInventory();
    }
    this.#onChange({ isUrgent: !this.isScanning });
    return this.#writeError;
  }

  #stopInventory() {
    this.#session.status = SESSION_STATUS.PAUSED;
    clearInterval(this.#flushTimer);
    this.#onChange({ isUrgent: true });
    this.#readerStopped = this.#reader.stopInventory().then(() => {
      if (!this.isScanning) this.#unsubscribeFromReader();
    });
  }

  #subscribeToReader() {
    this.#unsubscribeFromReader();
    this.#unsubscribeFunctions = [
      this.#reader.onTag(tag => this.#handleTag(tag)),
      this.#reader.onDisconnect(() => this.pause()),
      this.#reader.onFault(error => this.#handleReaderError(error)),
    ];
  }

  #unsubscribeFromReader() {
    this.#unsubscribeFunctions.splice(0).forEach(unsubscribe => unsubscribe());
  }

  #handleTag(tag) {
    this.#rateMeter.countRead();
    if (this.#session.addRead(tag, this.#clock.getTime())) this.#onNewTag();
  }

  #handleReaderError(error) {
    this.#readerError = error;
    return this.pause();
  }
}
