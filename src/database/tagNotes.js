import { NOTE_REASON, RECORD_TYPE } from '../domain/records';
import { writeChunks } from './chunks';
import { COLLECTION } from './format';
import { enqueueChange, listRecordEntries, OPERATION } from './outbox';
import { TAG_NOTE_CODEC } from './rowCodecs';
import { createRowReader } from './rowReader';
import { requireDocument } from './Transaction';

const isNoteOutdated = (note, { lastReadAt }) =>
  note.reason !== NOTE_REASON.NOT_STOCK && lastReadAt !== null && lastReadAt > note.notedAt;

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

  /** Like `prepareChanges`, and enqueues the changes. */
  const prepareLocalChanges = async (writer, listId, changes, changedAt) => {
    const putNotes = await prepareChanges(writer, listId, changes);
    const chunkIds = await writeChunks(writer, changes, TAG_NOTE_CODEC);
    return transaction => {
      // A session can be finished after its list has been deleted.
      if (!transaction.get(COLLECTION.STOCK_LIST, listId)) return;
      putNotes(transaction);
      for (const chunkId of chunkIds) {
        enqueueChange(transaction, {
          operation: OPERATION.SAVE_NOTES,
          recordType: RECORD_TYPE.STOCK_LIST,
          recordId: listId,
          payload: { changedAt },
          chunkIds: [chunkId],
        });
      }
    };
  };

  /**
   * Like `prepareChanges`, for ending each note whose tag `results` read later. The server decides
   * that too, with corrected clocks, so these entries have no time and only ask for its notes.
   */
  const prepareNoteExpiry = async (writer, listId, results) => {
    const notesByEpc = await readTagNotes(listId);
    const changes = results
      .filter(row => notesByEpc.has(row.epc) && isNoteOutdated(notesByEpc.get(row.epc), row))
      .map(({ epc }) => ({ epc, note: null }));
    return prepareLocalChanges(writer, listId, changes, null);
  };

  const saveTagNotes = (listId, entries, changedAt) =>
    store.edit(async writer => {
      const changes = [...new Map(entries)].map(([epc, note]) => ({ epc, note }));
      // The server orders changes by time, so a clock that is set back must not reorder them.
      const orderedTime = listRecordEntries(store, listId, OPERATION.SAVE_NOTES).reduce(
        (time, { payload }) => Math.max(time, payload.changedAt ?? 0),
        changedAt
      );
      const putNotes = await prepareLocalChanges(writer, listId, changes, orderedTime);
      await writer.commit(transaction => {
        requireDocument(transaction, RECORD_TYPE.STOCK_LIST, listId);
        putNotes(transaction);
      });
    });

  /** Stores the server's `{ epc, note }` changes, except for tags with a change in the outbox. */
  const applyRemoteNotes = (listId, changes) =>
    store.edit(async writer => {
      const changesByEpc = new Map(changes.map(change => [change.epc, change]));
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
