import { escapeXString, sanitizeTextContent } from 'write-excel-file/utility';

import { getRowHeight } from './cellStyles';

const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'.split('');
// A smaller number looks the same without its column's format.
const MIN_GROUPED_NUMBER = 1000;
// Excel allows rows of up to 409 points.
const MAX_LINE_COUNT = 20;

// Most texts need no escaping, which is slow without a JIT.
const PLAIN_TEXT_PATTERN = /^[A-Za-z0-9\u1000-\u109F-]+(?: [A-Za-z0-9\u1000-\u109F-]+)*$/;

export const serializeSharedString = text =>
  PLAIN_TEXT_PATTERN.test(text)
    ? `<si><t>${text}</t></si>`
    : `<si><t xml:space="preserve">${sanitizeTextContent(escapeXString(text))}</t></si>`;

// LibreOffice does not fit a row to its wrapped text when it opens this workbook.
export const estimateLineCount = (text, columnWidth) => {
  if (text.length <= columnWidth && !text.includes('\n')) return 1;
  return text.split('\n').reduce((sum, line) => sum + 1 + Math.floor(line.length / columnWidth), 0);
};

/**
 * Returns a serializer of worksheet rows. A string becomes a shared string: no spreadsheet reads
 * one as a number or a formula, and Apple's viewers show inline strings as empty cells.
 *
 * @param {number} firstStringIndex Number of shared strings that the workbook already has.
 */
export const createRowSerializer = firstStringIndex => {
  const indexesByText = new Map();

  const getStringIndex = text => {
    let index = indexesByText.get(text);
    if (index === undefined) {
      index = firstStringIndex + indexesByText.size;
      indexesByText.set(text, index);
    }
    return index;
  };

  /**
   * @param {(import('./tableSheet').Column & { styleIndex: string })[]} columns
   * @param {?number} rowNumber Without it, the row is compact: it has no references, and a cell has
   *   its style only if that changes how the cell reads.
   */
  const serializeRow = (record, columns, rowNumber) => {
    let cells = '';
    let emptyCells = '';
    let maxLineCount = 1;
    columns.forEach(({ getValue, styleIndex, width }, index) => {
      const value = getValue(record);
      if (value === null) {
        if (!rowNumber) emptyCells += '<c/>';
        return;
      }
      const isNumber = typeof value === 'number';
      const lineCount = isNumber ? 1 : estimateLineCount(value, width);
      const needsStyle = isNumber ? Math.abs(value) >= MIN_GROUPED_NUMBER : lineCount > 1;
      let attributes = rowNumber ? ` r="${COLUMN_LETTERS[index]}${rowNumber}"` : '';
      if (rowNumber || needsStyle) attributes += ` s="${styleIndex}"`;
      cells += isNumber
        ? `${emptyCells}<c${attributes}><v>${value}</v></c>`
        : `${emptyCells}<c${attributes} t="s"><v>${getStringIndex(value)}</v></c>`;
      emptyCells = '';
      if (lineCount > maxLineCount) maxLineCount = lineCount;
    });
    const reference = rowNumber ? ` r="${rowNumber}"` : '';
    if (maxLineCount === 1) return `<row${reference}>${cells}</row>`;
    const height = getRowHeight(Math.min(maxLineCount, MAX_LINE_COUNT));
    return `<row${reference} ht="${height}" customHeight="1">${cells}</row>`;
  };

  return { serializeRow, listNewStrings: () => [...indexesByText.keys()] };
};
