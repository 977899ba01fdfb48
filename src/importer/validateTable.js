import { AppError } from '../domain/AppError';
import { forEachInBatches } from '../tasks';
import { listUnmappedFields } from './guessMapping';
import { createRowParser } from './parseRow';

const UNPADDED_NUMBER_PATTERN = /^[1-9]\d*$/;

/**
 * @typedef {object} RowIssue
 * @property {number} rowNumber
 * @property {string} reason
 * @property {string} value The cell at fault, or the one that identifies the row.
 * @property {number} [firstRowNumber] Of a duplicate: the row that is kept.
 * @property {number} [expectedLength] Of a short EPC: the length that most EPCs have.
 */

/**
 * @typedef {object} ValidationResult
 * @property {import('../domain/records').StockItem[]} items
 * @property {RowIssue[]} invalidRows Left out.
 * @property {RowIssue[]} duplicateRows Left out.
 * @property {RowIssue[]} warnings Kept.
 * @property {RowIssue[]} shortEpcRows Valid or not, these probably lost their leading zeros.
 * @property {number} zeroQtyCount Valid rows with quantity 0, whether kept or left out.
 * @property {number} skippedRowCount
 */

const findShortEpcRows = (numericEpcRows, countsByEpcLength, itemCount) => {
  const expectedLength = countsByEpcLength.findIndex(count => count > itemCount / 2);
  return numericEpcRows
    .filter(({ value }) => value.length < expectedLength)
    .map(row => ({ ...row, reason: 'epc_zeros_lost', expectedLength }));
};

/**
 * Turns the rows of `table` into items, and reports each row that it leaves out or alters.
 *
 * @param {import('./table').Table} table
 * @param {{ mapping: Object<string, string>, skipZeroQty?: boolean }} options
 * @returns {Promise<ValidationResult>}
 */
export const validateTable = async (table, { mapping, skipZeroQty = false }, options) => {
  const unmappedFields = listUnmappedFields(mapping);
  if (unmappedFields.length > 0) {
    throw new AppError('mapping_incomplete', `mapping has no column for ${unmappedFields}`);
  }

  const parseRow = createRowParser(table, mapping);
  const result = { items: [], invalidRows: [], duplicateRows: [], warnings: [], zeroQtyCount: 0 };
  const rowNumbersByEpc = new Map();
  const countsByEpcLength = [];
  const numericEpcRows = [];

  const addRow = ({ rowNumber, cells }) => {
    const { error, item, warnings } = parseRow(cells);
    const value = error ? error.value : item.epc;
    if (error?.reason !== 'epc_empty' && UNPADDED_NUMBER_PATTERN.test(value)) {
      numericEpcRows.push({ rowNumber, value });
    }
    if (error) {
      result.invalidRows.push({ rowNumber, ...error });
      return;
    }

    if (item.qty === 0) result.zeroQtyCount += 1;
    if (item.qty === 0 && skipZeroQty) return;

    const firstRowNumber = rowNumbersByEpc.get(item.epc);
    if (firstRowNumber) {
      result.duplicateRows.push({ rowNumber, reason: 'epc_duplicate', value, firstRowNumber });
      return;
    }

    rowNumbersByEpc.set(item.epc, rowNumber);
    countsByEpcLength[item.epc.length] = (countsByEpcLength[item.epc.length] ?? 0) + 1;
    result.items.push(item);
    warnings.forEach(warning => result.warnings.push({ rowNumber, ...warning }));
  };
  await forEachInBatches(table.rows, addRow, options);

  return {
    ...result,
    shortEpcRows: findShortEpcRows(numericEpcRows, countsByEpcLength, result.items.length),
    skippedRowCount: table.rows.length - result.items.length,
  };
};

/** A list needs at least one item. */
export const checkHasItems = ({ items, skippedRowCount }) => {
  if (items.length === 0) {
    throw new AppError('no_valid_rows', `None of the ${skippedRowCount} data rows is valid`);
  }
};

/**
 * Returns the kinds of issue that a `ValidationResult` has, each with its rows in order.
 *
 * @returns {{ kind: 'invalid' | 'duplicate' | 'warning', issues: RowIssue[] }[]}
 */
export const groupRowIssues = ({ invalidRows, duplicateRows, warnings, shortEpcRows }) =>
  [
    { kind: 'invalid', issues: invalidRows },
    { kind: 'duplicate', issues: duplicateRows },
    {
      kind: 'warning',
      issues: [...warnings, ...shortEpcRows].sort(
        (first, second) => first.rowNumber - second.rowNumber
      ),
    },
  ].filter(({ issues }) => issues.length > 0);
