import { expect } from './fixtures';

/**
 * @typedef {object} Edit One change that a user made. A history lists an account's edits in order.
 * @property {'snapshot'|'name'|'note'|'results'|'reminder'|'deletion'} kind
 * @property {string} id The record's ID. For a note, that of its list.
 * @property {number} phoneIndex
 * @property {any} [value] For a reminder, the fields that changed.
 * @property {object[]} [activityDrafts] What it logged.
 */

const REMINDER_FIELD_NAMES = ['listId', 'time', 'enabled', 'scheduledAt'];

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

/** Returns the edits of one field of a reminder, each with that field's value. */
const findFieldEdits = (history, id, name) =>
  findEdits(history, 'reminder', id)
    .filter(({ value }) => name in value)
    .map(edit => ({ ...edit, value: edit.value[name] }));

export const expectNothingLost = (history, { lists, sessions, reminders, events }) => {
  const listItemNames = entries => entries.map(({ items }) => items[0].name).sort();
  const drafts = history.flatMap(edit => edit.activityDrafts ?? []);
  expect(listItemNames(events)).toEqual(listItemNames(drafts));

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
    for (const name of REMINDER_FIELD_NAMES) {
      expect(listPossibleValues(findFieldEdits(history, id, name))).toContain(reminders[id][name]);
    }
    expect(lists).toHaveProperty([reminders[id].listId]);
  }
};

/** Holds only for correct clocks, because the test's edits are milliseconds apart. */
export const expectLatestEditsWon = (history, { lists, reminders }) => {
  for (const reminder of Object.values(reminders)) {
    for (const name of REMINDER_FIELD_NAMES) {
      expect(reminder[name]).toEqual(findFieldEdits(history, reminder.id, name).at(-1).value);
    }
  }

  for (const { id, name, items, notes } of Object.values(lists)) {
    const snapshots = findEdits(history, 'snapshot', id).map(({ value }) => value);
    expect(items).toEqual(snapshots.at(-1));
    const lastRename = findEdits(history, 'name', id).at(-1);
    if (lastRename) expect(name).toBe(lastRename.value);

    const lastNotesByEpc = new Map(findEdits(history, 'note', id).map(({ value }) => value));
    for (const [epc, note] of lastNotesByEpc) {
      const laterReads = findEdits(history, 'results').filter(
        ({ value: { listId, results } }) =>
          listId === id && results.some(row => row.epc === epc && row.lastReadAt > note?.notedAt)
      );
      const hasItem = snapshot => snapshot.some(item => item.epc === epc);
      const canHaveEnded = laterReads.length > 0 || !snapshots.every(hasItem);
      expect(canHaveEnded ? [note, null] : [note]).toContainEqual(notes[epc] ?? null);
      if (!hasItem(items)) expect(notes[epc]).toBeUndefined();
      if (laterReads.some(edit => !isDeleted(history, edit.id))) expect(notes[epc]).toBeUndefined();
    }
  }
};
