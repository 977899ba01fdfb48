import { cleanText } from './cellText';
import { checkColumnCount, checkRowCount } from './sizeLimits';

/**
 * @typedef {object} Row
 * @property {number} rowNumber As a spreadsheet program shows it, from 1.
 * @property {string[]} cells Raw text by column index. The array can be short or sparse.
 */

/**
 * @typedef {object} Sheet
 * @property {?string} name `null` in formats that have no sheet names.
 * @property {Row[]} rows Without empty rows.
 * @property {boolean} [isDelimited] In delimited text, an unquoted delimiter can shift cells.
 */

/** Appends a row to `rows` unless it is empty, and enforces the row and column limits. */
export const appendRow = (rows, rowNumber, cells) => {
  const columnCount = cells.findLastIndex(cleanText) + 1;
  if (columnCount === 0) return;

  checkColumnCount(columnCount);
  checkRowCount(rows.length + 1);
  rows.push({ rowNumber, cells });
};
