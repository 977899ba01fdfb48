import { NOTE_REASON, RECORD_TYPE } from '../domain/records';
import { isNoteExpired } from '../domain/tagNotes';
import { catchDamage } from './accountStorage';
import { writeChunks } from './chunks';
import { computeEditTime } from './edits';
import { COLLECTION } from './format';
import { enqueueChange, listRecordEntries, OPERATION } from './outbox';
import { RowCache } from './RowCache';
import { TAG_NOTE_CODEC } from './rowCodecs';
import { getSyncState } from './syncState';

/**
 * @typedef {object} NoteRow Its times are in server time.
 * @property {string} epc
 * @property {?import('../domain/records').TagNote} note `null` makes the row a tombstone.
 * @property {number} changedAt The later change wins. At an equal time, a tombstone does.
 */

const isLaterRow = (row, otherRow) =>
  !otherRow ||
  row.changedAt > otherRow.changedAt ||
  (row.changedAt === otherRow.changedAt && !row.note && Boolean(otherRow.note));

/** `changedAt` is this phone's time of a user's edit, or `null` for chunks of whole `NoteRow`s. */
const enqueueChunks = (transaction, listId, chunkIds, changedAt) => {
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

/**
 * The notes of each list, by EPC. Call a `prepare…` method inside `store.runBulkWrite`: it writes
 * chunks, and resolves to a function that adds the outcome to a transaction.
 */
export class TagNoteTable {
  #store;
  #rowCache;

  constructor(store) {
    this.#store = store;
    this.#rowCache = new RowCache(store, TAG_NOTE_CODEC);
  }

  async readNotes(listId) {
    const { rows } = await this.#readTable(listId);
    return new Map(rows.filter(({ note }) => note).map(({ epc, note }) => [epc, note]));
  }

  /** Sets the `[epc, note]` entries, in which `null` removes a note. */
  async prepareSave(writer, listId, { entries, changedAt: deviceTime }) {
    const notesByEpc = new Map(entries);
    const replacedTime = (await this.#readTable(listId)).rows
      .filter(({ epc }) => notesByEpc.has(epc))
      .reduce((time, row) => Math.max(time, row.changedAt), 0);
    const changedAt = computeEditTime(this.#store, deviceTime, replacedTime);
    const { clockOffsetMs } = getSyncState(this.#store);

    const uploadRows = [...notesByEpc].map(([epc, note]) => ({ epc, note }));
    const rows = uploadRows.map(({ epc, note }) => ({
      epc,
      note: note && { ...note, notedAt: note.notedAt + clockOffsetMs },
      changedAt,
    }));
    return this.#prepareLocalChanges(writer, listId, rows, uploadRows, changedAt - clockOffsetMs);
  }

  /** Removes the notes of `epcs`. They keep their times, so that a later note of a tag survives. */
  async prepareEnd(writer, listId, epcs) {
    const endedEpcs = new Set(epcs);
    const rows = (await this.#readTable(listId)).rows
      .filter(({ epc }) => endedEpcs.has(epc))
      .map(row => ({ ...row, note: null }));
    return this.#prepareLocalChanges(writer, listId, rows, rows, null);
  }

  /** Moves notes to the new EPCs of their items, unless those have a later change. */
  async prepareMove(writer, listId, epcsByPreviousEpc) {
    const rowsByEpc = new Map((await this.#readTable(listId)).rows.map(row => [row.epc, row]));
    const movedRows = [...rowsByEpc.values()].filter(
      ({ epc, note }) => note && note.reason !== NOTE_REASON.NOT_STOCK && epcsByPreviousEpc.has(epc)
    );
    const changedRowsByEpc = new Map(movedRows.map(row => [row.epc, { ...row, note: null }]));
    for (const previousRow of movedRows) {
      const row = { ...previousRow, epc: epcsByPreviousEpc.get(previousRow.epc) };
      const replacedRow = rowsByEpc.get(row.epc);
      // "Not stock" described an unknown tag, which has turned out to be the item.
      if (replacedRow?.note?.reason === NOTE_REASON.NOT_STOCK) {
        row.changedAt = Math.max(row.changedAt, replacedRow.changedAt + 1);
      }
      if (isLaterRow(row, replacedRow)) changedRowsByEpc.set(row.epc, row);
    }
    const rows = [...changedRowsByEpc.values()];
    return this.#prepareLocalChanges(writer, listId, rows, rows, null);
  }

  /**
   * Ends each note whose tag `results` read later.
   *
   * @param {?import('../domain/records').DeviceClock} [deviceClock] By default this phone's.
   */
  async prepareExpiry(writer, listId, results, deviceClock) {
    const notesByEpc = await this.readNotes(listId);
    const { clockOffsetMs } = getSyncState(this.#store);
    const { offsetMs = clockOffsetMs, latestTime = Infinity } = deviceClock ?? {};

    const hasExpiredNote = ({ epc, lastReadAt }) =>
      lastReadAt !== null &&
      notesByEpc.has(epc) &&
      isNoteExpired(notesByEpc.get(epc), Math.min(lastReadAt + offsetMs, latestTime));
    return this.prepareEnd(
      writer,
      listId,
      results.filter(hasExpiredNote).map(({ epc }) => epc)
    );
  }

  /** Enqueues each stored chunk that has a later row than `remoteRows`. It writes no chunk. */
  async prepareRestoration(listId, remoteRows) {
    const remoteRowsByEpc = new Map(remoteRows.map(row => [row.epc, row]));
    const pendingEpcs = await this.#readPendingEpcs(listId);
    const isLost = row =>
      !pendingEpcs.has(row.epc) && isLaterRow(row, remoteRowsByEpc.get(row.epc));
    const { document, rowsByChunkId } = await this.#readTable(listId);
    const chunkIds = document.chunkIds.filter(chunkId => rowsByChunkId.get(chunkId).some(isLost));

    return transaction => {
      if (transaction.get(COLLECTION.TAG_NOTES, listId))
        enqueueChunks(transaction, listId, chunkIds, null);
    };
  }

  /** Stores the server's `NoteRow`s, except for tags with a change in the outbox. */
  applyRemoteNotes(listId, remoteRows) {
    return this.#store.runBulkWrite(async writer => {
      const pendingEpcs = await this.#readPendingEpcs(listId);
      const rows = remoteRows.filter(({ epc }) => !pendingEpcs.has(epc));
      const oldestTime = rows.reduce(
        (time, { note }) => Math.min(time, note?.notedAt ?? time),
        this.#store.get(COLLECTION.TAG_NOTES, listId)?.uncheckedSince ?? Infinity
      );
      const fields = Number.isFinite(oldestTime) && { uncheckedSince: oldestTime };
      await writer.runTransaction(await this.#prepareChanges(writer, listId, rows, fields));
    });
  }

  // A damaged chunk leaves the table when it is read, and the next sync fetches its notes again.
  #readTable(listId) {
    const document = this.#store.get(COLLECTION.TAG_NOTES, listId) ?? { chunkIds: [] };
    return catchDamage(this.#rowCache.readRows(document), () => this.#readTable(listId));
  }

  async #readPendingEpcs(listId) {
    const entries = listRecordEntries(this.#store, listId, OPERATION.SAVE_NOTES);
    const chunkIds = entries.flatMap(entry => entry.chunkIds);
    const { rows } = await new RowCache(this.#store, TAG_NOTE_CODEC).readRows({ chunkIds });
    return new Set(rows.map(({ epc }) => epc));
  }

  /** Rewrites the chunks that `changedRows` affect. */
  async #prepareChanges(writer, listId, changedRows, fields) {
    if (changedRows.length === 0) return () => {};

    const changedEpcs = new Set(changedRows.map(({ epc }) => epc));
    const { document, rowsByChunkId } = await this.#readTable(listId);
    const chunkIds = [];
    const movedRows = [];
    rowsByChunkId.forEach((rows, chunkId) => {
      const keptRows = rows.filter(({ epc }) => !changedEpcs.has(epc));
      // New notes join the last chunk, so that single notes do not each get a chunk.
      const isLastChunk = chunkId === document.chunkIds.at(-1);
      if (keptRows.length === rows.length && !isLastChunk) chunkIds.push(chunkId);
      else movedRows.push(...keptRows);
    });
    chunkIds.push(...(await writeChunks(writer, movedRows.concat(changedRows), TAG_NOTE_CODEC)));

    return transaction => {
      const isListDeleted = document.id && !transaction.get(COLLECTION.TAG_NOTES, listId);
      if (isListDeleted) return;
      transaction.put(COLLECTION.TAG_NOTES, { ...document, ...fields, id: listId, chunkIds });
    };
  }

  /** Like `#prepareChanges`, and enqueues `uploadRows`. */
  async #prepareLocalChanges(writer, listId, changedRows, uploadRows, changedAt) {
    const putNotes = await this.#prepareChanges(writer, listId, changedRows);
    const chunkIds = await writeChunks(writer, uploadRows, TAG_NOTE_CODEC);
    return transaction => {
      // A session outlives its list.
      if (!transaction.get(COLLECTION.STOCK_LIST, listId)) return;
      putNotes(transaction);
      enqueueChunks(transaction, listId, chunkIds, changedAt);
    };
  }
}
