import { AppError } from '../domain/AppError';

const BATCH_SIZE = 500;
const TIME_SLICE_MS = 30;

export const CANCELLED_CODE = 'cancelled';

/**
 * @typedef {object} TaskOptions
 * @property {AbortSignal} [signal]
 * @property {(fraction: number) => any} [onProgress] Receives values from 0 to 1. If it returns a
 *   promise, the task waits for it.
 */

export const throwIfCancelled = signal => {
  if (signal?.aborted) throw new AppError(CANCELLED_CODE, 'The task signal was aborted');
};

export const waitForTimeout = delayMs =>
  new Promise(resolve => {
    setTimeout(resolve, delayMs);
  });

/**
 * Returns an async function to await between units of work, with the fraction that is done. It
 * yields to the event loop once per time slice and throws when `signal` is aborted.
 *
 * Android suspends timers in the background, so work that must finish there cannot use it.
 *
 * @param {TaskOptions} [options]
 */
export const createYieldFunction = ({ signal, onProgress } = {}, timeSliceMs = TIME_SLICE_MS) => {
  let sliceStartedAt = performance.now();
  return async fraction => {
    if (performance.now() - sliceStartedAt >= timeSliceMs) {
      await onProgress?.(fraction);
      await waitForTimeout(0);
      sliceStartedAt = performance.now();
    }
    throwIfCancelled(signal);
  };
};

/**
 * Calls `callback(element, index)` for each element without blocking the event loop.
 *
 * @param {TaskOptions} [options]
 */
export const forEachInBatches = async (elements, callback, options) => {
  const yieldIfDue = createYieldFunction(options);
  for (let startIndex = 0; startIndex < elements.length; startIndex += BATCH_SIZE) {
    await yieldIfDue(startIndex / elements.length);
    const endIndex = Math.min(startIndex + BATCH_SIZE, elements.length);
    for (let index = startIndex; index < endIndex; index += 1) callback(elements[index], index);
  }
};
