import { FILTER_FIELDS, WHOLE_FILE_FILTER } from './filter';
import { isFinished } from './sessions';
import { normalizeText } from './text';

/** An older read no longer shows that the item is in stock, so counting it would hide a loss. */
const MAX_READ_AGE_MS = 24 * 60 * 60 * 1000;

export const isReadExpired = (readAt, now) => now - readAt > MAX_READ_AGE_MS;

/** Tells whether a Recount or a Combine can start from `session`. */
export const canCarryOver = (session, now) =>
  isFinished(session) && !isReadExpired(session.finishedAt, now);

/** Returns the sessions that can be combined with another session of the same list. */
export const listCombinableSessions = (sessions, now) => {
  const candidates = sessions.filter(session => canCarryOver(session, now));
  return candidates.filter(session =>
    candidates.some(other => other !== session && other.listId === session.listId)
  );
};

const getValueKey = value => (value === null ? null : normalizeText(value));

const isSameFilter = (first, second) =>
  FILTER_FIELDS.every(field => getValueKey(first[field]) === getValueKey(second[field]));

/** Returns the filter that all of `sessions` have, or the whole-file filter if they differ. */
export const getSharedFilter = sessions => {
  const [{ filter }] = sessions;
  return sessions.every(session => isSameFilter(session.filter, filter))
    ? filter
    : WHOLE_FILE_FILTER;
};
