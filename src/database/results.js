import { AppError } from '../domain/AppError';
import { RECORD_TYPE } from '../domain/records';
import { isFinished } from '../domain/sessions';
import { writeChunks } from './chunks';
import { COLLECTION } from './format';
import { enqueueChange, OPERATION } from './outbox';
import { RESULT_CODEC } from './rowCodecs';
import { createRowReader } from './rowReader';
import { NOT_FOUND_CODE, requireDocument } from './Transaction';

const recordType = RECORD_TYPE.SCAN_SESSION;

export const READ_ONLY_CODE = 'session_read_only';

export const countResults = ({ counts }) =>
  counts.matched + counts.missing + counts.extra + counts.unknown;

/** Writes the chunks in which `changesByEpc` replaces rows, and returns the new counts and IDs. */
const replaceRows = async (writer, session, rowsByChunkId, changesByEpc) => {
  const counts = { ...session.counts };
  const unusedEpcs = new Set(changesByEpc.keys());
  const replaceRow = row => {
    if (!unusedEpcs.delete(row.epc)) return row;
    const changedRow = changesByEpc.get(row.epc);
    counts[row.category] -= 1;
    counts[changedRow.category] += 1;
    return changedRow;
  };

  const chunkIds = [];
  for (const [chunkId, rows] of rowsByChunkId) {
    if (rows.some(row => unusedEpcs.has(row.epc))) {
      chunkIds.push(...(await writeChunks(writer, rows.map(replaceRow), RESULT_CODEC)));
    } else {
      chunkIds.push(chunkId);
    }
  }
  if (unusedEpcs.size > 0) {
    throw new RangeError(`Session ${session.id} has no result for EPC ${[...unusedEpcs][0]}`);
  }
  return { counts, chunkIds };
};

export const createResultOperations = (store, tagNotes) => {
  const readRows = createRowReader(store, RESULT_CODEC);

  const getDocument = id => store.get(COLLECTION.RESULTS, id) ?? { chunkIds: [], rowCount: 0 };

  const hasResults = sessionId => {
    const session = store.get(recordType, sessionId);
    return isFinished(session) && getDocument(sessionId).rowCount === countResults(session);
  };

  /** Resolves to `null` unless every result row is on this device. */
  const readResults = async (sessionId, options) =>
    hasResults(sessionId) ? (await readRows(getDocument(sessionId), options)).rows : null;

  /**
   * Replaces the rows with the EPCs of `changedResults`. The same write stores `noteChange` in the
   * list, or without one ends the list's notes that the rows have read since.
   *
   * @param {{ entries: [epc: string, note: ?object][], changedAt: number }} [noteChange]
   */
  const updateResults = (sessionId, changedResults, noteChange) =>
    store.runBulkWrite(async writer => {
      const session = requireDocument(store, recordType, sessionId);
      if (!session.isStartedOnDevice) {
        throw new AppError(READ_ONLY_CODE, `Session ${sessionId} belongs to another device`);
      }
      if (!hasResults(sessionId)) {
        throw new AppError(NOT_FOUND_CODE, `Session ${sessionId} has no results`);
      }
      const { document, rowsByChunkId } = await readRows(getDocument(sessionId));
      const changesByEpc = new Map(changedResults.map(row => [row.epc, row]));
      const { counts, chunkIds } = await replaceRows(writer, session, rowsByChunkId, changesByEpc);
      const changeChunkIds = await writeChunks(writer, [...changesByEpc.values()], RESULT_CODEC);
      const putNotes = await (noteChange
        ? tagNotes.prepareSave(writer, session.listId, noteChange)
        : tagNotes.prepareExpiry(writer, session.listId, changedResults));

      return writer.runTransaction(transaction => {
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
        transaction.put(COLLECTION.RESULTS, { ...document, chunkIds });
        putNotes(transaction);
        const deviceClock = revision === session.revision ? session.deviceClock : null;
        return transaction.put(recordType, { ...session, counts, revision, deviceClock });
      });
    });

  return { hasResults, readResults, updateResults };
};
