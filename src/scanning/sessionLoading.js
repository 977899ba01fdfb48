import { v4 as createUuid } from 'uuid';

import { AppError } from '../domain/AppError';
import { canCarryOver, getSharedFilter } from '../domain/carryOver';
import { getExpectedCount } from '../domain/classification';
import { RECORD_TYPE, SESSION_STATUS } from '../domain/records';
import { isScanning } from '../domain/sessions';
import { isReadTombstone } from '../domain/tagReads';
import { createYieldFunction, forEachInBatches, StepRunner } from '../tasks';
import { collectCarriedReads } from './collectCarriedReads';
import { TagIndex } from './TagIndex';

const CARRIED_READS_PER_WRITE = 2000;

// Sorted and distinct, so that the order and repeats of `sessionIds` do not matter.
const getSourceSessions = (database, sessionIds, now) => {
  const sessions = [...new Set(sessionIds)].sort().map(sessionId => {
    const session = database.getRecord(RECORD_TYPE.SCAN_SESSION, sessionId);
    if (canCarryOver(session, now)) return session;
    throw new AppError('scan_sources_unavailable', `Session ${sessionId} is deleted or expired`);
  });
  if (sessions.some(({ listId }) => listId !== sessions[0].listId)) {
    throw new RangeError(`sessionIds must belong to one list, received ${sessionIds}`);
  }
  return sessions.sort((first, second) => first.finishedAt - second.finishedAt);
};

/** Takes two of `steps`. */
const indexItems = async (database, { snapshotId, filter }, steps) => {
  const items = await steps.runNext(step => database.readItems(snapshotId, step));
  const tagIndex = new TagIndex(filter);
  await steps.runNext(step => forEachInBatches(items, item => tagIndex.addItem(item), step));
  return tagIndex;
};

const restoreReads = (tagIndex, tagReads, options) =>
  forEachInBatches(tagReads, read => isReadTombstone(read) || tagIndex.restoreRead(read), options);

/**
 * Builds a draft against the current version of its list, without writing to storage.
 *
 * @param {object} request `{ listId, filter }`, or `{ sourceSessionIds }` to carry their tags over.
 */
export const buildDraft = async ({ clock, database, resultRepository }, request, options) => {
  const now = clock.getTime();
  const sources = getSourceSessions(database, request.sourceSessionIds ?? [], now);
  const { listId } = sources[0] ?? request;
  const filter = sources.length > 0 ? getSharedFilter(sources) : request.filter;
  const list = database.getRecord(RECORD_TYPE.STOCK_LIST, listId);
  if (!list) throw new AppError('scan_list_deleted', `List ${listId} does not exist`);

  const steps = new StepRunner(4, options);
  const tagIndex = await indexItems(database, { snapshotId: list.snapshotId, filter }, steps);
  if (getExpectedCount(tagIndex.counter.getCounts()) === 0) {
    const message = `No item of list ${listId} matches filter ${JSON.stringify(filter)}`;
    throw new AppError('scan_filter_empty', message, { details: { listId } });
  }

  const carryOver = {
    sessionIds: sources.map(({ id }) => id),
    loadResults: (sessionId, step) => resultRepository.loadResults(sessionId, step),
    isListed: epc => tagIndex.hasItem(epc),
    now,
  };
  const carriedReads = await steps.runNext(step => collectCarriedReads(carryOver, step));
  await steps.runNext(step => restoreReads(tagIndex, carriedReads, step));

  const session = {
    id: createUuid(),
    listId,
    listName: list.name,
    listVersion: list.version,
    snapshotId: list.snapshotId,
    skippedRowCount: list.skippedRowCount,
    filter,
    status: SESSION_STATUS.DRAFT,
    startedAt: now,
    finishedAt: null,
    counts: tagIndex.counter.getCounts(),
    sourceSessions: sources.map(({ id, finishedAt }) => ({ id, finishedAt })),
    revision: 1,
  };
  return { session, tagIndex, carriedReads };
};

/** Stores the result of `buildDraft`. A draft is never resumed, so this need not be atomic. */
export const saveDraft = async (database, { session, tagIndex, carriedReads }, options) => {
  await database.saveOpenSession(session);
  const journal = await database.openJournal(session.id);

  const yieldIfDue = createYieldFunction(options);
  for (let index = 0; index < carriedReads.length; index += CARRIED_READS_PER_WRITE) {
    await yieldIfDue(index / carriedReads.length);
    carriedReads
      .slice(index, index + CARRIED_READS_PER_WRITE)
      .forEach(read => journal.addRead(read));
    await journal.flush(session);
  }
  await yieldIfDue(1);
  return { tagIndex, journal };
};

/** Returns a stored session as it is at launch. A kill leaves the status that it interrupted. */
export const restoreSession = session => ({
  ...session,
  status: SESSION_STATUS.PAUSED,
  wasInterrupted: session.wasInterrupted || isScanning(session),
});

/** Rebuilds the tags of the stored `session` from its item snapshot and journal. */
export const loadSessionTags = async (database, session, options) => {
  const steps = new StepRunner(4, options);
  const tagIndex = await indexItems(database, session, steps);
  const journal = await steps.runNext(step => database.openJournal(session.id, step));
  await steps.runNext(step => restoreReads(tagIndex, journal.listStoredReads(), step));
  return { tagIndex, journal };
};
