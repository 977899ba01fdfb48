import { millisecondsInDay } from 'date-fns/constants';

import { getObservationPeriod } from './sessionHistory';
import { isFinished } from './sessions';

const MAX_SOURCE_AGE_MS = 30 * millisecondsInDay;

/** An older read may no longer show that the item is in stock, so the user is told its age. */
export const isReadStale = (readAt, now) => now - readAt > millisecondsInDay;

/** Tells whether a Recount or a Combine can start from the aligned `session`. */
export const canCarryOver = (session, now) =>
  isFinished(session) && now - getObservationPeriod(session).firstReadAt <= MAX_SOURCE_AGE_MS;

/** Returns the sessions that can be combined with another session of the same list. */
export const listCombinableSessions = (sessions, now) => {
  const candidates = sessions.filter(session => canCarryOver(session, now));
  return candidates.filter(session =>
    candidates.some(other => other !== session && other.listId === session.listId)
  );
};

/** What a source found of a tag that it covered. */
export const OUTCOME = { MATCHED: 1, MISSED: 2 };

export const SOURCE_RELATION = { REPEAT: 'repeat', PARTS: 'parts', UNCLEAR: 'unclear' };

/**
 * Tells how a later source relates to an earlier one, from their finds among the items that both
 * cover. In a repeat each found more than half of the other's finds, and in parts neither did.
 *
 * @param {{ sharedCount: number, earlierOnlyCount: number, laterOnlyCount: number }} finds
 */
export const getSourceRelation = ({ sharedCount, earlierOnlyCount, laterOnlyCount }) => {
  if (sharedCount > Math.max(earlierOnlyCount, laterOnlyCount)) return SOURCE_RELATION.REPEAT;
  const isPart = laterOnlyCount > 0 && sharedCount <= Math.min(earlierOnlyCount, laterOnlyCount);
  return isPart ? SOURCE_RELATION.PARTS : SOURCE_RELATION.UNCLEAR;
};
