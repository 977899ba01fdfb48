import { hasReads, listFinishedSessions } from './sessions';
import { coversScope } from './sessionScope';

/* The functions here take aligned sessions. */

/**
 * Returns when `session` looked at the stock. A carried read keeps its time, so a session that
 * combines old ones is as old as they are.
 *
 * @returns {import('./readPeriod').ReadPeriod}
 */
export const getObservationPeriod = ({ readPeriod, finishedAt }) =>
  readPeriod ?? { firstReadAt: finishedAt, lastReadAt: finishedAt };

/** Sorts the session with the oldest observations first. */
export const compareObservations = (first, second) =>
  getObservationPeriod(first).lastReadAt - getObservationPeriod(second).lastReadAt ||
  first.finishedAt - second.finishedAt;

export const sortNewestFirst = sessions =>
  [...sessions].sort((first, second) => compareObservations(second, first));

/** Returns the sessions of a list that read a tag, with the newest observations first. */
export const listObservingSessions = (sessions, listId) =>
  sortNewestFirst(sessions.filter(session => session.listId === listId && hasReads(session)));

const supersedes = (candidate, session) => {
  if (candidate.listId !== session.listId) return false;
  if (candidate.sourceSessions.some(({ id }) => id === session.id)) return true;
  return (
    hasReads(candidate) &&
    getObservationPeriod(candidate).firstReadAt > getObservationPeriod(session).lastReadAt &&
    coversScope(candidate, session)
  );
};

/**
 * Returns the first of `sessions` that is newer evidence on every item of `session`: one that
 * recounts or combines it, or one that covers its items and whose reads are all later. Sessions
 * that ran at the same time do not supersede each other.
 */
export const findSupersedingSession = (session, sessions) =>
  sessions.find(candidate => supersedes(candidate, session));

/** Returns a function that lists the IDs of a session and of all that its reads were carried from. */
const createOriginLister = sessions => {
  const sessionsById = new Map(sessions.map(session => [session.id, session]));
  return session => {
    const originIds = new Set([session.id, ...session.sourceSessions.map(({ id }) => id)]);
    // A Set iterator also visits the entries that are added during the loop.
    for (const id of originIds) {
      sessionsById.get(id)?.sourceSessions.forEach(source => originIds.add(source.id));
    }
    return [...originIds];
  };
};

/** Returns each `countedBy` of `session` and of all that its reads were carried from, sorted. */
export const listOperatorNames = (session, sessions) => {
  const originIds = new Set(createOriginLister(sessions)(session));
  const origins = [session, ...sessions.filter(({ id }) => originIds.has(id))];
  return [...new Set(origins.map(({ countedBy }) => countedBy).filter(Boolean))].sort();
};

/**
 * Returns the sessions that looked at the list before `session`, newest first. Sessions that share
 * an origin with it are parts of the same count, so they are not earlier sessions.
 */
export const listEarlierSessions = (session, sessions) => {
  const listOriginIds = createOriginLister(sessions);
  const originIds = new Set(listOriginIds(session));
  const isEarlier = candidate =>
    compareObservations(candidate, session) <= 0 &&
    !listOriginIds(candidate).some(id => originIds.has(id));
  return listObservingSessions(listFinishedSessions(sessions), session.listId).filter(isEarlier);
};
