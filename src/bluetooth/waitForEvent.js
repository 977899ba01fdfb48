import { throwIfCancelled } from '../tasks';

export const TIMED_OUT = Symbol('timedOut');

/**
 * Settles as `subscribe` decides, or resolves to `TIMED_OUT` after `timeoutMs`, or throws the
 * cancellation error when `signal` aborts. It always unsubscribes and clears its timer.
 *
 * @param {(resolve: Function, reject: Function) => (() => void) | void} subscribe
 * @param {{ timeoutMs: number, signal?: AbortSignal }} options
 */
export const waitForEvent = async (subscribe, { timeoutMs, signal }) => {
  throwIfCancelled(signal);
  let timer;
  let handleAbort;
  let unsubscribe;
  try {
    const result = await new Promise((resolve, reject) => {
      timer = setTimeout(() => resolve(TIMED_OUT), timeoutMs);
      handleAbort = resolve;
      signal?.addEventListener('abort', handleAbort);
      unsubscribe = subscribe(resolve, reject);
    });
    throwIfCancelled(signal);
    return result;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', handleAbort);
    unsubscribe?.();
  }
};

/** Uses no timer unless `delayMs` is positive, because Android suspends timers in the background. */
export const waitForDelay = async (delayMs, signal) => {
  if (delayMs > 0) await waitForEvent(() => {}, { timeoutMs: delayMs, signal });
};
