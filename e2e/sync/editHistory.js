import { expect } from './fixtures';

/**
 * @typedef {object} Edit One change that a user made. A history lists an account's edits in order.
 * @property {'snapshot'|'name'|'note'|'results'|'reminder'|'deletion'} kind
 * @property {string} id The record's ID. For a note, that of its list.
 * @property {number} phoneIndex
 * @property {any} [value]
 */

const findEdits = (history, kind, id) =>
  history.filter(edit => edit.kind === kind && (id === undefined || edit.id === id));

const isDeleted = (history, id) => findEdits(history, 'deletion', id).length > 0;

const listSurvivingIds = (history, kind) =>
  [...new Set(findEdits(history, kind).map(({ id }) => id))]
    .filter(id => !isDeleted(history, id))
    .sort();

/** Any phone's last edit can arrive last. An earlier edit of the same phone must never win. */
const listPossibleValues = edits => [
  ...new Map(edits.map(({ phoneIndex, value }) => [phoneIndex, value])).values(),
];

export const expectNothingLost = (history, { lists, sessions, reminders }) => {
  expect(Object.keys(lists).sort()).toEqual(listSurvivingIds(history, 'snapshot'));
  for (const { id, name, items } of Object.values(lists)) {
    expect(listPossibleValues(findEdits(history, 'snapshot', id))).toContainEqual(items);
    const names = listPossibleValues(findEdits(history, 'name', id));
    if (names.length > 0) expect(names).toContain(name);
  }

  expect(Object.keys(sessions).sort()).toEqual(listSurvivingIds(history, 'results'));
  for (const { id, results } of Object.values(sessions)) {
    expect(results).toEqual(findEdits(history, 'results', id).at(-1).value.results);
  }

  const reminderIds = listSurvivingIds(history, 'reminder');
  expect(reminderIds).toEqual(expect.arrayContaining(Object.keys(reminders)));
  for (const id of reminderIds) {
    const edits = findEdits(history, 'reminder', id);
    const hasDeletedList = edits.some(({ value }) => isDeleted(history, value.listId));
    if (hasDeletedList && !reminders[id]) continue;
    expect(listPossibleValues(edits)).toContainEqual(reminders[id]);
    expect(lists).toHaveProperty([reminders[id].listId]);
  }
};

/** Holds only for correct clocks, because the test's edits are milliseconds apart. */
export const expectLatestEditsWon = (history, { lists }) => {
  for (const { id, items, notes } of Object.values(lists)) {
    expect(items).toEqual(findEdits(history, 'snapshot', id).at(-1).value);

    const lastNotesByEpc = new Map(findEdits(history, 'note', id).map(({ value }) => value));
    for (const [epc, note] of lastNotesByEpc) {
      const laterReads = findEdits(history, 'results').filter(
        ({ value: { listId, results } }) =>
          listId === id && results.some(row => row.epc === epc && row.lastReadAt > note?.notedAt)
      );
      if (laterReads.length === 0) expect(notes[epc] ?? null).toEqual(note);
      if (laterReads.some(edit => !isDeleted(history, edit.id))) expect(notes[epc]).toBeUndefined();
    }
  }
};
