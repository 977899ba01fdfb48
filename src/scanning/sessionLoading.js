import { v4 as createUuid } from 'uuid';

import { catchDamage } from '../database';
import { AppError } from '../domain/AppError';
import { getSharedFilter } from '../domain/filter';
import { canCountByLocation } from '../domain/locationProgress';
import { RECORD_TYPE, SESSION_STATUS } from '../domain/records';
import { isScanning } from '../domain/sessions';
import { forEachInBatches, StepRunner } from '../tasks';
import { carrySourcesOver, getSourceSessions } from './carrySourcesOver';
import { getLiveSession } from './snapshot';
import { mergeCountedLocations } from './sourcePeaks';
import { TagIndex } from './TagIndex';

const restoreReads = (tagIndex, tagReads, options) =>
  forEachInBatches(tagReads, read => tagIndex.restoreRead(read), options);

/** Returns what a session copies from the version of `list` that it checks. */
export const getListFields = list => ({
  listId: list.id,
  listName: list.name,
  listVersion: list.version,
  snapshotId: list.snapshotId,
  tagEncoding: list.importOptions.tagEncoding,
  skippedRowCount: list.skippedRowCount,
  amountUnits: list.amountUnits,
});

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
  const list = database.getRecord(RECORD_TYPE.STOCK_LIST, listId);
  if (!list) throw new AppError('scan_list_deleted', `List ${listId} does not exist`);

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

/** Returns a stored session as it is at launch. A kill leaves the status that it interrupted. */
export const restoreSession = session => ({
  ...session,
  status: SESSION_STATUS.PAUSED,
  wasInterrupted: session.wasInterrupted || isScanning(session),
});

/** Resolves to the index of a started `session` that has `items` and the stored `tagReads`. */
export const buildTagIndex = async (session, items, tagReads, options) => {
  const steps = new StepRunner(2, options);
  const tagIndex = await steps.runNext(step => TagIndex.create(session, items, step));
  await steps.runNext(step => restoreReads(tagIndex, tagReads, step));
  tagIndex.locations?.setFirstLocation(session.currentLocation);
  return tagIndex;
};

export const ITEMS_DAMAGED_CODE = 'scan_items_damaged';

const readSessionItems = (database, { id, snapshotId }, options) =>
  catchDamage(database.readItems(snapshotId, options), cause => {
    throw new AppError(ITEMS_DAMAGED_CODE, `The items of session ${id} are damaged`, { cause });
  });

/** Rebuilds the tags of the stored `session` from its item snapshot and journal. */
export const loadSessionTags = async (database, session, options) => {
  const steps = new StepRunner(3, options);
  const items = await steps.runNext(step => readSessionItems(database, session, step));
  const journal = await steps.runNext(step => database.openJournal(session.id, step));
  const tagIndex = await steps.runNext(step =>
    buildTagIndex(session, items, journal.listStoredReads(), step)
  );
  return { tagIndex, journal };
};
