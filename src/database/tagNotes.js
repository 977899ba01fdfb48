import { NOTE_REASON, RECORD_TYPE } from '../domain/records';
import { writeChunks } from './chunks';
import { COLLECTION } from './format';
import { enqueueChange, listRecordEntries, OPERATION } from './outbox';
import { TAG_NOTE_CODEC } from './rowCodecs';
import { createRowReader } from './rowReader';
import { requireDocument } from './Transaction';

const isNoteOutdated = (note, { lastReadAt }) =>
  note.reason !== NOTE_REASON.NOT_STOCK && lastReadAt !== null && lastReadAt > note.notedAt;

const enqueueNoteChunks = (transaction, listId, chunkIds, changedAt) => {
  // The server orders note changes by time, so a clock that is set back must not reorder them.
  const waitingTimes = listRecordEntries(transaction, listId, OPERATION.SAVE_NOTES).map(
    entry => entry.payload.changedAt
  );
  for (const chunkId of chunkIds) {
    enqueueChange(transaction, {
      operation: OPERATION.SAVE_NOTES,
      recordType: RECORD_TYPE.STOCK_LIST,
      recordId: listId,
      payload: { changedAt: Math.max(changedAt, ...waitingTimes) },
      chunkIds: [chunkId],
    });
  }
};

export const createTagNoteRepository = store => {
  const readRows = createRowReader(store, TAG_NOTE_CODEC);

  const readNoteRows = listId =>
    readRows(store.get(COLLECTION.TAG_NOTES, listId) ?? { chunkIds: [] });

  const readTagNotes = async listId => {
    const { rows } = await readNoteRows(listId);
    return new Map(rows.map(({ epc, note }) => [epc, note]));
  };

  /**
   * Rewrites the chunks that the `{ epc, note }` changes affect, and returns a function that adds
   * the outcome to a transaction. Call it inside `store.edit`.
   */
  const prepareChanges = async (writer, listId, changes) => {
    if (changes.length === 0) return () => {};

    const changedEpcs = new Set(changes.map(({ epc }) => epc));
    const { document, rowsByChunkId } = await readNoteRows(listId);
    const chunkIds = [];
    const movedRows = [];
    rowsByChunkId.forEach((rows, chunkId) => {
      const keptRows = rows.filter(({ epc }) => !changedEpcs.has(epc));
      // New notes join the last chunk, so that single notes do not each get a chunk.
      const isLastChunk = chunkId === document.chunkIds.at(-1);
      if (keptRows.length === rows.length && !isLastChunk) chunkIds.push(chunkId);
      else movedRows.push(...keptRows);
    });
    const newRows = movedRows.concat(changes.filter(({ note }) => note));
    chunkIds.push(...(await writeChunks(writer, newRows, TAG_NOTE_CODEC)));

    return transaction => {
      const isListDeleted = document.id && !transaction.get(COLLECTION.TAG_NOTES, listId);
      if (!isListDeleted) transaction.put(COLLECTION.TAG_NOTES, { id: listId, chunkIds });
    };
  };

  /** Like `prepareChanges`, for ending each note whose tag `results` read later. */
  const prepareNoteExpiry = async (writer, listId, results) => {
    const notesByEpc = await readTagNotes(listId);
    const changes = results
      .filter(row => notesByEpc.has(row.epc) && isNoteOutdated(notesByEpc.get(row.epc), row))
      .map(({ epc }) => ({ epc, note: null }));
    return prepareChanges(writer, listId, changes);
  };

  const saveTagNotes = (listId, entries, changedAt) =>
    store.edit(async writer => {
      const changes = [...new Map(entries)].map(([epc, note]) => ({ epc, note }));
      const putNotes = await prepareChanges(writer, listId, changes);
      const changeChunkIds = await writeChunks(writer, changes, TAG_NOTE_CODEC);
      await writer.commit(transaction => {
        requireDocument(transaction, RECORD_TYPE.STOCK_LIST, listId);
        putNotes(transaction);
        enqueueNoteChunks(transaction, listId, changeChunkIds, changedAt);
      });
    });

  /** Stores the server's note rows, except for tags that have a change waiting in the outbox. */
  const applyRemoteNotes = (listId, encodedRows) =>
    store.edit(async writer => {
      const changesByEpc = new Map(encodedRows.map(row => [row[0], TAG_NOTE_CODEC.decode(row)]));
      const entries = listRecordEntries(store, listId, OPERATION.SAVE_NOTES);
      const readWaitingRows = createRowReader(store, TAG_NOTE_CODEC);
      const { rows } = await readWaitingRows({
        chunkIds: entries.flatMap(entry => entry.chunkIds),
      });
      rows.forEach(({ epc }) => changesByEpc.delete(epc));
      await writer.commit(await prepareChanges(writer, listId, [...changesByEpc.values()]));
    });

  return { readTagNotes, saveTagNotes, prepareNoteExpiry, applyRemoteNotes };
};
