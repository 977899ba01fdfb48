import { AppError } from '../domain/AppError';
import { CATEGORY } from '../domain/classification';
import { coversFilter, createFilterPredicate } from '../domain/filter';
import { hasReads } from '../domain/sessions';
import { forEachInBatches, throwIfCancelled } from '../tasks';

/** Resolves to `null` for an expected failure, which must not stop the change that is logged. */
export const loadResultsIfAvailable = (resultRepository, sessionId, { signal } = {}) =>
  resultRepository.loadResults(sessionId, { signal }).catch(error => {
    throwIfCancelled(signal);
    if (error instanceof AppError) return null;
    throw error;
  });

/** Returns the checks of a list that no later one covers, newest first. */
const listLatestSessions = (resultRepository, listId) => {
  const sessions = [];
  for (const session of resultRepository.listSessions()) {
    if (session.listId !== listId || !hasReads(session)) continue;
    if (!sessions.some(({ filter }) => coversFilter(filter, session.filter))) {
      sessions.push(session);
    }
  }
  return sessions;
};

/**
 * Resolves to the result rows that the latest check to cover them has missed. `isCompared` is
 * `false` if the results of one of those checks are unavailable.
 */
export const loadMissedRows = async (resultRepository, listId, { signal } = {}) => {
  const rows = [];
  const laterPredicates = [];
  const laterExtraEpcs = new Set();
  let isCompared = true;
  const inspectRow = row => {
    if (row.category === CATEGORY.EXTRA) laterExtraEpcs.add(row.epc);
    if (row.category !== CATEGORY.MISSING || laterExtraEpcs.has(row.epc)) return;
    if (!laterPredicates.some(isInFilter => isInFilter(row))) rows.push(row);
  };

  for (const { id, counts, filter } of listLatestSessions(resultRepository, listId)) {
    if (counts.missing + counts.extra > 0) {
      const results = await loadResultsIfAvailable(resultRepository, id, { signal });
      await forEachInBatches(results ?? [], inspectRow, { signal });
      isCompared &&= results !== null;
    }
    laterPredicates.push(createFilterPredicate(filter));
  }
  return { rows, isCompared };
};
