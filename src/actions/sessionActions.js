import { AppError } from '../domain/AppError';
import { canCarryOver, getSharedFilter } from '../domain/carryOver';
import { RECORD_TYPE } from '../domain/records';

const getList = (database, listId) => {
  const list = database.getRecord(RECORD_TYPE.STOCK_LIST, listId);
  if (!list) throw new AppError('scan_list_deleted', `List ${listId} does not exist`);
  return list;
};

// Sorted and distinct, so that the order and repeats of `sessionIds` do not matter.
const getSourceSessions = (database, sessionIds, now) => {
  const sessions = [...new Set(sessionIds)].sort().map(sessionId => {
    const session = database.getRecord(RECORD_TYPE.SCAN_SESSION, sessionId);
    if (session && canCarryOver(session, now)) return session;
    throw new AppError('scan_sources_unavailable', `Session ${sessionId} is deleted or expired`);
  });
  if (sessions.some(({ listId }) => listId !== sessions[0].listId)) {
    throw new RangeError(`sessionIds must belong to one list, received ${sessionIds}`);
  }
  return sessions.sort((first, second) => first.finishedAt - second.finishedAt);
};

/**
 * Loads a session into the scanner, and resolves to its ID.
 *
 * @param {object} request `{ listId, filter }` for a new check, `{ sourceSessionIds }` for a
 *   Recount or Combine, or `{ sessionId }` to resume. The first two reject with
 *   `scan_session_conflict` while a session is open, unless `replacedSessionId` names it.
 * @param {import('../tasks/batches').TaskOptions} [task]
 */
export const openScanSession =
  ({ sessionId, sourceSessionIds, listId, filter, replacedSessionId }, task) =>
  async (dispatch, getState, { clock, database, scanner, syncEngine }) => {
    if (sessionId) {
      await scanner.resumeSession(sessionId, task);
      return sessionId;
    }
    if (!sourceSessionIds) {
      const list = getList(database, listId);
      return scanner.createSession({ list, filter, replacedSessionId }, task);
    }

    const sourceSessions = getSourceSessions(database, sourceSessionIds, clock.getTime());
    const options = {
      list: getList(database, sourceSessions[0].listId),
      filter: getSharedFilter(sourceSessions),
      sourceSessions,
      loadResults: syncEngine.loadResults,
      replacedSessionId,
    };
    return scanner.createSession(options, task);
  };

export const finishScanSession =
  (sessionId, task) =>
  (dispatch, getState, { scanner }) =>
    scanner.finishSession(sessionId, task);

export const releaseScanSession =
  sessionId =>
  (dispatch, getState, { scanner }) =>
    scanner.releaseSession(sessionId);

/** Deletes a finished session, or discards an open one. */
export const deleteScanSession =
  sessionId =>
  (dispatch, getState, { scanner }) =>
    scanner.deleteSession(sessionId);
