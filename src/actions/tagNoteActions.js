import { RECORD_TYPE } from '../domain/records';
import { canHoldNote, createTagNote } from '../domain/tagNotes';
import { cleanText } from '../importer';
import { forEachInBatches } from '../tasks';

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
    const previousListNotes = await database.readTagNotes(session.listId);
    const reverseChange = { session, sessionNotes: new Map(), listNotes: new Map() };
    const changedRows = [];
    const listEntries = [];

    await forEachInBatches(await syncEngine.loadResults(session.id), row => {
      const { epc, category, note } = row;
      if (!sessionNotes.has(epc) || !canHoldNote(category)) return;
      changedRows.push({ ...row, note: sessionNotes.get(epc) });
      listEntries.push([epc, listNotes.get(epc)]);
      reverseChange.sessionNotes.set(epc, note);
      reverseChange.listNotes.set(epc, previousListNotes.get(epc) ?? null);
    });

    // The list comes first: if the second write fails, the unchanged row invites a retry.
    if (database.getRecord(RECORD_TYPE.STOCK_LIST, session.listId)) {
      await database.saveTagNotes(session.listId, listEntries, clock.getTime());
    }
    await database.updateResults(session.id, changedRows);
    return reverseChange;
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
