import { AppError } from '../domain/AppError';
import { canCarryOver, isReadStale } from '../domain/carryOver';
import { listFilterValues } from '../domain/filter';
import { compareObservations, findSupersedingSession } from '../domain/sessionHistory';
import { StepRunner } from '../tasks';
import { convertSourceResults } from './sourceLayout';
import { SourceMerger } from './SourceMerger';

/**
 * @typedef {object} CarryOverReview What the user must know before a Recount or Combine starts. It
 *   also has the counts, `isRepeatLikely` and `readPeriod` of a `MergeSummary`.
 * @property {import('../domain/records').ScanSession} session The draft.
 * @property {string[]} uncoveredNames The locations, or else groups, of the uncovered items.
 * @property {boolean} isStale The oldest read is over a day old.
 * @property {boolean} isSuperseded A later session covers the same items.
 */

/** Returns the aligned sessions, oldest first, whatever the order and repeats of `sessionIds`. */
export const getSourceSessions = (finishedSessions, sessionIds, now) => {
  const sessions = [...new Set(sessionIds)].sort().map(sessionId => {
    const session = finishedSessions.find(({ id }) => id === sessionId);
    if (canCarryOver(session, now)) return session;
    throw new AppError('scan_sources_unavailable', `Session ${sessionId} is deleted or expired`);
  });
  if (sessions.some(({ listId }) => listId !== sessions[0].listId)) {
    throw new RangeError(`sessionIds must belong to one list, received ${sessionIds}`);
  }
  return sessions.sort(compareObservations);
};

/** Names `items` by the field in which the sources are narrower than the new session. */
const listUncoveredNames = (items, { session, sources }) => {
  const isNarrower = (source, name) =>
    source.filter[name] !== null || (name === 'location' && source.uncountedLocations.length > 0);
  const field = ['location', 'group'].find(
    name => session.filter[name] === null && sources.some(source => isNarrower(source, name))
  );
  return field ? listFilterValues(items, field).map(({ value }) => value) : [];
};

/** @returns {?CarryOverReview} `null` if there is nothing to tell or ask. */
const buildReview = ({ uncoveredItems, ...summary }, draft, finishedSessions) => {
  const { session } = draft;
  const { readPeriod, missedCount, notedCount, removedCount, uncoveredCount } = summary;
  const hasReads = readPeriod !== null;
  const isStale = hasReads && isReadStale(readPeriod.firstReadAt, session.startedAt);
  const isSuperseded =
    hasReads && Boolean(findSupersedingSession({ ...session, readPeriod }, finishedSessions));
  const itemCount = missedCount + notedCount + removedCount + uncoveredCount;
  if (itemCount === 0 && !isStale && !isSuperseded) return null;

  const uncoveredNames = listUncoveredNames(uncoveredItems, draft);
  return { ...summary, session, uncoveredNames, isStale, isSuperseded };
};

/**
 * Resolves to the reads that the draft `session` takes from `sources`.
 *
 * @param {(review: CarryOverReview) => Promise<{ isCountedAgain: boolean }>} draft.confirmReview
 */
export const carrySourcesOver = async (resultRepository, draft, options) => {
  const { session, tagIndex, importOptions, sources, confirmReview } = draft;
  const merger = new SourceMerger(tagIndex);
  const steps = new StepRunner(2 * sources.length + 2, options);
  for (const source of sources) {
    const storedResults = await steps.runNext(step =>
      resultRepository.loadResults(source.id, step)
    );
    const results = await convertSourceResults(storedResults, tagIndex, importOptions, {
      signal: options?.signal,
    });
    await steps.runNext(step => merger.addSource(source, results, step));
  }

  const notesByEpc = await resultRepository.loadNotes(session.listId);
  const summary = await steps.runNext(step => merger.summarize(notesByEpc, step));
  const review = buildReview(summary, draft, resultRepository.listSessions());
  const answer = review ? await confirmReview(review) : { isCountedAgain: false };
  return steps.runNext(step => merger.listReads(answer, step));
};
