import { listEarlierSessions } from '../domain/sessionHistory';
import { CATEGORY } from '../domain/classification';
import { createGtinDecoder } from '../domain/gtin';
import { RECORD_TYPE } from '../domain/records';
import { createScopePredicate } from '../domain/sessionScope';
import { countsProducts } from '../domain/tagEncoding';
import { RESULTS_OFFLINE_CODE } from '../sync';
import { forEachInBatches } from '../tasks';

/**
 * @typedef {object} PreviousOutcome What the previous session that covered an item found.
 * @property {'missing' | 'complete' | 'read' | 'manual'} kind A product is complete or missing.
 * @property {number} time Of the read, also a carried one, or else of the session's Finish.
 */

/** @returns {PreviousOutcome} */
const getOutcome = ({ category, foundManually, lastReadAt }, { finishedAt, clockShiftMs = 0 }) => {
  if (category === CATEGORY.MISSING) return { kind: 'missing', time: finishedAt };
  if (category === null) return { kind: 'complete', time: finishedAt };
  return { kind: foundManually ? 'manual' : 'read', time: lastReadAt + clockShiftMs };
};

/** Resolves to no rows for results that are neither on this device nor reachable. */
const loadAvailableResults = async (resultRepository, sessionId, options) => {
  try {
    return await resultRepository.loadResults(sessionId, options);
  } catch (error) {
    if (error.code === RESULTS_OFFLINE_CODE) return [];
    throw error;
  }
};

/**
 * Looks each missing item up in the latest earlier session whose scope covers it. Manual finds are
 * included, because an undo makes them missing again.
 *
 * @returns {Promise<Map<string, PreviousOutcome>>} By EPC, where the outcome is known.
 */
export const loadPreviousOutcomes = async ({ resultRepository }, { session, results }, options) => {
  const outcomesByEpc = new Map();
  let uncoveredRows = results.filter(row => row.category === CATEGORY.MISSING || row.foundManually);

  for (const earlierSession of listEarlierSessions(session, resultRepository.listSessions())) {
    const isCovered = createScopePredicate(earlierSession);
    const coveredEpcs = new Set();
    const remainingRows = [];
    const assignRow = row => (isCovered(row) ? coveredEpcs.add(row.epc) : remainingRows.push(row));
    await forEachInBatches(uncoveredRows, assignRow, options);
    uncoveredRows = remainingRows;
    if (coveredEpcs.size === 0) continue;

    const recordOutcome = row => {
      if (coveredEpcs.has(row.epc)) outcomesByEpc.set(row.epc, getOutcome(row, earlierSession));
    };
    const earlierResults = await loadAvailableResults(resultRepository, earlierSession.id, options);
    await forEachInBatches(earlierResults, recordOutcome, options);
  }
  return outcomesByEpc;
};

/**
 * Looks each unknown tag up in the user's other lists, most recently refreshed first.
 *
 * @returns {Promise<Map<string, string>>} The name of the list that holds a tag, by EPC.
 */
export const loadOtherListNames = async ({ database }, { session, results }, options) => {
  const listNamesByEpc = new Map();
  const unresolvedEpcs = new Set(
    results.filter(row => row.category === CATEGORY.UNKNOWN).map(row => row.epc)
  );
  const otherLists = database
    .getRecords(RECORD_TYPE.STOCK_LIST)
    .filter(({ id }) => id !== session.listId)
    .sort((first, second) => second.lastRefreshedAt - first.lastRefreshedAt);
  const decodeGtin = createGtinDecoder();

  for (const { name, snapshotId, importOptions } of otherLists) {
    if (unresolvedEpcs.size === 0) break;
    const itemEpcs = new Set();
    const resolveEpc = epc => {
      if (!itemEpcs.has(countsProducts(importOptions) ? decodeGtin(epc) : epc)) return;
      unresolvedEpcs.delete(epc);
      listNamesByEpc.set(epc, name);
    };
    const items = await database.readItems(snapshotId, options);
    await forEachInBatches(items, ({ epc }) => itemEpcs.add(epc), options);
    await forEachInBatches([...unresolvedEpcs], resolveEpc, options);
  }
  return listNamesByEpc;
};
