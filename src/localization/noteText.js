import { isProductRow } from '../domain/products';
import { getNotedCount } from '../domain/tagNotes';
import { joinParts } from '../domain/text';

export const formatUnitCount = (count, t) => t('common:itemCount', { count, context: 'product' });

/** Returns the user's own text, or else the name of the reason. */
export const formatNoteReason = ({ reason, text }, t) =>
  text ?? t(`results:notes.reasons.${reason}`);

/** "Sold" or, for a product, "Sold · 3 units". */
export const formatRowNote = (row, t) =>
  joinParts([
    formatNoteReason(row.note, t),
    isProductRow(row) && formatUnitCount(getNotedCount(row), t),
  ]);
