import { v4 as createUuid } from 'uuid';

import { AppError } from '../domain/AppError';
import { getExpectedCount } from '../domain/classification';
import { SESSION_STATUS } from '../domain/records';
import { createCheckpoint, forEachInBatches, scaleProgress } from '../tasks';
import { collectCarriedReads } from './collectCarriedReads';
import { OpenSession } from './OpenSession';
import { TagIndex } from './TagIndex';

const CARRIED_READS_PER_WRITE = 2000;

const indexSnapshot = async (database, { snapshotId, filter }, task) => {
  const items = await database.readItems(snapshotId, scaleProgress(task, 0, 0.7));
  const tagIndex = new TagIndex(filter);
  await forEachInBatches(items, item => tagIndex.addItem(item), scaleProgress(task, 0.7, 1));
  return { items, tagIndex };
};

/**
 * Builds a draft against the current version of `list`, without writing to storage.
 *
 * @param {object} options
 * @param {import('../domain/records').StockList} options.list
 * @param {import('../domain/filter').Filter} options.filter
 * @param {import('../domain/records').ScanSession[]} [options.sourceSessions] To carry tags from.
 * @param {Function} [options.loadResults] Resolves to the results of a source session.
 * @param {number} options.now
 */
export const buildDraft = async (database, options, task) => {
  const { list, filter, sourceSessions = [], loadResults, now } = options;
  const { snapshotId } = list;
  const indexShare = 1 / (sourceSessions.length + 1);

  const indexTask = scaleProgress(task, 0, indexShare);
  const { items, tagIndex } = await indexSnapshot(database, { snapshotId, filter }, indexTask);
  if (getExpectedCount(tagIndex.counter.getCounts()) === 0) {
    throw new AppError(
      'scan_filter_empty',
      `No item of list ${list.id} matches filter ${JSON.stringify(filter)}`,
      { details: { listId: list.id } }
    );
  }

  const sessionIds = sourceSessions.map(({ id }) => id);
  const carryTask = scaleProgress(task, indexShare, 1);
  const carriedReads = await collectCarriedReads(
    { sessionIds, loadResults, isListed: epc => tagIndex.hasItem(epc), now },
    scaleProgress(carryTask, 0, 0.8)
  );
  const restoreRead = tagRead => tagIndex.restoreRead(tagRead);
  await forEachInBatches(carriedReads, restoreRead, scaleProgress(carryTask, 0.8, 1));

  const record = {
    id: createUuid(),
    listId: list.id,
    listName: list.name,
    listVersion: list.version,
    snapshotId,
    skippedRowCount: list.skippedRowCount,
    filter,
    status: SESSION_STATUS.DRAFT,
    startedAt: now,
    finishedAt: null,
    counts: tagIndex.counter.getCounts(),
    sourceSessions: sourceSessions.map(({ id, finishedAt }) => ({ id, finishedAt })),
    revision: 1,
  };
  return { record, items, tagIndex, carriedReads };
};

/** Stores the result of `buildDraft`. A draft is never resumed, so this need not be atomic. */
export const saveDraft = async (database, { record, items, tagIndex, carriedReads }, task) => {
  await database.saveOpenSession(record);
  const journal = await database.openJournal(record.id);

  const passCheckpoint = createCheckpoint(task);
  for (let index = 0; index < carriedReads.length; index += CARRIED_READS_PER_WRITE) {
    await passCheckpoint(index / carriedReads.length);
    await journal.append(carriedReads.slice(index, index + CARRIED_READS_PER_WRITE), record);
  }
  await passCheckpoint(1);
  return new OpenSession({ record, items, tagIndex, journal });
};

/** Rebuilds the stored session `record` from its item snapshot and journal, paused. */
export const loadOpenSession = async (database, record, task) => {
  const { items, tagIndex } = await indexSnapshot(database, record, scaleProgress(task, 0, 0.5));
  const { tagReads, append } = await database.openJournal(record.id, scaleProgress(task, 0.5, 0.8));

  const restoreRead = tagRead => {
    const isTombstone = tagRead.readCount === 0 && !tagRead.foundManually;
    if (!isTombstone) tagIndex.restoreRead(tagRead);
  };
  await forEachInBatches(tagReads, restoreRead, scaleProgress(task, 0.8, 1));

  const pausedRecord = { ...record, status: SESSION_STATUS.PAUSED };
  return new OpenSession({ record: pausedRecord, items, tagIndex, journal: { append } });
};
