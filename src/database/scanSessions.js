import { AppError } from '../domain/AppError';
import { countCategories } from '../domain/classification';
import { RECORD_TYPE, SESSION_STATUS } from '../domain/records';
import { writeChunks } from './chunks';
import { deleteRecord, releaseSnapshot } from './deletion';
import { COLLECTION } from './format';
import { enqueueChange, OPERATION } from './outbox';
import { RESULT_CODEC } from './rowCodecs';
import { createRowReader } from './rowReader';
import { NOT_FOUND_CODE, requireDocument } from './Transaction';

const recordType = RECORD_TYPE.SCAN_SESSION;
const READ_ONLY_CODE = 'session_read_only';

export const countResults = ({ counts }) =>
  counts.matched + counts.missing + counts.extra + counts.unknown;

/** Stores a session of this device, unless it is already stored as finished. */
export const putOwnSession = (transaction, session) => {
  if (transaction.get(recordType, session.id)?.status === SESSION_STATUS.FINISHED) {
    throw new AppError(READ_ONLY_CODE, `Session ${session.id} is already finished`);
  }
  return transaction.put(recordType, { ...session, isStartedOnDevice: true });
};

export const createScanSessionRepository = (store, prepareNoteExpiry) => {
  const readRows = createRowReader(store, RESULT_CODEC);

  const saveOpenSession = session =>
    store.commit(transaction => {
      requireDocument(transaction, COLLECTION.ITEMS, session.snapshotId);
      return putOwnSession(transaction, session);
    });

  const finishScanSession = (session, results, task) =>
    store.edit(async writer => {
      const { id, listId, snapshotId } = session;
      const chunkIds = await writeChunks(writer, results, RESULT_CODEC, task);
      const expireNotes = await prepareNoteExpiry(writer, listId, results);
      const counts = countCategories(results);
      const scanSession = { ...session, status: SESSION_STATUS.FINISHED, counts };
      return writer.commit(transaction => {
        const record = putOwnSession(transaction, scanSession);
        transaction.put(COLLECTION.RESULTS, { id, chunkIds, rowCount: results.length });
        transaction.delete(COLLECTION.JOURNAL, id);
        releaseSnapshot(transaction, snapshotId);
        expireNotes(transaction);
        enqueueChange(transaction, {
          operation: OPERATION.SAVE_SESSION,
          recordType,
          recordId: id,
          payload: { scanSession },
          chunkIds,
        });
        return record;
      });
    });

  /** Resolves to `null` unless every result row is on this device. */
  const readResultRows = async (sessionId, task) => {
    const session = store.get(recordType, sessionId);
    const document = store.get(COLLECTION.RESULTS, sessionId) ?? {
      id: sessionId,
      chunkIds: [],
      rowCount: 0,
    };
    const isComplete =
      session?.status === SESSION_STATUS.FINISHED && document.rowCount === countResults(session);
    return isComplete ? readRows(document, task) : null;
  };

  const replaceResultRows = async (writer, sessionId, changesByEpc) => {
    const stored = await readResultRows(sessionId);
    if (!stored) throw new AppError(NOT_FOUND_CODE, `Session ${sessionId} has no results`);

    const counts = { ...store.get(recordType, sessionId)?.counts };
    const unusedEpcs = new Set(changesByEpc.keys());
    const replaceRow = row => {
      if (!unusedEpcs.delete(row.epc)) return row;
      const changedRow = changesByEpc.get(row.epc);
      counts[row.category] -= 1;
      counts[changedRow.category] += 1;
      return changedRow;
    };

    const chunkIds = [];
    for (const [chunkId, rows] of stored.rowsByChunkId) {
      if (rows.some(row => unusedEpcs.has(row.epc))) {
        chunkIds.push(...(await writeChunks(writer, rows.map(replaceRow), RESULT_CODEC)));
      } else {
        chunkIds.push(chunkId);
      }
    }
    if (unusedEpcs.size > 0) {
      throw new RangeError(`Session ${sessionId} has no result for EPC ${[...unusedEpcs][0]}`);
    }
    return { counts, document: { ...stored.document, chunkIds } };
  };

  const updateResults = (sessionId, changedResults) =>
    store.edit(async writer => {
      const session = requireDocument(store, recordType, sessionId);
      if (!session.isStartedOnDevice) {
        throw new AppError(READ_ONLY_CODE, `Session ${sessionId} belongs to another device`);
      }
      const changesByEpc = new Map(changedResults.map(row => [row.epc, row]));
      const { counts, document } = await replaceResultRows(writer, sessionId, changesByEpc);
      const changeChunkIds = await writeChunks(writer, [...changesByEpc.values()], RESULT_CODEC);
      const expireNotes = await prepareNoteExpiry(writer, session.listId, changedResults);

      return writer.commit(transaction => {
        requireDocument(transaction, COLLECTION.RESULTS, sessionId);
        let { revision } = session;
        // Each chunk is one request, so each is one revision on the server.
        for (const chunkId of changeChunkIds) {
          revision += 1;
          enqueueChange(transaction, {
            operation: OPERATION.UPDATE_RESULTS,
            recordType,
            recordId: sessionId,
            payload: { revision },
            chunkIds: [chunkId],
          });
        }
        transaction.put(COLLECTION.RESULTS, document);
        expireNotes(transaction);
        return transaction.put(recordType, { ...session, counts, revision });
      });
    });

  return {
    saveOpenSession,
    finishScanSession,
    readResults: async (sessionId, task) => (await readResultRows(sessionId, task))?.rows ?? null,
    updateResults,
    deleteScanSession: id => deleteRecord(store, recordType, id),
  };
};
