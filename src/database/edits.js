import { enqueueChange, listRecordEntries } from './outbox';
import { getSyncState } from './syncState';

/*
 * A list or a reminder has parts that phones edit separately, and the later edit of a part wins.
 * A record's `editTimes` are in server time. Those of an outbox entry are in this phone's time,
 * which the server corrects.
 */

export const getEditTime = (record, part) => record?.editTimes?.[part] ?? 0;

const mapParts = (parts, getTime) => Object.fromEntries(parts.map(part => [part, getTime(part)]));

/** Returns the server time of an edit at `deviceTime`, which is after the edit that it replaces. */
export const computeEditTime = (source, deviceTime, replacedTime) =>
  Math.max(deviceTime + getSyncState(source).clockOffsetMs, replacedTime + 1);

/** Returns the edit times of an edit of `parts` of `record`. */
export const computeEditTimes = (source, record, parts, deviceTime) =>
  mapParts(parts, part => computeEditTime(source, deviceTime, getEditTime(record, part)));

/**
 * Makes `change` the next version of the record's pending entry of the same operation, whose edit
 * times it joins. The entry keeps its position, so a new list stays ahead of its reminders.
 */
export const enqueueEdit = (transaction, change, editTimes) => {
  const [entry] = listRecordEntries(transaction, change.recordId, change.operation);
  const { clockOffsetMs } = getSyncState(transaction);
  const deviceTimes = mapParts(Object.keys(editTimes), part => editTimes[part] - clockOffsetMs);
  const payload = {
    ...entry?.payload,
    ...change.payload,
    editTimes: { ...entry?.payload.editTimes, ...deviceTimes },
  };
  enqueueChange(transaction, { ...entry, ...change, payload, version: (entry?.version ?? 0) + 1 });
};

/**
 * Enqueues `change` if there is no `remoteRecord`, or for the parts in which `record` is later. A
 * pending part keeps its time.
 */
export const restoreEdits = (transaction, change, parts, record, remoteRecord) => {
  const [entry] = listRecordEntries(transaction, change.recordId, change.operation);
  const lostParts = parts.filter(
    part =>
      entry?.payload.editTimes[part] === undefined &&
      (!remoteRecord || getEditTime(record, part) > getEditTime(remoteRecord, part))
  );
  if (remoteRecord && lostParts.length === 0) return;
  enqueueEdit(
    transaction,
    change,
    mapParts(lostParts, part => getEditTime(record, part))
  );
};
