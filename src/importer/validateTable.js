import { AppError } from '../domain/AppError';
import { countsProducts, isPaddedEncoding } from '../domain/tagEncoding';
import { getSourceTag } from '../domain/tagLayout';
import { forEachInBatches } from '../tasks';
import { readCell } from './cellText';
import { listUnmappedFields } from './guessMapping';
import { prepareRowParser } from './parseRow';
import { compareRowNumbers, isTagIssue } from './rowIssues';
import { createItemRowPredicate } from './rowKinds';
import { findColumnIndex, listRowsAboveHeader } from './table';

const UNPADDED_NUMBER_PATTERN = /^[1-9]\d*$/;

/** @typedef {import('./rowIssues').RowIssue} RowIssue */

/**
 * @typedef {object} ValidationResult
 * @property {import('../domain/records').StockItem[]} items
 * @property {RowIssue[]} invalidRows Left out.
 * @property {RowIssue[]} duplicateRows Left out.
 * @property {RowIssue[]} skippedRows Every left-out row that stands for an item, in order.
 * @property {RowIssue[]} warnings Kept.
 * @property {RowIssue[]} shortEpcRows Valid or not, these probably lost their leading zeros.
 * @property {number} zeroQtyCount Valid rows with quantity 0, whether kept or left out.
 * @property {Object<string, string>} amountUnits By field name, where the file gives one.
 * @property {?import('./numberColumns').AmbiguousNumber} ambiguousNumber
 */

/** Sorts parsed rows into items and issues. */
class RowCollector {
  items = [];
  invalidRows = [];
  duplicateRows = [];
  zeroQtyRows = [];
  warnings = [];
  zeroQtyCount = 0;
  #choices;
  #mappedIndexes;
  #rowNumbersByEpc = new Map();
  #countsByEpcLength = [];
  #numericEpcRows = [];

  constructor(table, choices) {
    this.#choices = choices;
    this.#mappedIndexes = Object.values(choices.mapping).map(header =>
      findColumnIndex(table, header)
    );
  }

  /** The rows of one product add up, and one with quantity 0 still makes its tags known. */
  addProductRow(row, { item, issues }) {
    // Tills give each further image or component of a product a row of its own.
    const isBlank =
      issues.length > 0 && !this.#mappedIndexes.some(index => readCell(row.cells[index]));
    if (!isBlank && !this.#rejectInvalidRow(row, item, issues)) this.#addItem(row, item, issues);
  }

  addTagRow(row, { item, issues }) {
    const { rowNumber } = row;
    const { epc } = item;
    if (UNPADDED_NUMBER_PATTERN.test(epc)) this.#numericEpcRows.push({ rowNumber, value: epc });
    if (this.#rejectInvalidRow(row, item, issues)) return;

    if (item.qty === 0) this.zeroQtyCount += 1;
    if (item.qty === 0 && this.#choices.skipZeroQty) {
      this.zeroQtyRows.push({ rowNumber, reason: 'qty_zero', value: item.stockCode, item });
      return;
    }

    const firstRowNumber = this.#rowNumbersByEpc.get(epc);
    if (firstRowNumber) {
      const value = getSourceTag(item);
      this.duplicateRows.push({ rowNumber, reason: 'epc_duplicate', value, item, firstRowNumber });
      return;
    }

    this.#rowNumbersByEpc.set(epc, rowNumber);
    this.#countsByEpcLength[epc.length] = (this.#countsByEpcLength[epc.length] ?? 0) + 1;
    this.#addItem(row, item, issues);
  }

  /** Counts a row above the header as invalid if it has a valid EPC. */
  addRowAboveHeader({ rowNumber, cells }, { item, issues }) {
    // Any title is valid text, and many are valid numbers.
    const isTitle = isPaddedEncoding(this.#choices.tagEncoding) && !item.stockCode;
    if (isTitle || issues.some(isTagIssue)) return;
    const value = getSourceTag(item);
    this.invalidRows.push({ rowNumber, reason: 'row_above_header', value, item, cells });
  }

  listShortEpcRows() {
    const expectedLength = this.#countsByEpcLength.findIndex(
      count => count > this.items.length / 2
    );
    return this.#numericEpcRows
      .filter(({ value }) => value.length < expectedLength)
      .map(row => ({ ...row, reason: 'epc_zeros_lost', expectedLength }));
  }

  #rejectInvalidRow({ rowNumber, cells }, item, issues) {
    const error = issues.length > 0 && issues.find(issue => issue.isError);
    if (!error) return false;
    // The stock code or the name identifies a row that has no EPC.
    const value = error.value || (item.stockCode ?? item.name ?? '');
    this.invalidRows.push({ rowNumber, reason: error.reason, value, item, cells });
    return true;
  }

  #addItem({ rowNumber }, item, issues) {
    this.items.push(item);
    if (issues.length > 0) this.warnings.push(...issues.map(issue => ({ rowNumber, ...issue })));
  }
}

/**
 * Turns the rows of `table` into items, and reports each row that it leaves out or alters.
 *
 * @param {import('./table').Table} table
 * @param {import('./importChoices').ImportChoices} choices
 * @returns {Promise<ValidationResult>}
 */
export const validateTable = async (table, choices, options) => {
  if (table.sheet.error) throw table.sheet.error;
  const unmappedFields = listUnmappedFields(choices.mapping);
  if (unmappedFields.length > 0) {
    throw new AppError('mapping_incomplete', `mapping has no column for ${unmappedFields}`);
  }

  const cancellation = { signal: options?.signal };
  const { parseRow, ...findings } = await prepareRowParser(table, choices, cancellation);
  const collector = new RowCollector(table, choices);
  listRowsAboveHeader(table).forEach(row => collector.addRowAboveHeader(row, parseRow(row.cells)));
  const addRow = countsProducts(choices)
    ? row => collector.addProductRow(row, parseRow(row.cells))
    : row => collector.addTagRow(row, parseRow(row.cells));
  await forEachInBatches(table.rows, addRow, options);

  const { items, duplicateRows, zeroQtyRows, warnings, zeroQtyCount } = collector;
  const isItemRow = createItemRowPredicate(table, choices.mapping, items);
  const invalidRows = [];
  const addInvalidRow = ({ cells, ...issue }) =>
    invalidRows.push({ ...issue, isItem: isItemRow(cells) });
  await forEachInBatches(collector.invalidRows, addInvalidRow, cancellation);
  const invalidItemRows = invalidRows.filter(({ isItem }) => isItem);

  return {
    ...findings,
    items,
    invalidRows,
    duplicateRows,
    skippedRows: [...invalidItemRows, ...duplicateRows, ...zeroQtyRows].sort(compareRowNumbers),
    warnings,
    shortEpcRows: collector.listShortEpcRows(),
    zeroQtyCount,
  };
};

/** A list needs at least one item. */
export const checkHasItems = ({ items, invalidRows }) => {
  if (items.length > 0) return;
  throw new AppError(
    'no_valid_rows',
    `No row gives an item, and ${invalidRows.length} are invalid`
  );
};
