import { AppError } from '../domain/AppError';
import { countCategories } from '../domain/classification';
import { RECORD_TYPE } from '../domain/records';
import { isFinished } from '../domain/sessions';
import { summarizeResults } from '../queries/resultSummary';
import { createYieldFunction } from '../tasks';
import { catchDamage } from './accountStorage';
import { appendEvents } from './activityEvents';
import { writeChunks } from './chunks';
import { COLLECTION } from './format';
import { LOSS_KIND } from './losses';
import { enqueueChange, listRecordEntries, OPERATION, removeRecordEntries } from './outbox';
import { RESULT_CODEC } from './rowCodecs';
import { NOT_FOUND_CODE, requireDocument } from './Transaction';

const recordType = RECORD_TYPE.SCAN_SESSION;

export const READ_ONLY_CODE = 'session_read_only';

const getResultDocument = (source, sessionId) =>
  source.get(COLLECTION.RESULTS, sessionId) ?? { chunkIds: [], rowCount: 0 };

export const hasAllResults = (source, sessionId) => {
  const session = source.get(recordType, sessionId);
  return isFinished(session) && getResultDocument(source, sessionId).rowCount === session.rowCount;
};

const enqueueRevision = (transaction, session, { operation, chunkIds, ...fields }) => {
  const { deviceClock, isStartedOnDevice, ...scanSession } = session;
  const payload = { scanSession, deviceClock, ...fields };
  enqueueChange(transaction, { operation, recordType, recordId: session.id, payload, chunkIds });
};

/**
 * Replaces the pending changes of a session with an upload of its current revision. Returns `false`
 * and changes nothing unless every result row is on this device.
 */
export const enqueueAllResults = (transaction, sessionId) => {
  if (!hasAllResults(transaction, sessionId)) return false;
  removeRecordEntries(transaction, sessionId);
  enqueueRevision(transaction, transaction.get(recordType, sessionId), {
    operation: OPERATION.SAVE_SESSION,
    chunkIds: getResultDocument(transaction, sessionId).chunkIds,
  });
  return true;
};

/** Returns the revision that the server has once it has received the session's pending changes. */
const getReachedRevision = (transaction, sessionId, remoteRevision) =>
  listRecordEntries(transaction, sessionId).reduce((revision, { operation, payload }) => {
    const nextRevision = payload.scanSession.revision;
    const canApply = operation === OPERATION.SAVE_SESSION || nextRevision === revision + 1;
    return canApply ? Math.max(revision, nextRevision) : revision;
  }, remoteRevision);

export const restoreSession = (transaction, session, remoteSession) => {
  const { id, listName, finishedAt, revision } = session;
  if (!isFinished(session)) return;
  if (getReachedRevision(transaction, id, remoteSession?.revision ?? 0) >= revision) return;
  if (enqueueAllResults(transaction, id)) return;
  removeRecordEntries(transaction, id, OPERATION.UPDATE_RESULTS);
  transaction.put(COLLECTION.LOSS, { id, kind: LOSS_KIND.RESULTS, listName, finishedAt, revision });
};

/** Writes the chunks in which `changedRows` replace the rows with their EPCs, or follow the last. */
const replaceRows = async (writeRows, rowsByChunkId, changedRows, options) => {
  const unusedRowsByEpc = new Map(changedRows.map(row => [row.epc, row]));
  const rowsByIndex = new Map();
  const chunkIds = [];
  const results = [];
  const addResult = row => {
    const changedRow = unusedRowsByEpc.get(row.epc);
    if (changedRow) {
      unusedRowsByEpc.delete(row.epc);
      rowsByIndex.set(results.length, changedRow);
    }
    results.push(changedRow ?? row);
  };

  const yieldIfDue = createYieldFunction(options);
  for (const [chunkId, rows] of rowsByChunkId) {
    await yieldIfDue(Math.min(1, chunkIds.length / rowsByChunkId.size));
    const startIndex = results.length;
    const changedRowCount = rowsByIndex.size;
    rows.forEach(addResult);
    const isChanged = rowsByIndex.size > changedRowCount;
    chunkIds.push(...(isChanged ? await writeRows(results.slice(startIndex)) : [chunkId]));
  }
  const storedRowCount = results.length;
  unusedRowsByEpc.forEach(addResult);
  chunkIds.push(...(await writeRows(results.slice(storedRowCount))));
  return { results, chunkIds, rowsByIndex };
};

export const createResultOperations = (store, tagNotes, rowCache) => {
  const hasResults = sessionId => hasAllResults(store, sessionId);

  /** Resolves to `null` unless every result row is on this device. Damaged synced rows are not. */
  const readResults = async (sessionId, options) => {
    if (!hasResults(sessionId)) return null;
    const reading = rowCache
      .readRows(getResultDocument(store, sessionId), options)
      .then(({ rows }) => rows);
    return catchDamage(reading, error => (hasResults(sessionId) ? Promise.reject(error) : null));
  };

  /**
   * Replaces or adds the rows with the EPCs of `changedResults`. The same write stores `noteChange`
   * in the list, or without one ends the list's notes that the rows have read since.
   *
   * @param {{ entries: [epc: string, note: ?object][], changedAt: number }} [noteChange]
   */
  const updateResults = (
    sessionId,
    changedResults,
    noteChange,
    { activityDrafts, ...options } = {}
  ) =>
    store.runBulkWrite(async writer => {
      const session = requireDocument(store, recordType, sessionId);
      if (!session.isStartedOnDevice) {
        throw new AppError(READ_ONLY_CODE, `Session ${sessionId} belongs to another device`);
      }
      if (!hasResults(sessionId)) {
        throw new AppError(NOT_FOUND_CODE, `Session ${sessionId} has no results`);
      }
      const { document, rowsByChunkId } = await rowCache.readRows(
        getResultDocument(store, sessionId)
      );
      const { results, chunkIds, rowsByIndex } = await replaceRows(
        rows => rowCache.writeRows(writer, rows),
        rowsByChunkId,
        changedResults,
        options
      );
      const rowCount = results.length;
      const summary = await summarizeResults(results);
      const changeChunkIds = await writeChunks(writer, [...rowsByIndex.values()], RESULT_CODEC);
      const putNotes = await (noteChange
        ? tagNotes.prepareSave(writer, session.listId, noteChange)
        : tagNotes.prepareExpiry(writer, session.listId, changedResults));

      return writer.runTransaction(transaction => {
        requireDocument(transaction, COLLECTION.RESULTS, sessionId);
        putNotes(transaction);
        if (rowsByIndex.size === 0) return session;

        appendEvents(transaction, session, activityDrafts);
        const revision = session.revision + 1;
        const record = transaction.put(recordType, {
          ...session,
          counts: countCategories(results),
          rowCount,
          summary,
          revision,
          deviceClock: null,
        });
        transaction.put(COLLECTION.RESULTS, { ...document, chunkIds, rowCount });
        // The server takes an edit in one request, which holds one chunk.
        if (changeChunkIds.length > 1) {
          enqueueAllResults(transaction, sessionId);
        } else {
          enqueueRevision(transaction, record, {
            operation: OPERATION.UPDATE_RESULTS,
            chunkIds: changeChunkIds,
            rowIndexes: [...rowsByIndex.keys()],
          });
        }
        return record;
      });
    });

  return { hasResults, readResults, updateResults };
};
