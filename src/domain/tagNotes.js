import { AppError } from './AppError';
import { CATEGORY } from './classification';
import limits from './limits.json';
import { getRowCount } from './products';
import { NOTE_REASON } from './records';

const REASONS_BY_CATEGORY = {
  [CATEGORY.MISSING]: [NOTE_REASON.SOLD, NOTE_REASON.REPAIR, NOTE_REASON.LOAN, NOTE_REASON.OTHER],
  [CATEGORY.UNKNOWN]: [NOTE_REASON.NOT_STOCK],
};

export const listNoteReasons = category => REASONS_BY_CATEGORY[category] ?? [];

/** Tells whether `note`, which can be absent, has a reason for a row of `category`. */
export const isNoteApplicable = (note, category) =>
  listNoteReasons(category).includes(note?.reason);

export const canHoldNote = category => category in REASONS_BY_CATEGORY;

/** Returns how much of the count of `row` its note explains. A find can lower a product's. */
export const getNotedCount = row =>
  row.note ? Math.min(row.note.unitCount ?? 1, getRowCount(row)) : 0;

export const isExplained = row => Boolean(row.note) && getNotedCount(row) === getRowCount(row);

/**
 * Tells whether a read at `readAt` ends `note`. Both times are on one clock. A read does not
 * contradict "not stock".
 */
export const isNoteExpired = (note, readAt) =>
  note.reason !== NOTE_REASON.NOT_STOCK && readAt > note.notedAt;

/**
 * Returns a note. Only the reason "other" has text, and it requires some.
 *
 * @returns {import('./records').TagNote}
 */
export const createTagNote = ({ reason, text, unitCount, notedBy }, notedAt) => {
  const note = {
    reason,
    text: null,
    notedAt,
    ...(unitCount && { unitCount }),
    ...(notedBy && { notedBy }),
  };
  if (reason !== NOTE_REASON.OTHER) return note;

  if (text.length === 0 || text.length > limits.maxNoteLength) {
    throw new AppError(
      'note_text_invalid',
      `text must have 1 to ${limits.maxNoteLength} characters, received ${text.length}`
    );
  }
  return { ...note, text };
};
