import { AppError } from '../domain/AppError';
import { countCategories } from '../domain/classification';
import { getReadPeriod } from '../domain/readPeriod';
import { RECORD_TYPE, SESSION_STATUS } from '../domain/records';
import { isFinished } from '../domain/sessions';
import { summarizeResults } from '../queries/resultSummary';
import { appendEvents } from './activityEvents';
import { deleteRecord, releaseSnapshot } from './deletion';
import { COLLECTION } from './format';
import { enqueueAllResults, READ_ONLY_CODE } from './results';
import { requireDocument } from './Transaction';

const recordType = RECORD_TYPE.SCAN_SESSION;

/** Stores a session of this device, unless it is already stored as finished. */
export const putLocalSession = (transaction, session) => {
  if (isFinished(transaction.get(recordType, session.id))) {
    throw new AppError(READ_ONLY_CODE, `Session ${session.id} is already finished`);
  }
  return transaction.put(recordType, { ...session, deviceClock: null, isStartedOnDevice: true });
};

export const createSessionOperations = (store, tagNotes, resultCache) => ({
  saveOpenSession: session =>
    store.runTransaction(transaction => {
      requireDocument(transaction, COLLECTION.ITEMS, session.snapshotId);
      return putLocalSession(transaction, session);
    }),

  /** Stores an open `session` that has another `snapshotId`, with the buffer of its `journal`. */
  replaceSessionItems: (session, journal) =>
    store.runTransaction(transaction => {
      const { snapshotId } = requireDocument(transaction, recordType, session.id);
      requireDocument(transaction, COLLECTION.ITEMS, session.snapshotId);
      journal.putReads(transaction, session, []);
      releaseSnapshot(transaction, snapshotId);
    }),

  finishScanSession: (session, results, options) =>
    store.runBulkWrite(async writer => {
      const { id, listId, snapshotId } = session;
      const chunkIds = await resultCache.writeRows(writer, results, options);
      const putNotes = await tagNotes.prepareExpiry(writer, listId, results);
      const counts = countCategories(results);
      const rowCount = results.length;
      const scanSession = {
        ...session,
        status: SESSION_STATUS.FINISHED,
        counts,
        rowCount,
        summary: await summarizeResults(results),
        readPeriod: getReadPeriod(results),
      };
      return writer.runTransaction(transaction => {
        const record = putLocalSession(transaction, scanSession);
        transaction.put(COLLECTION.RESULTS, { id, chunkIds, rowCount });
        transaction.delete(COLLECTION.JOURNAL, id);
        releaseSnapshot(transaction, snapshotId);
        putNotes(transaction);
        appendEvents(transaction, record, options?.activityDrafts);
        enqueueAllResults(transaction, id);
        return record;
      });
    }),

  deleteScanSession: (id, options) => deleteRecord(store, recordType, id, options),
});
