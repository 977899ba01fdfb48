import { listEarlierChecks } from '../domain/checkHistory';
import { CATEGORY } from '../domain/classification';
import { createFilterPredicate } from '../domain/filter';
import { RECORD_TYPE } from '../domain/records';
import { forEachInBatches } from '../tasks';

/**
 * @typedef {object} PreviousOutcome What the previous check that covered an item found.
 * @property {boolean} wasMissing
 * @property {number} finishedAt
 */

/** Resolves to no rows for results that are neither on this device nor reachable. */
const loadAvailableResults = async (syncEngine, sessionId, task) => {
  try {
    return await syncEngine.loadResults(sessionId, task);
  } catch (error) {
    if (error.code === 'results_unavailable_offline') return [];
    throw error;
  }
};

/**
 * Looks each missing item up in the latest earlier check whose filter covers it. Manual finds are
 * included, because an undo makes them missing again.
 *
 * @returns {Promise<Map<string, PreviousOutcome>>} By EPC, where the outcome is known.
 */
export const loadPreviousOutcomes =
  ({ session, results }, task) =>
  async (dispatch, getState, { database, syncEngine }) => {
    const outcomesByEpc = new Map();
    let uncoveredRows = results.filter(
      row => row.category === CATEGORY.MISSING || row.foundManually
    );

    for (const check of listEarlierChecks(session, database.getRecords(RECORD_TYPE.SCAN_SESSION))) {
      const isCovered = createFilterPredicate(check.filter);
      const coveredEpcs = new Set();
      const remainingRows = [];
      const assignRow = row =>
        isCovered(row) ? coveredEpcs.add(row.epc) : remainingRows.push(row);
      await forEachInBatches(uncoveredRows, assignRow, task);
      uncoveredRows = remainingRows;
      if (coveredEpcs.size === 0) continue;

      const recordOutcome = ({ epc, category }) => {
        if (!coveredEpcs.has(epc)) return;
        const wasMissing = category === CATEGORY.MISSING;
        outcomesByEpc.set(epc, { wasMissing, finishedAt: check.finishedAt });
      };
      const earlierResults = await loadAvailableResults(syncEngine, check.id, task);
      await forEachInBatches(earlierResults, recordOutcome, task);
    }
    return outcomesByEpc;
  };

/**
 * Looks each unknown tag up in the user's other lists, most recently refreshed first.
 *
 * @returns {Promise<Map<string, string>>} The name of the list that holds a tag, by EPC.
 */
export const loadOtherListNames =
  ({ session, results }, task) =>
  async (dispatch, getState, { database }) => {
    const listNamesByEpc = new Map();
    const unresolvedEpcs = new Set(
      results.filter(row => row.category === CATEGORY.UNKNOWN).map(row => row.epc)
    );
    const otherLists = database
      .getRecords(RECORD_TYPE.STOCK_LIST)
      .filter(({ id }) => id !== session.listId)
      .sort((first, second) => second.lastRefreshedAt - first.lastRefreshedAt);

    for (const { name, snapshotId } of otherLists) {
      if (unresolvedEpcs.size === 0) break;
      const resolveEpc = ({ epc }) => {
        if (unresolvedEpcs.delete(epc)) listNamesByEpc.set(epc, name);
      };
      await forEachInBatches(await database.readItems(snapshotId, task), resolveEpc, task);
    }
    return listNamesByEpc;
  };
