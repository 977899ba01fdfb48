import { getSourceRelation, SOURCE_RELATION } from './carryOver';
import { coversFilter, isWholeFile } from './filter';
import { getObservationPeriod, listObservingSessions } from './sessionHistory';
import { EDIT_PERIOD_MS } from './sessions';
import { coversWholeFile } from './sessionScope';
import { countsProducts } from './tagEncoding';

/* The functions here take aligned sessions. */

/**
 * @typedef {object} ListState The newest observation of each item of a list, added up. Like a
 *   session, it has the `counts` and the `summary` that `getVerdict` takes.
 * @property {{ matched: number, missing: number }} counts
 * @property {import('./verdict').ResultSummary} summary
 * @property {number} uncheckedCount Items, or units of a barcode list, without an observation.
 * @property {?import('./readPeriod').ReadPeriod} period From the oldest observation to the newest.
 * @property {?string} sessionId The one session, if any, that has every unexplained item or, without
 *   those, every observation.
 */

/** No observation of `session` is later than this. A manual find can follow Finish. */
export const getLatestObservationTime = session =>
  session.revision > 1 && session.summary?.manualFindCount !== 0
    ? session.finishedAt + EDIT_PERIOD_MS
    : getObservationPeriod(session).lastReadAt;

/** Takes the least overlap that the counts of the two sessions allow. */
const isRepeatOf = ({ counts }, { counts: otherCounts }) =>
  getSourceRelation({
    sharedCount: counts.matched - otherCounts.missing,
    earlierOnlyCount: counts.missing,
    laterOnlyCount: otherCounts.missing,
  }) === SOURCE_RELATION.REPEAT;

/** After a refresh, an item that `source` missed can be outside the filter of its `recount`. */
const canOmitMisses = (recount, source) =>
  source.counts.missing > 0 &&
  source.snapshotId !== recount.snapshotId &&
  !isWholeFile(recount.filter);

/**
 * A Recount or Combine has every find of its sources, so it stands for them: the misses of one part
 * of a count are no losses. A source that counted the same stock again keeps its misses.
 */
const listReplacedIds = sessions => {
  const sessionsById = new Map(sessions.map(session => [session.id, session]));
  return sessions.flatMap(session => {
    const sources = session.sourceSessions.map(({ id }) => sessionsById.get(id)).filter(Boolean);
    if (sources.length === 1 && canOmitMisses(session, sources[0])) return [];
    const isRepeat = source => {
      const others = sources.filter(
        other => other !== source && coversFilter(other.filter, source.filter)
      );
      return others.length > 0 && others.every(other => isRepeatOf(source, other));
    };
    return sources
      .filter(source => source.counts.missing === 0 || !isRepeat(source))
      .map(({ id }) => id);
  });
};

const getFirstReadTime = session => getObservationPeriod(session).firstReadAt;

/** A Remap between tags and barcodes leaves no common key with the earlier sessions. */
const listComparableSessions = (sessions, list) =>
  listObservingSessions(sessions, list.id).filter(
    session => countsProducts(session) === countsProducts(list.importOptions)
  );

/** Returns the whole-file session whose oldest read is the latest. */
const findLastWholeFileSession = sessions =>
  sessions
    .filter(coversWholeFile)
    .sort((first, second) => getFirstReadTime(second) - getFirstReadTime(first))[0];

/** Returns the sessions that can hold the newest observation of an item of `list`, newest first. */
export const listDecidingSessions = (allSessions, list) => {
  const comparableSessions = listComparableSessions(allSessions, list);
  const replacedIds = new Set(listReplacedIds(comparableSessions));
  const sessions = comparableSessions.filter(({ id }) => !replacedIds.has(id));
  const wholeFileSession = findLastWholeFileSession(sessions);
  if (!wholeFileSession) return sessions;

  const cutoffTime = getFirstReadTime(wholeFileSession);
  return sessions.filter(
    session => session === wholeFileSession || getLatestObservationTime(session) > cutoffTime
  );
};

/** Returns the `events` after which no whole-file check has read the stock of `list` afresh. */
export const listUnsettledEvents = (events, sessions, list) => {
  if (events.length === 0) return events;
  const session = findLastWholeFileSession(listComparableSessions(sessions, list));
  return events.filter(({ occurredAt }) => !session || getFirstReadTime(session) <= occurredAt);
};
