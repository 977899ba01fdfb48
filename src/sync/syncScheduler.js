const FIRST_RETRY_DELAY_MS = 1000;

/** Also the longest retry delay. Polling covers a socket that is blocked or silently broken. */
export const POLL_INTERVAL_MS = 60000;

/**
 * Runs `runSync` on request and periodically, one run at a time, with exponential backoff.
 *
 * @param {() => Promise<?Error>} runSync Resolves to its failure, and never rejects.
 */
export const createSyncScheduler = runSync => {
  let isStarted = false;
  let failureCount = 0;
  let timer;
  let lastRun = Promise.resolve(null);
  let isRunQueued = false;

  const getDelay = () => {
    if (failureCount === 0) return POLL_INTERVAL_MS;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), POLL_INTERVAL_MS);
    // Jitter keeps phones from retrying together after a server restart.
    return delayMs * (0.5 + Math.random() / 2);
  };

  const startQueuedRun = async () => {
    isRunQueued = false;
    if (!isStarted) return null;
    clearTimeout(timer);
    const error = await runSync();
    failureCount = error ? failureCount + 1 : 0;
    if (isStarted) timer = setTimeout(requestSync, getDelay());
    return error;
  };

  /** Resolves to the outcome of a run that starts after this call. Requests share a queued run. */
  const requestSync = () => {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(startQueuedRun);
    }
    return lastRun;
  };

  return {
    requestSync,
    start: () => {
      isStarted = true;
    },
    stop: async () => {
      isStarted = false;
      clearTimeout(timer);
      await lastRun;
    },
  };
};
