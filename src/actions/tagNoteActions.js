import { RECORD_TYPE } from '../domain/records';
import { canHoldNote, createTagNote } from '../domain/tagNotes';
import { cleanText } from '../importer';

/**
 * @typedef {object} NoteChange Notes to store, by EPC. `null` removes a note.
 * @property {import('../domain/records').ScanSession} session
 * @property {Map<string, ?import('../domain/records').TagNote>} sessionNotes The session's copy.
 * @property {Map<string, ?import('../domain/records').TagNote>} listNotes What later checks show.
 */

/**
 * Applies `change`, and resolves to the change that undoes it.
 *
 * @param {NoteChange} change
 */
export const applyNoteChange =
  ({ session, sessionNotes, listNotes }) =>
  async (dispatch, getState, { clock, database, syncEngine }) => {
    const results = await syncEngine.loadResults(session.id);
    const rows = results.filter(row => sessionNotes.has(row.epc) && canHoldNote(row.category));
    const listEntries = getNote => rows.map(row => [row.epc, getNote(row) ?? null]);
    const previousListNotes = await database.readTagNotes(session.listId);

    // The list comes first: if the second write fails, the unchanged row invites a retry.
    if (database.getRecord(RECORD_TYPE.STOCK_LIST, session.listId)) {
      const entries = listEntries(row => listNotes.get(row.epc));
      await database.saveTagNotes(session.listId, entries, clock.getTime());
    }
    const changedRows = rows.map(row => ({ ...row, note: sessionNotes.get(row.epc) }));
    await database.updateResults(session.id, changedRows);

    return {
      session,
      sessionNotes: new Map(listEntries(row => row.note)),
      listNotes: new Map(listEntries(row => previousListNotes.get(row.epc))),
    };
  };

/**
 * Gives the tags `epcs` one note, or removes their notes if `reason` is `null`. Resolves to the
 * change that undoes it.
 */
export const setTagNotes =
  ({ session, epcs, reason, text }) =>
  async (dispatch, getState, { clock }) => {
    const note = reason && createTagNote({ reason, text: cleanText(text) }, clock.getTime());
    const notes = new Map(epcs.map(epc => [epc, note]));
    return dispatch(applyNoteChange({ session, sessionNotes: notes, listNotes: notes }));
  };
