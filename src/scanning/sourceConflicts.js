import { getSourceRelation, OUTCOME, SOURCE_RELATION } from '../domain/carryOver';
import { getObservationPeriod } from '../domain/sessionHistory';
import { forEachInBatches } from '../tasks';

/* A conflict is `{ tag, sources }`: a tag of `SourceMerger`, and the sources that missed it later. */

const countFinds = (earlierOutcomes, laterOutcomes) => {
  const finds = { sharedCount: 0, earlierOnlyCount: 0, laterOnlyCount: 0 };
  for (let index = 0; index < earlierOutcomes.length; index += 1) {
    const earlier = earlierOutcomes[index];
    const later = laterOutcomes[index];
    if (earlier === OUTCOME.MATCHED && later === OUTCOME.MATCHED) finds.sharedCount += 1;
    else if (earlier === OUTCOME.MATCHED && later === OUTCOME.MISSED) finds.earlierOnlyCount += 1;
    else if (earlier === OUTCOME.MISSED && later === OUTCOME.MATCHED) finds.laterOnlyCount += 1;
  }
  return finds;
};

const getRelation = (finder, source) => {
  if (!finder.relations.has(source)) {
    finder.relations.set(source, getSourceRelation(countFinds(finder.outcomes, source.outcomes)));
  }
  return finder.relations.get(source);
};

/** Returns those of `sources` that missed a tag after its last read, oldest first. */
export const listLaterMisses = (sources, { index, finder, lastReadAt }) => {
  if (!finder) return [];
  // A source before the finder also counts if the finder only carries a read older than it.
  const isLater = ({ index: sourceIndex, session }) =>
    sourceIndex > finder.index
      ? lastReadAt <= session.finishedAt
      : lastReadAt < getObservationPeriod(session).firstReadAt;
  return sources.filter(source => source.outcomes[index] === OUTCOME.MISSED && isLater(source));
};

/**
 * Chooses the source that decides each conflict, and tells whether one is a repeat. Among several
 * counts of the stock, the parts of one count do not decide against each other.
 */
export const resolveConflicts = async (conflicts, options) => {
  const sourcesByTag = new Map();
  let isRepeatLikely = false;
  const assignOtherCount = ({ tag, sources }) => {
    for (const source of sources) {
      const relation = getRelation(tag.finder, source);
      if (relation === SOURCE_RELATION.REPEAT) isRepeatLikely = true;
      if (relation !== SOURCE_RELATION.PARTS) sourcesByTag.set(tag, source);
    }
  };
  const assignLast = ({ tag, sources }) => sourcesByTag.set(tag, sources.at(-1));

  await forEachInBatches(conflicts, assignOtherCount, options);
  if (sourcesByTag.size === 0) await forEachInBatches(conflicts, assignLast, options);
  return { sourcesByTag, isRepeatLikely };
};
