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
 * Opens a draft session, and resolves to its ID.
 *
 * @param {object} request `{ listId, filter }` for a new check, or `{ sourceSessionIds }` for a
 *   Recount or Combine. It is refused with `scan_session_conflict` while a session is open, unless
 *   `replacedSessionId` names that session.
 * @param {import('../tasks/batches').TaskOptions} [task]
 */
export const createScanSession =
  ({ sourceSessionIds, listId, filter, replacedSessionId }, task) =>
  async (dispatch, getState, { clock, database, scanner, syncEngine }) => {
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

export const resumeScanSession =
  (sessionId, task) =>
  (dispatch, getState, { scanner }) =>
    scanner.resumeSession(sessionId, task);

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
