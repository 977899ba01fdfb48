import { countRows, NOT_FOUND_CODE, OPERATION, sliceColumns } from '../database';
import { AppError } from '../domain/AppError';
import { waitForIdleForeground } from '../tasks';

export const UPLOAD_INCOMPLETE_CODE = 'upload_incomplete';

/** @typedef {import('./SyncEngine').SyncContext} SyncContext */
/** @typedef {import('../database/outbox').OutboxEntry} OutboxEntry */

const buildBody = ({ clock, database }, { id, version, payload }, fields) => ({
  ...payload,
  changeId: id,
  changeVersion: version,
  deviceTime: clock.getTime(),
  clockOffsetMs: database.remoteChanges.getSyncState().clockOffsetMs,
  ...fields,
});

/**
 * Sends the rows of `entry` from `startOffset` on, in requests of the size that the link carries.
 * `sendRows(offset, columns)` resolves to the offset at which to continue.
 */
const sendInChunks = async (
  { database: { outbox }, uploadSizer },
  entry,
  startOffset,
  sendRows
) => {
  let offset = startOffset;
  let chunkOffset = 0;

  for (const chunkId of entry.chunkIds) {
    await waitForIdleForeground();
    if (!outbox.isEntryCurrent(entry)) return;
    const columns = await outbox.readChunk(chunkId);
    const endOffset = chunkOffset + countRows(columns);
    while (offset < endOffset && outbox.isEntryCurrent(entry)) {
      const [requestOffset, startIndex] = [offset, offset - chunkOffset];
      offset = await uploadSizer.transferChunk(endOffset - offset, rowCount =>
        sendRows(requestOffset, sliceColumns(columns, startIndex, rowCount))
      );
      if (offset <= requestOffset) return;
    }
    chunkOffset = endOffset;
  }
};

/** The first request asks where to resume, and the same request then commits the upload. */
const uploadRecord = async (context, entry, record, saveRecord, uploadRows) => {
  const { database, onTransfer } = context;
  const saveEntry = async () =>
    (await saveRecord(entry.recordId, buildBody(context, entry))).nextOffset;
  const sendRows = async (offset, columns) => {
    const listName = database.outbox.getListName(entry);
    onTransfer({ direction: 'upload', listName, fraction: offset / record.rowCount });
    return (await uploadRows(record, offset, { columns })).nextOffset ?? record.rowCount;
  };

  const startOffset = await saveEntry();
  if (startOffset === null) return;
  await sendInChunks(context, entry, startOffset, sendRows).catch(error => {
    // Another phone has deleted or replaced the record, as the next request reports.
    if (error.code !== NOT_FOUND_CODE) throw error;
  });
  if (!database.outbox.isEntryCurrent(entry)) return;

  const nextOffset = await saveEntry();
  if (nextOffset !== null) {
    const message = `The upload of ${entry.recordId} lacks the rows from offset ${nextOffset}`;
    throw new AppError(UPLOAD_INCOMPLETE_CODE, message);
  }
};

// Each request is a version of the change, so that a retry in other chunks is recognized.
const uploadNotes = (context, entry) =>
  sendInChunks(context, entry, context.noteOffsets.get(entry) ?? 0, async (offset, columns) => {
    const changeVersion = offset + countRows(columns);
    const body = buildBody(context, entry, { columns, changeVersion });
    await context.syncApi.saveNotes(entry.recordId, body);
    context.noteOffsets.set(entry, changeVersion);
    return changeVersion;
  });

/** An edit is one request. If that is too large for the link, all results are uploaded instead. */
const uploadResultEdit = async (context, entry) => {
  const { syncApi, database, uploadSizer } = context;
  const rowCount = entry.payload.rowIndexes.length;
  const isTooLarge = rowCount > uploadSizer.maxRowCount;
  if (isTooLarge && (await database.outbox.enqueueAllResults(entry.recordId))) return;

  const columns = await database.outbox.readChunk(entry.chunkIds[0]);
  await uploadSizer.transferChunk(rowCount, () =>
    syncApi.updateResults(entry.recordId, buildBody(context, entry, { columns }))
  );
};

const uploadActivityEvent = async ({ syncApi, database: { activity } }, entry) => {
  const body = { ...entry.payload.activityEvent, items: await activity.readItems(entry) };
  const times = await syncApi.appendActivity(entry.recordId, body);
  await activity.saveServerTimes(entry.recordId, times);
};

/**
 * Sends one outbox entry. It returns early if the change is replaced or deleted meanwhile.
 *
 * @param {SyncContext} context
 * @param {OutboxEntry} entry
 */
export const sendEntry = async (context, entry) => {
  const { syncApi } = context;
  const { operation, recordType, recordId, payload } = entry;

  switch (operation) {
    case OPERATION.SAVE_LIST:
      return uploadRecord(context, entry, payload.stockList, syncApi.saveList, syncApi.uploadItems);
    case OPERATION.RENAME_LIST:
      return syncApi.renameList(recordId, buildBody(context, entry));
    case OPERATION.SAVE_NOTES:
      return uploadNotes(context, entry);
    case OPERATION.SAVE_SESSION:
      return uploadRecord(
        context,
        entry,
        payload.scanSession,
        syncApi.saveSession,
        syncApi.uploadResults
      );
    case OPERATION.UPDATE_RESULTS:
      return uploadResultEdit(context, entry);
    case OPERATION.SAVE_REMINDER:
      return syncApi.saveReminder(recordId, buildBody(context, entry));
    case OPERATION.APPEND_ACTIVITY:
      return uploadActivityEvent(context, entry);
    case OPERATION.DELETE:
      return syncApi.deleteRecord(recordType, recordId);
    default:
      throw new RangeError(`operation must be an OPERATION value, received ${operation}`);
  }
};
