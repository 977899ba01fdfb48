import {
  buildCheckDraft,
  buildFindDraft,
  buildNoteDrafts,
  loadResultsIfAvailable,
} from '../activity';
import { ACTIVITY_TYPE } from '../domain/activity';
import { CATEGORY } from '../domain/classification';
import { buildEmptyRow, READ_FIELDS } from '../domain/fields';
import { isProductRow } from '../domain/products';
import { RECORD_TYPE } from '../domain/records';
import { hasMisses, listAlignedSessions } from '../domain/sessions';
import { canHoldNote, createTagNote } from '../domain/tagNotes';
import { createManualRead } from '../domain/tagReads';
import { cleanText } from '../importer';
import { listCategoryResults, orderForReview } from '../queries/resultOrder';
import { forEachInBatches } from '../tasks';
import { findItemRow, listChangedRows } from './manualFinds';

/**
 * @typedef {object} NoteChange Notes to store, by EPC. `null` removes a note.
 * @property {import('../domain/records').ScanSession} session
 * @property {Map<string, ?import('../domain/records').TagNote>} sessionNotes The session's copy.
 * @property {Map<string, ?import('../domain/records').TagNote>} listNotes What later checks show.
 */

const NO_READ = buildEmptyRow(READ_FIELDS);

/** A note on a product is for some of its missing units, and by default for all. */
const fitNote = (note, row) =>
  note && isProductRow(row)
    ? { ...note, unitCount: Math.min(note.unitCount ?? row.qty, row.qty) }
    : note;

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

  async listReadEpcs(sessionId) {
    const results = await this.loadResults(sessionId);
    return results.filter(row => row.lastReadAt !== null).map(row => row.epc);
  }

  /** Moves a missing item, or one unit of a product, to matched. `find` is `{ epc, rssi, readCount }`. */
  async markFound(sessionId, find) {
    const results = await this.loadResults(sessionId);
    const isRead = results.some(row => row.epc === find.epc && row.lastReadAt !== null);
    if (isRead || findItemRow(results, find.epc).category !== CATEGORY.MISSING) return;
    const manualRead = createManualRead(find, this.#clock.getTime(), this.#getOperatorName());
    const rows = listChangedRows(results, find.epc, manualRead);
    const foundRow = rows.find(row => row.epc === find.epc);
    const activityDrafts = [this.#buildFindDraft(ACTIVITY_TYPE.ITEM_FOUND, sessionId, foundRow)];
    await this.#database.updateResults(sessionId, rows, null, { activityDrafts });
  }

  async undoFound(sessionId, epc) {
    const results = await this.loadResults(sessionId);
    const result = results.find(row => row.epc === epc);
    if (!result.foundManually) return;
    // Marking the item as found ended the list's note on it.
    const entries = result.note ? [[epc, result.note]] : [];
    const activityDrafts = [this.#buildFindDraft(ACTIVITY_TYPE.FIND_UNDONE, sessionId, result)];
    const rows = listChangedRows(results, epc, NO_READ);
    await this.#updateResults(sessionId, rows, entries, { activityDrafts });
  }

  /**
   * Gives the rows `epcs` one note, or removes their notes if `reason` is `null`. `unitCount` is for
   * products. Resolves to the `NoteChange` that undoes it.
   */
  async setNotes(session, { epcs, reason, text, unitCount }, options) {
    const fields = { reason, text: cleanText(text), unitCount, notedBy: this.#getOperatorName() };
    const note = reason && createTagNote(fields, this.#clock.getTime());
    const notes = new Map(epcs.map(epc => [epc, note]));
    return this.applyNoteChange({ session, sessionNotes: notes, listNotes: notes }, options);
  }

  /** Resolves to the `NoteChange` that undoes this one. */
  async applyNoteChange({ session, sessionNotes, listNotes }, { onProgress } = {}) {
    const previousListNotes = await this.loadNotes(session.listId);
    const reverseChange = { session, sessionNotes: new Map(), listNotes: new Map() };
    const changes = [];

    await forEachInBatches(await this.loadResults(session.id), row => {
      const { epc, category, note } = row;
      if (!canHoldNote(category) || !sessionNotes.has(epc)) return;
      changes.push({
        row: { ...row, note: fitNote(sessionNotes.get(epc), row) },
        previousRow: row,
      });
      reverseChange.sessionNotes.set(epc, note);
      reverseChange.listNotes.set(epc, previousListNotes.get(epc) ?? null);
    });

    const changedRows = changes.map(({ row }) => row);
    const tagRows = changedRows.filter(row => !isProductRow(row));
    const entries = tagRows.map(({ epc }) => [epc, listNotes.get(epc)]);
    const activityDrafts = await buildNoteDrafts(this.#clock.getTime(), session, changes);
    await this.#updateResults(session.id, changedRows, entries, { activityDrafts, onProgress });
    return reverseChange;
  }

  async deleteSession(sessionId) {
    const session = this.#database.getRecord(RECORD_TYPE.SCAN_SESSION, sessionId);
    if (!session) return;
    const results = hasMisses(session) ? await loadResultsIfAvailable(this, sessionId) : null;
    const fields = { type: ACTIVITY_TYPE.CHECK_DELETED, deviceTime: this.#clock.getTime() };
    const activityDrafts = [await buildCheckDraft(fields, session, results)];
    await this.#database.deleteScanSession(sessionId, { activityDrafts });
  }

  #getOperatorName() {
    return this.#database.getOperator().name;
  }

  #buildFindDraft(type, sessionId, row) {
    const session = this.#database.getRecord(RECORD_TYPE.SCAN_SESSION, sessionId);
    return buildFindDraft({ type, deviceTime: this.#clock.getTime() }, session, row);
  }

  #updateResults(sessionId, rows, entries, options) {
    const noteChange = { entries, changedAt: this.#clock.getTime() };
    return this.#database.updateResults(sessionId, rows, noteChange, options);
  }
}
