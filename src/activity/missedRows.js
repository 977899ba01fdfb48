import { AppError } from '../domain/AppError';
import { listDecidingSessions } from '../domain/listState';
import { hasMisses } from '../domain/sessions';
import { sumObservations } from '../results/listState/computeListState';
import { throwIfCancelled } from '../tasks';

/** Resolves to `null` for an expected failure, which must not stop the change that is logged. */
const catchExpectedError = (promise, signal) =>
  promise.catch(error => {
    throwIfCancelled(signal);
    if (error instanceof AppError) return null;
    throw error;
  });

export const loadResultsIfAvailable = (resultRepository, sessionId, { signal } = {}) =>
  catchExpectedError(resultRepository.loadResults(sessionId, { signal }), signal);

/**
 * Resolves to the rows that the present state of `list` has as missing, or as found without a read.
 * `isCompared` is `false` if the items or results that decide this are unavailable.
 */
export const loadMissedRows = async (services, list, { signal } = {}) => {
  const sessions = listDecidingSessions(services.resultRepository.listSessions(), list);
  if (!sessions.some(hasMisses)) return { rows: [], isCompared: true };

  const totalPromise = sumObservations(services, list, sessions, { signal });
  const total = await catchExpectedError(totalPromise, signal);
  return { rows: total?.listMissedRows() ?? [], isCompared: total !== null };
};
