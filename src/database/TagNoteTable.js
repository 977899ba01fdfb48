import { RECORD_TYPE } from '../domain/records';
import { isNoteExpired } from '../domain/tagNotes';
import { writeChunks } from './chunks';
import { COLLECTION } from './format';
import { enqueueChange, listRecordEntries, OPERATION } from './outbox';
import { TAG_NOTE_CODEC } from './rowCodecs';
import { createRowReader } from './rowReader';
import { getSyncState } from './syncState';

/**
 * The notes of each list, by EPC. Call a `prepare…` method inside `store.runBulkWrite`: it writes
 * chunks, and resolves to a function that adds the outcome to a transaction.
 */
export class TagNoteTable {
  #store;
  #readRows;

  constructor(store) {
    this.#store = store;
    this.#readRows = createRowReader(store, TAG_NOTE_CODEC);
  }

  async readNotes(listId) {
    const { rows } = await this.#readRows(this.#getDocument(listId));
    return new Map(rows.map(({ epc, note }) => [epc, note]));
  }

  /** Sets the `[epc, note]` entries, in which `null` removes a note. */
  prepareSave(writer, listId, { entries, changedAt }) {
    const changes = [...new Map(entries)].map(([epc, note]) => ({ epc, note }));
    // The server orders changes by time, so a clock that is set back must not reorder them.
    const orderedTime = this.#listOutboxEntries(listId).reduce(
      (time, { payload }) => Math.max(time, payload.changedAt ?? 0),
      changedAt
    );
    return this.#prepareLocalChanges(writer, listId, changes, changes, orderedTime);
  }

  /**
   * Ends each note whose tag `results` read later. The server removes a note only if it is still
   * the one that was ended here.
   *
   * @param {?import('../domain/records').DeviceClock} [deviceClock] By default this phone's.
   */
  async prepareExpiry(writer, listId, results, deviceClock) {
    const notesByEpc = await this.readNotes(listId);
    const pendingEpcs = await this.#readPendingEpcs(listId);
    const { clockOffsetMs } = getSyncState(this.#store);
    const { offsetMs = clockOffsetMs, latestTime = Infinity } = deviceClock ?? {};

    const hasExpiredNote = ({ epc, lastReadAt }) => {
      if (lastReadAt === null || !notesByEpc.has(epc)) return false;
      const readAt = Math.min(lastReadAt + offsetMs, latestTime);
      // A note is in server time once it has synced, and in this phone's time until then.
      return isNoteExpired(
        notesByEpc.get(epc),
        readAt - (pendingEpcs.has(epc) ? clockOffsetMs : 0)
      );
    };
    const epcs = results.filter(hasExpiredNote).map(({ epc }) => epc);
    const removals = epcs.map(epc => ({ epc, note: null }));
    const expiredRows = epcs.map(epc => ({ epc, note: notesByEpc.get(epc) }));
    return this.#prepareLocalChanges(writer, listId, removals, expiredRows, null);
  }

  /** Stores the server's `{ epc, note }` changes, except for tags with a change in the outbox. */
  applyRemoteNotes(listId, remoteChanges) {
    return this.#store.runBulkWrite(async writer => {
      const pendingEpcs = await this.#readPendingEpcs(listId);
      const changes = remoteChanges.filter(({ epc }) => !pendingEpcs.has(epc));
      const oldestTime = changes.reduce(
        (time, { note }) => Math.min(time, note?.notedAt ?? time),
        this.#getDocument(listId).uncheckedSince ?? Infinity
      );
      const fields = Number.isFinite(oldestTime) && { uncheckedSince: oldestTime };
      await writer.runTransaction(await this.#prepareChanges(writer, listId, changes, fields));
    });
  }

  /**
   * Compares the notes that have arrived from the server with the stored results that can hold a
   * later read, because the phone that made a note may not have known of that read.
   */
  async expireRemoteNotes(readResults) {
    for (const { id: listId, uncheckedSince } of this.#store.getAll(COLLECTION.TAG_NOTES)) {
      if (uncheckedSince === undefined) continue;
      for (const { id, deviceClock, ...session } of this.#store.getAll(COLLECTION.SCAN_SESSION)) {
        if (session.listId !== listId || deviceClock?.latestTime <= uncheckedSince) continue;
        await this.#store.runBulkWrite(async writer => {
          const results = (await readResults(id)) ?? [];
          await writer.runTransaction(
            await this.prepareExpiry(writer, listId, results, deviceClock)
          );
        });
      }
      await this.#store.runTransaction(transaction => {
        const { chunkIds } = transaction.get(COLLECTION.TAG_NOTES, listId) ?? {};
        if (chunkIds) transaction.put(COLLECTION.TAG_NOTES, { id: listId, chunkIds });
      });
    }
  }

  #getDocument(listId) {
    return this.#store.get(COLLECTION.TAG_NOTES, listId) ?? { chunkIds: [] };
  }

  #listOutboxEntries(listId) {
    return listRecordEntries(this.#store, listId, OPERATION.SAVE_NOTES);
  }

  async #readPendingEpcs(listId) {
    const chunkIds = this.#listOutboxEntries(listId).flatMap(entry => entry.chunkIds);
    const { rows } = await createRowReader(this.#store, TAG_NOTE_CODEC)({ chunkIds });
    return new Set(rows.map(({ epc }) => epc));
  }

  /** Rewrites the chunks that the `{ epc, note }` changes affect. */
  async #prepareChanges(writer, listId, changes, fields) {
    if (changes.length === 0) return () => {};

    const changedEpcs = new Set(changes.map(({ epc }) => epc));
    const { document, rowsByChunkId } = await this.#readRows(this.#getDocument(listId));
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
      if (isListDeleted) return;
      transaction.put(COLLECTION.TAG_NOTES, { ...document, ...fields, id: listId, chunkIds });
    };
  }

  /** Like `#prepareChanges`, and enqueues `uploadRows`. */
  async #prepareLocalChanges(writer, listId, changes, uploadRows, changedAt) {
    const putNotes = await this.#prepareChanges(writer, listId, changes);
    const chunkIds = await writeChunks(writer, uploadRows, TAG_NOTE_CODEC);
    return transaction => {
      // A session outlives its list.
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
  }
}
