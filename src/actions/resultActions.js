import { calculateResultTotals } from '../domain/resultTotals';

/**
 * Resolves to the rows of a finished session and their totals.
 *
 * @param {import('../tasks/batches').TaskOptions & { onDownloadStart?: () => void }} [task]
 */
export const loadSessionResults =
  (sessionId, task = {}) =>
  async (dispatch, getState, { database, syncEngine }) => {
    if (!(await database.readResults(sessionId, task))) task.onDownloadStart?.();
    const results = await syncEngine.loadResults(sessionId, task);
    return { results, totals: await calculateResultTotals(results, { signal: task.signal }) };
  };
