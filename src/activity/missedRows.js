import { AppError } from '../domain/AppError';
import { CATEGORY } from '../domain/classification';
import { hasReads } from '../domain/sessions';
import {
  coversScope,
  createScopePredicate,
  createUncountedPredicate,
} from '../domain/sessionScope';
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
    if (!sessions.some(laterSession => coversScope(laterSession, session))) sessions.push(session);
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

  for (const session of listLatestSessions(resultRepository, listId)) {
    const { id, counts } = session;
    const isUncounted = createUncountedPredicate(session);
    const inspectRow = row => {
      if (row.category === CATEGORY.EXTRA) laterExtraEpcs.add(row.epc);
      if (row.category !== CATEGORY.MISSING || laterExtraEpcs.has(row.epc)) return;
      if (!isUncounted(row) && !laterPredicates.some(isInScope => isInScope(row))) rows.push(row);
    };
    if (counts.missing + counts.extra > 0) {
      const results = await loadResultsIfAvailable(resultRepository, id, { signal });
      await forEachInBatches(results ?? [], inspectRow, { signal });
      isCompared &&= results !== null;
    }
    laterPredicates.push(createScopePredicate(session));
  }
  return { rows, isCompared };
};
