import { v4 as createUuid } from 'uuid';

import { getLogTime, hidesLoss, listRecentEvents, sortEvents } from '../domain/activity';
import { RECORD_TYPE } from '../domain/records';
import { getOperator } from './operator';
import { enqueueChange, getListName, hasOutboxEntry, OPERATION } from './outbox';
import { getSyncState } from './syncState';
import { FULL_DISK_POLICY } from './Transaction';

const recordType = RECORD_TYPE.ACTIVITY_EVENT;

const EMPTY_FIELDS = {
  loggedAt: null,
  session: null,
  listChange: null,
  note: null,
  wasRead: null,
  unexplainedCount: 0,
};

const addItemChunks = (transaction, items) =>
  items.length > 0 ? [transaction.addChunk(JSON.stringify(items))] : [];

const enqueueEvent = (transaction, { chunkIds, ...activityEvent }) =>
  enqueueChange(transaction, {
    operation: OPERATION.APPEND_ACTIVITY,
    recordType,
    recordId: activityEvent.id,
    payload: { activityEvent },
    chunkIds,
  });

/** A clock that was set back cannot date an event before what this phone has already seen. */
const estimateServerTime = (transaction, deviceTime) => {
  const { clockOffsetMs, lastSyncedAt } = getSyncState(transaction);
  return transaction
    .getAll(recordType)
    .reduce(
      (time, event) => Math.max(time, event.occurredAt + 1, getLogTime(event) + 1),
      Math.max(0, Math.max(deviceTime, lastSyncedAt ?? 0) + clockOffsetMs)
    );
};

/**
 * @param {import('../domain/activity').ActivityDraft[]} [drafts]
 * @param {object} record The list or the session that the drafts describe.
 */
export const appendEvents = (transaction, record, drafts = []) => {
  for (const { deviceTime, items, ...fields } of drafts) {
    const event = transaction.put(recordType, {
      ...EMPTY_FIELDS,
      id: createUuid(),
      occurredAt: estimateServerTime(transaction, deviceTime),
      operatorName: getOperator(transaction).name,
      listId: record.listId ?? record.id,
      listName: getListName(transaction, record),
      chunkIds: addItemChunks(transaction, items),
      ...fields,
    });
    enqueueEvent(transaction, event);
  }
};

export const putRemoteEvent = (transaction, { items, ...event }) => {
  const storedChunkIds = transaction.get(recordType, event.id)?.chunkIds ?? [];
  const chunkIds = storedChunkIds.length > 0 ? storedChunkIds : addItemChunks(transaction, items);
  transaction.put(recordType, { ...event, chunkIds });
};

export const restoreEvent = (transaction, event, remoteEvent) => {
  if (!remoteEvent && !hasOutboxEntry(transaction, event.id)) enqueueEvent(transaction, event);
};

/** Keeps the last event of each list that hides a loss, however many events follow it. */
const deleteOldEvents = transaction => {
  const events = sortEvents(transaction.getAll(recordType));
  const hiddenLosses = events.filter(hidesLoss).toReversed();
  const keptEvents = new Set([
    ...listRecentEvents(events),
    ...new Map(hiddenLosses.map(event => [event.listId, event])).values(),
  ]);
  for (const { id } of events.filter(event => !keptEvents.has(event))) {
    if (!hasOutboxEntry(transaction, id)) transaction.delete(recordType, id);
  }
};

export const createActivityOperations = store => ({
  /** Takes a stored event, or its outbox entry. */
  readItems: async ({ chunkIds }) => (chunkIds.length > 0 ? store.readChunk(chunkIds[0]) : []),

  /** @param {import('../api/schema').ActivityTimes} times */
  saveServerTimes: (id, times) =>
    store.runTransaction(transaction => {
      const event = transaction.get(recordType, id);
      if (event) transaction.put(recordType, { ...event, ...times });
    }, FULL_DISK_POLICY.DEFER),

  deleteOldEvents: () => store.runTransaction(deleteOldEvents, FULL_DISK_POLICY.DEFER),
});
