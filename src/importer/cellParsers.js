import { createAmount } from '../domain/amounts';
import { FIELD_TYPE } from '../domain/fields';
import limits from '../domain/limits.json';
import { memoize } from '../domain/memoize';
import { countsProducts } from '../domain/tagEncoding';
import { readCell, truncateText } from './cellText';
import { resolveNumber } from './parseNumber';
import { createError, createWarning } from './rowIssues';
import { createTagParser } from './tagCells';

/**
 * @callback CellParser Returns the value of a field, and adds what is wrong with it to `issues`.
 * @param {import('./cellText').Cell | undefined} cell
 * @param {{ reason: string, value: string, isError?: boolean }[]} issues
 */

/**
 * @typedef {object} MappedColumn
 * @property {import('../domain/fields').Field} field
 * @property {string} header
 * @property {number} index
 * @property {import('./cellText').Cell[]} sampleCells
 * @property {import('./numberColumns').NumberColumn} [numbers] For the `NUMBER_TYPES`.
 * @property {(cell: import('./cellText').Cell) => boolean} [hasUnit] For an amount.
 */

const DEFAULT_QTY = 1;
// Shopify's quantity for a location that never has the product.
export const NOT_STOCKED_PATTERN = /^not stocked$/i;
const NO_AMOUNT_PATTERN = /^[-–—]?$/;

const createTextParser = readText => (cell, issues) => {
  const text = readText(cell);
  if (text.length <= limits.maxTextLength) return text || null;
  issues.push(createWarning('text_truncated', text));
  return truncateText(text);
};

/** The quantity is all that a barcode list knows about a product, so a row cannot do without it. */
const createQuantityParser = ({ numbers }, choices) => {
  const isProduct = countsProducts(choices);
  const readQuantity = memoize(cell => {
    const text = readCell(cell);
    if (!text) return { qty: DEFAULT_QTY, issue: isProduct && createWarning('qty_empty', text) };

    const number = numbers.numbersByCell.get(cell);
    const value = number?.unit === '' ? resolveNumber(number, numbers.decimalMark) : '';
    if (/^\d+$/.test(value) && Number(value) <= limits.maxQty) return { qty: Number(value) };
    if (!isProduct) return { qty: DEFAULT_QTY, issue: createWarning('qty_invalid', text) };
    const expectsNone = value.startsWith('-') || NOT_STOCKED_PATTERN.test(text);
    return { qty: 0, issue: !expectsNone && createError('qty_unreadable', text) };
  });
  return (cell, issues) => {
    const { qty, issue } = readQuantity(cell);
    if (issue) issues.push(issue);
    return qty;
  };
};

const createAmountParser =
  ({ field, numbers, hasUnit }) =>
  (cell, issues) => {
    const number = numbers?.numbersByCell.get(cell);
    const amount = number ? createAmount(resolveNumber(number, numbers.decimalMark)) : null;
    // Nothing is converted, so an amount in another unit would make every total wrong.
    if (amount !== null && hasUnit(cell)) return amount;

    const text = readCell(cell);
    if (!NO_AMOUNT_PATTERN.test(text)) {
      const reason = amount === null ? `${field.name}_invalid` : 'amount_unit_differs';
      issues.push(createWarning(reason, text));
    }
    return null;
  };

const FACTORIES_BY_TYPE = {
  [FIELD_TYPE.EPC]: createTagParser,
  [FIELD_TYPE.TEXT]: () => createTextParser(readCell),
  // The cache also makes the items share one string for each value.
  [FIELD_TYPE.LABEL]: () => createTextParser(memoize(readCell)),
  [FIELD_TYPE.QUANTITY]: createQuantityParser,
  [FIELD_TYPE.AMOUNT]: createAmountParser,
};

/**
 * @param {MappedColumn} column
 * @param {import('./importChoices').ImportChoices} choices
 * @returns {CellParser}
 */
export const createCellParser = (column, choices) =>
  FACTORIES_BY_TYPE[column.field.type](column, choices);
