import { CATEGORY, classifyTag } from '../domain/classification';
import { buildEmptyRow, copyFields, READ_FIELDS } from '../domain/fields';
import { RECORD_TYPE } from '../domain/records';
import { listAlignedSessions } from '../domain/sessions';
import { canHoldNote, createTagNote } from '../domain/tagNotes';
import { createManualRead } from '../domain/tagReads';
import { cleanText } from '../importer';
import { listCategoryResults, orderForReview } from '../queries/resultOrder';
import { forEachInBatches } from '../tasks';

/**
 * @typedef {object} NoteChange Notes to store, by EPC. `null` removes a note.
 * @property {import('../domain/records').ScanSession} session
 * @property {Map<string, ?import('../domain/records').TagNote>} sessionNotes The session's copy.
 * @property {Map<string, ?import('../domain/records').TagNote>} listNotes What later checks show.
 */

const NO_READ = buildEmptyRow(READ_FIELDS);

// The row keeps its note, so that an undo can restore it.
const applyManualRead = (result, tagRead) => {
  const category = classifyTag({ isListed: true, isInFilter: true, isRead: tagRead.foundManually });
  return copyFields({ ...result, category }, tagRead, READ_FIELDS);
};

/** Reads and changes the results of finished sessions, and the notes on their tags. */
export class ResultRepository {
  #clock;
  #database;
  #syncEngine;

  constructor({ clock, database, syncEngine }) {
    this.#clock = clock;
    this.#database = database;
    this.#syncEngine = syncEngine;
  }

  /** Returns the finished sessions, aligned, most recently finished first. */
  listSessions() {
    const sessions = this.#database.getRecords(RECORD_TYPE.SCAN_SESSION);
    return listAlignedSessions(sessions, this.#database.getClockOffsetMs());
  }

  /** Tells whether `loadResults` needs no download. */
  hasResults(sessionId) {
    return this.#database.hasResults(sessionId);
  }

  async loadResults(sessionId, options) {
    const readOptions = this.hasResults(sessionId) ? options : { signal: options?.signal };
    let results = null;
    // A pull can replace the revision between the two calls.
    while (!results) {
      await this.#syncEngine.downloadResults(sessionId, options);
      results = await this.#database.readResults(sessionId, readOptions);
    }
    return results;
  }

  /** Resolves to the current notes of a list by EPC, with their times on this phone's clock. */
  async loadNotes(listId) {
    const notesByEpc = await this.#database.readTagNotes(listId);
    const clockOffsetMs = this.#database.getClockOffsetMs();
    if (clockOffsetMs === 0) return notesByEpc;
    await forEachInBatches([...notesByEpc], ([epc, note]) =>
      notesByEpc.set(epc, { ...note, notedAt: note.notedAt - clockOffsetMs })
    );
    return notesByEpc;
  }

  /** In the order of the Results screen. */
  async listMissingItems(sessionId) {
    const results = await this.loadResults(sessionId);
    return orderForReview(await listCategoryResults(results, CATEGORY.MISSING));
  }

  /** Moves a missing item to matched. `find` is `{ epc, rssi, readCount }`. */
  async markFound(sessionId, find) {
    const result = await this.#loadResult(sessionId, find.epc);
    if (result.category !== CATEGORY.MISSING) return;
    const manualRead = createManualRead(find, this.#clock.getTime());
    await this.#database.updateResults(sessionId, [applyManualRead(result, manualRead)]);
  }

  async undoFound(sessionId, epc) {
    const result = await this.#loadResult(sessionId, epc);
    if (!result.foundManually) return;
    // Marking the item as found ended the list's note on it.
    const entries = result.note ? [[epc, result.note]] : [];
    await this.#updateResults(sessionId, [applyManualRead(result, NO_READ)], entries);
  }

  /**
   * Gives the tags `epcs` one note, or removes their notes if `reason` is `null`. Resolves to the
   * `NoteChange` that undoes it.
   */
  async setNotes(session, { epcs, reason, text }) {
    const note = reason && createTagNote({ reason, text: cleanText(text) }, this.#clock.getTime());
    const notes = new Map(epcs.map(epc => [epc, note]));
    return this.applyNoteChange({ session, sessionNotes: notes, listNotes: notes });
  }

  /** Resolves to the `NoteChange` that undoes this one. */
  async applyNoteChange({ session, sessionNotes, listNotes }) {
    const previousListNotes = await this.loadNotes(session.listId);
    const reverseChange = { session, sessionNotes: new Map(), listNotes: new Map() };
    const changedRows = [];

    await forEachInBatches(await this.loadResults(session.id), row => {
      const { epc, category, note } = row;
      if (!sessionNotes.has(epc) || !canHoldNote(category)) return;
      changedRows.push({ ...row, note: sessionNotes.get(epc) });
      reverseChange.sessionNotes.set(epc, note);
      reverseChange.listNotes.set(epc, previousListNotes.get(epc) ?? null);
    });

    const entries = changedRows.map(({ epc }) => [epc, listNotes.get(epc)]);
    await this.#updateResults(session.id, changedRows, entries);
    return reverseChange;
  }

  deleteSession(sessionId) {
    return this.#database.deleteScanSession(sessionId);
  }

  async #loadResult(sessionId, epc) {
    return (await this.loadResults(sessionId)).find(result => result.epc === epc);
  }

  #updateResults(sessionId, rows, entries) {
    return this.#database.updateResults(sessionId, rows, {
      entries,
      changedAt: this.#clock.getTime(),
    });
  }
}
