import { escapeXString, sanitizeTextContent } from 'write-excel-file/utility';

import { getRowHeight } from './cellStyles';

const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'.split('');
// Excel allows rows of up to 409 points.
const MAX_LINE_COUNT = 20;

// Most texts are EPCs and codes that need no escaping, which is slow without a JIT.
const PLAIN_TEXT_PATTERN = /^[A-Za-z0-9-]*$/;

export const serializeSharedString = text =>
  PLAIN_TEXT_PATTERN.test(text)
    ? `<si><t>${text}</t></si>`
    : `<si><t xml:space="preserve">${sanitizeTextContent(escapeXString(text))}</t></si>`;

// LibreOffice does not fit a row to its wrapped text when it opens this workbook.
const estimateLineCount = (text, columnWidth) => {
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

  /** @param {(import('./tableSheet').Column & { styleIndex: string })[]} columns */
  const serializeRow = (record, columns, rowNumber) => {
    let cells = '';
    let lineCount = 1;
    columns.forEach(({ getValue, styleIndex, width }, index) => {
      const value = getValue(record);
      if (value === null) return;
      const attributes = `r="${COLUMN_LETTERS[index]}${rowNumber}" s="${styleIndex}"`;
      if (typeof value === 'number') {
        cells += `<c ${attributes}><v>${value}</v></c>`;
      } else {
        cells += `<c ${attributes} t="s"><v>${getStringIndex(value)}</v></c>`;
        lineCount = Math.max(lineCount, estimateLineCount(value, width));
      }
    });
    const height = getRowHeight(Math.min(lineCount, MAX_LINE_COUNT));
    return `<row r="${rowNumber}" ht="${height}" customHeight="1">${cells}</row>`;
  };

  return { serializeRow, listNewStrings: () => [...indexesByText.keys()] };
};
