import { v4 as createUuid } from 'uuid';

import { AppError } from '../domain/AppError';
import { getSharedFilter } from '../domain/filter';
import { canCountByLocation } from '../domain/locationProgress';
import { SESSION_STATUS } from '../domain/records';
import { StepRunner } from '../tasks';
import { carrySourcesOver, getSourceSessions } from './carrySourcesOver';
import { getListFields, requireList, restoreReads } from './sessionLoading';
import { getLiveSession } from './snapshot';
import { mergeCountedLocations } from './sourcePeaks';
import { TagIndex } from './TagIndex';

/**
 * Builds a draft against the current version of its list, without writing to storage.
 *
 * @param {object} request `{ listId, filter }`, or `{ sourceSessionIds, confirmReview }` to carry
 *   the tags of those sessions over. With `isByLocation`, a check that has locations goes through them.
 */
export const buildDraft = async ({ clock, database, resultRepository }, request, options) => {
  const now = clock.getTime();
  const { sourceSessionIds = [], confirmReview } = request;
  const sources = getSourceSessions(resultRepository.listSessions(), sourceSessionIds, now);
  const { listId } = sources[0] ?? request;
  const filter = request.filter ?? getSharedFilter(sources.map(source => source.filter));
  const list = requireList(database, listId);

  const steps = new StepRunner(4, options);
  const { tagEncoding } = list.importOptions;
  const items = await steps.runNext(step => database.readItems(list.snapshotId, step));
  const locationFields = {
    isByLocation: Boolean(request.isByLocation) && canCountByLocation(items, filter),
    countedLocations: mergeCountedLocations(sources),
  };
  const tagIndex = await steps.runNext(step =>
    TagIndex.create({ filter, tagEncoding, ...locationFields }, items, step)
  );
  if (!items.some(tagIndex.isInFilter)) {
    const message = `No item of list ${listId} matches filter ${JSON.stringify(filter)}`;
    throw new AppError('scan_filter_empty', message, { details: { listId } });
  }

  const session = {
    id: createUuid(),
    ...getListFields(list),
    countedBy: null,
    filter,
    ...locationFields,
    uncountedLocations: [],
    status: SESSION_STATUS.DRAFT,
    startedAt: now,
    finishedAt: null,
    counts: tagIndex.counter.getCounts(),
    summary: null,
    readPeriod: null,
    sourceSessions: sources.map(source => ({
      id: source.id,
      finishedAt: source.finishedAt,
      filter: source.filter,
    })),
    revision: 1,
  };
  let carriedReads = [];
  if (sources.length > 0) {
    const draft = { session, tagIndex, importOptions: list.importOptions, sources, confirmReview };
    carriedReads = await steps.runNext(step => carrySourcesOver(resultRepository, draft, step));
    await steps.runNext(step => restoreReads(tagIndex, carriedReads, step));
  }
  tagIndex.locations?.setFirstLocation(null);
  return { session: getLiveSession(session, tagIndex), tagIndex, carriedReads };
};

/** Stores the session of `buildDraft`. The first flush of the journal stores its carried reads. */
export const saveDraft = async (database, { session, tagIndex, carriedReads }) => {
  await database.saveOpenSession(session);
  const journal = await database.openJournal(session.id);
  journal.addCarriedReads(carriedReads);
  return { tagIndex, journal };
};
