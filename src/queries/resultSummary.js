import { AmountTotal, compareAmounts, countRowUnits, getRowAmount } from '../domain/amounts';
import { CATEGORY } from '../domain/classification';
import { AMOUNT_FIELD_NAMES } from '../domain/fields';
import { getRowCount, isProductRow } from '../domain/products';
import { getNotedCount, listNoteReasons } from '../domain/tagNotes';
import { forEachInBatches, StepRunner } from '../tasks';
import { sortInBatches } from './sorting';

/** Returns the names of the amount fields that at least one of `rows` has. */
export const listAmountFields = rows =>
  AMOUNT_FIELD_NAMES.filter(name => rows.some(row => row[name] !== null));

/** Adds up the count, the value and the weight of result rows. */
export class RowTotal {
  #count = 0;
  #amountTotals;

  /** @param {string[]} amountFields The result of `listAmountFields` for the whole session. */
  constructor(amountFields) {
    this.#amountTotals = amountFields.map(name => ({ name, total: new AmountTotal() }));
  }

  add(row, count = getRowCount(row)) {
    if (count === 0) return;
    this.#count += count;
    for (const { name, total } of this.#amountTotals)
      total.add(row[name], countRowUnits(row, count));
  }

  /** @returns {import('../domain/verdict').Total} */
  getTotal() {
    const rowTotal = { count: this.#count, value: null, weight: null };
    for (const { name, total } of this.#amountTotals) {
      rowTotal[name] = { amount: total.getAmount(), absentCount: total.absentCount };
    }
    return rowTotal;
  }
}

export const getUnexplainedCount = row =>
  row.category === CATEGORY.MISSING ? getRowCount(row) - getNotedCount(row) : 0;

/** @returns {Promise<import('../domain/verdict').ResultSummary>} */
export const summarizeResults = async (results, options) => {
  const amountFields = listAmountFields(results);
  const missing = new RowTotal(amountFields);
  const unexplained = new RowTotal(amountFields);
  const notedCounts = new Map(listNoteReasons(CATEGORY.MISSING).map(reason => [reason, 0]));
  const counts = { surplusCount: 0, misplacedCount: 0, manualFindCount: 0 };
  // The product rows come first.
  const filterGtins = new Set();

  const addResult = row => {
    if (isProductRow(row)) filterGtins.add(row.gtin);
    if (row.category === CATEGORY.MISSING) {
      const { note } = row;
      missing.add(row);
      unexplained.add(row, getUnexplainedCount(row));
      if (note) notedCounts.set(note.reason, notedCounts.get(note.reason) + getNotedCount(row));
    }
    if (row.category === CATEGORY.EXTRA && filterGtins.has(row.gtin)) counts.surplusCount += 1;
    if (row.isMisplaced) counts.misplacedCount += 1;
    if (row.foundManually) counts.manualFindCount += 1;
  };
  await forEachInBatches(results, addResult, options);

  return {
    missing: missing.getTotal(),
    unexplained: unexplained.getTotal(),
    notedCounts: Object.fromEntries([...notedCounts].filter(([, count]) => count > 0)),
    ...counts,
  };
};

/** Sorts the row whose `getCount(row)` is worth most first, and the rows without a value last. */
export const sortByValue = async (rows, { getCount = getRowCount, ...options } = {}) => {
  const entries = [];
  const addEntry = row => entries.push({ row, value: getRowAmount(row, 'value', getCount(row)) });
  const compareEntries = (first, second) => compareAmounts(second.value, first.value);

  const steps = new StepRunner(2, options);
  await steps.runNext(step => forEachInBatches(rows, addEntry, step));
  const sortedEntries = await steps.runNext(step => sortInBatches(entries, compareEntries, step));
  return sortedEntries.map(({ row }) => row);
};

/** Resolves to the missing rows that no note fully explains, highest value first. */
export const listUnexplainedRows = (results, options) =>
  sortByValue(
    results.filter(row => getUnexplainedCount(row) > 0),
    { ...options, getCount: getUnexplainedCount }
  );
