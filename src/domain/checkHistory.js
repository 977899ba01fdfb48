import { isWholeFile } from './filter';
import { SESSION_STATUS } from './records';

const TREND_LENGTH = 6;

const listFinishedSessions = (sessions, listId) =>
  sessions
    .filter(session => session.listId === listId && session.status === SESSION_STATUS.FINISHED)
    .sort((first, second) => second.finishedAt - first.finishedAt);

/** Returns the ID of `session` and of every session that its reads were carried over from. */
const collectOriginIds = (session, sessions) => {
  const sessionsById = new Map([...sessions, session].map(entry => [entry.id, entry]));
  const originIds = new Set([session.id]);
  // A Set iterator also visits the entries that are added during the loop.
  for (const id of originIds) {
    sessionsById.get(id)?.sourceSessions.forEach(source => originIds.add(source.id));
  }
  return originIds;
};

/**
 * Returns the checks of the same list that finished before `session`, newest first. The sessions
 * that it recounts or combines are parts of the same count, so they are not earlier checks.
 */
export const listEarlierChecks = (session, sessions) => {
  const originIds = collectOriginIds(session, sessions);
  return listFinishedSessions(sessions, session.listId).filter(
    ({ id, finishedAt }) => finishedAt <= session.finishedAt && !originIds.has(id)
  );
};

/**
 * Returns the latest whole-file checks of a list, oldest first. A recount or a combination stands
 * in for its sources, which would otherwise show as losses.
 */
export const listTrendChecks = (sessions, listId) => {
  const checks = listFinishedSessions(sessions, listId).filter(({ filter }) => isWholeFile(filter));
  const sourceIds = new Set(checks.flatMap(check => check.sourceSessions.map(({ id }) => id)));
  return checks
    .filter(({ id }) => !sourceIds.has(id))
    .slice(0, TREND_LENGTH)
    .reverse();
};
