import { CATEGORY, isExpectedRow } from '../domain/classification';
import { getNotedCount, listNoteReasons } from '../domain/tagNotes';
import { forEachInBatches } from '../tasks';
import { listAmountFields, RowTotal } from './resultSummary';

const LISTED_CATEGORIES = [CATEGORY.MATCHED, CATEGORY.MISSING, CATEGORY.EXTRA];

/**
 * Resolves to a `Total` for each category of listed items, for `expected` and `misplaced`, and for
 * each reason that can explain a missing item.
 *
 * @returns {Promise<Object<string, import('../domain/verdict').Total>>}
 */
export const calculateCategoryTotals = async (results, options) => {
  const amountFields = listAmountFields(results);
  const keys = [
    ...LISTED_CATEGORIES,
    ...listNoteReasons(CATEGORY.MISSING),
    'expected',
    'misplaced',
  ];
  const totals = Object.fromEntries(keys.map(key => [key, new RowTotal(amountFields)]));

  const addResult = row => {
    const { category, note } = row;
    if (!LISTED_CATEGORIES.includes(category)) return;
    totals[category].add(row);
    if (isExpectedRow(row)) totals.expected.add(row);
    if (category === CATEGORY.MISSING && note) totals[note.reason].add(row, getNotedCount(row));
    if (row.isMisplaced) totals.misplaced.add(row);
  };
  await forEachInBatches(results, addResult, options);
  return Object.fromEntries(keys.map(key => [key, totals[key].getTotal()]));
};
