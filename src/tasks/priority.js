import { waitForTimeout } from './batches';

const IDLE_PERIOD_MS = 400;
const POLL_INTERVAL_MS = 100;

let lastForegroundWorkAt = -Infinity;

const isForegroundBusy = () => Math.abs(Date.now() - lastForegroundWorkAt) < IDLE_PERIOD_MS;

/** Records that a task for which the user waits has made progress. */
export const reportForegroundWork = () => {
  lastForegroundWorkAt = Date.now();
};

/**
 * Resolves once no such task has made progress for a while, so that background work does not halve
 * its speed. It cannot deadlock: a task that waits for the background makes no progress.
 */
export const waitForIdleForeground = async () => {
  while (isForegroundBusy()) await waitForTimeout(POLL_INTERVAL_MS);
};
