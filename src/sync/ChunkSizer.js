import { REQUEST_TIMEOUT_MS } from '../api/apiClient';
import { AppError } from '../domain/AppError';
import limits from '../domain/limits.json';
import { SLOW_LINK_CODE, TIMEOUT_CODE } from './syncStatus';

// About 40 KB when compressed, which takes 5 seconds at 64 kbit/s.
const INITIAL_ROW_COUNT = 1000;
const MIN_ROW_COUNT = 10;
const SHRINK_FACTOR = 4;
const FAST_REQUEST_MS = REQUEST_TIMEOUT_MS / 5;

/** Adapts the rows per request to what one direction of the link carries within the timeout. */
export class ChunkSizer {
  maxRowCount = INITIAL_ROW_COUNT;
  #timeoutCode;

  /** @param {string} [timeoutCode] The code of the error that reports a timeout. */
  constructor(timeoutCode = SLOW_LINK_CODE) {
    this.#timeoutCode = timeoutCode;
  }

  /** Resolves to the result of `sendRequest(rowCount)`, for up to `remainingRowCount` rows. */
  async transferChunk(remainingRowCount, sendRequest) {
    const rowCount = Math.min(remainingRowCount, this.maxRowCount);
    const startedAt = performance.now();
    try {
      const result = await sendRequest(rowCount);
      if (performance.now() - startedAt < FAST_REQUEST_MS) {
        const provenRowCount = Math.min(2 * rowCount, limits.maxChunkRowCount);
        this.maxRowCount = Math.max(this.maxRowCount, provenRowCount);
      }
      return result;
    } catch (error) {
      if (error.code !== TIMEOUT_CODE) throw error;
      this.maxRowCount = Math.max(Math.ceil(rowCount / SHRINK_FACTOR), MIN_ROW_COUNT);
      throw new AppError(this.#timeoutCode, `A chunk of ${rowCount} rows timed out`, {
        cause: error,
      });
    }
  }
}
