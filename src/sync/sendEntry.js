import { OPERATION } from '../database';
import { AppError } from '../domain/AppError';

export const UPLOAD_INCOMPLETE_CODE = 'upload_incomplete';

/** A link that is too slow for a chunk can still carry small changes, so it is not offline. */
const rethrowChunkError = error => {
  if (error.code !== 'request_timeout') throw error;
  throw new AppError(UPLOAD_INCOMPLETE_CODE, 'A chunk upload timed out', { cause: error });
};

/**
 * Sends one outbox entry. It returns early if the user replaces or deletes the change meanwhile.
 *
 * @param {import('./SyncEngine').SyncContext} context
 * @param {import('../database/outbox').OutboxEntry} entry
 */
export const sendEntry = async ({ syncApi, database: { outbox }, clock, onTransfer }, entry) => {
  const { id, version, operation, recordType, recordId, payload, chunkIds } = entry;
  const readChunk = async chunkIndex => ({ columns: await outbox.readChunk(entry, chunkIndex) });
  const buildBody = chunk => ({
    ...payload,
    ...chunk,
    changeId: id,
    changeVersion: version,
    deviceTime: clock.getTime(),
  });

  // The first request asks where to resume, and the same request then commits the upload.
  const uploadRecord = async (saveRecord, uploadChunk, rowSetId) => {
    const { nextChunkIndex } = await saveRecord(recordId, buildBody());
    if (nextChunkIndex === null) return;

    for (let index = nextChunkIndex; index < chunkIds.length; index += 1) {
      if (!outbox.isEntryCurrent(entry)) return;
      const fraction = index / chunkIds.length;
      onTransfer({ direction: 'upload', listName: outbox.getListName(entry), fraction });
      await uploadChunk(rowSetId, index, await readChunk(index)).catch(rethrowChunkError);
    }

    const uploadState = await saveRecord(recordId, buildBody());
    if (uploadState.nextChunkIndex !== null) {
      const message = `Upload ${rowSetId} lacks chunk ${uploadState.nextChunkIndex}`;
      throw new AppError(UPLOAD_INCOMPLETE_CODE, message);
    }
  };

  switch (operation) {
    case OPERATION.SAVE_LIST:
      return uploadRecord(syncApi.saveList, syncApi.uploadItems, payload.stockList.snapshotId);
    case OPERATION.RENAME_LIST:
      return syncApi.renameList(recordId, buildBody());
    case OPERATION.SAVE_NOTES:
      return syncApi.saveNotes(recordId, buildBody(await readChunk(0)));
    case OPERATION.SAVE_SESSION:
      return uploadRecord(syncApi.saveSession, syncApi.uploadResults, recordId);
    case OPERATION.UPDATE_RESULTS:
      return syncApi.updateResults(recordId, buildBody(await readChunk(0)));
    case OPERATION.SAVE_REMINDER:
      return syncApi.saveReminder(recordId, buildBody());
    case OPERATION.DELETE:
      return syncApi.deleteRecord(recordType, recordId);
    default:
      throw new RangeError(`operation must be an OPERATION value, received ${operation}`);
  }
};
