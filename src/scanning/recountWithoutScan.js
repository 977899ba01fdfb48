import { StepRunner } from '../tasks';

/**
 * Opens the Recount that `request` describes and finishes it at once. It stays open instead, after
 * `request.confirmReview`, if the list has gained items that no read covers or the reads are stale.
 *
 * @returns {Promise<{ sessionId: string, isFinished: boolean }>}
 */
export const recountWithoutScan = async (scanner, request, options) => {
  let needsScan = false;
  const confirmReview = review => {
    needsScan = review.uncoveredCount > 0 || review.isStale;
    return needsScan ? request.confirmReview(review) : { isCountedAgain: false };
  };

  const steps = new StepRunner(2, options);
  const sessionId = await steps.runNext(step =>
    scanner.createSession({ ...request, confirmReview }, step)
  );
  if (needsScan) return { sessionId, isFinished: false };

  try {
    await steps.runNext(step => scanner.finishSession(sessionId, step));
    return { sessionId, isFinished: true };
  } finally {
    await scanner.releaseSession(sessionId);
  }
};
