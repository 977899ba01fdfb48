import { isWholeFile } from './filter';
import { listFinishedSessions } from './sessions';

const TREND_LENGTH = 6;

const listSessionsOfList = (sessions, listId) =>
  listFinishedSessions(sessions.filter(session => session.listId === listId));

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
 * Returns the sessions of the same list that finished before `session`, newest first. The sessions
 * that it recounts or combines are parts of the same count, so they are not earlier sessions.
 */
export const listEarlierSessions = (session, sessions) => {
  const originIds = collectOriginIds(session, sessions);
  return listSessionsOfList(sessions, session.listId).filter(
    ({ id, finishedAt }) => finishedAt <= session.finishedAt && !originIds.has(id)
  );
};

/**
 * Returns the latest whole-file sessions of a list, oldest first. A recount or a combination stands
 * in for its sources, which would otherwise show as losses.
 */
export const listTrendSessions = (sessions, listId) => {
  const candidates = listSessionsOfList(sessions, listId).filter(({ filter }) =>
    isWholeFile(filter)
  );
  const sourceIds = new Set(
    candidates.flatMap(session => session.sourceSessions.map(({ id }) => id))
  );
  return candidates
    .filter(({ id }) => !sourceIds.has(id))
    .slice(0, TREND_LENGTH)
    .reverse();
};
