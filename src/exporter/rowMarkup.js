import { escapeXString, sanitizeTextContent } from 'write-excel-file/utility';

const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'.split('');

// Most texts are EPCs and codes that need no escaping, which is slow without a JIT.
const PLAIN_TEXT_PATTERN = /^[A-Za-z0-9-]*$/;

export const serializeSharedString = text =>
  PLAIN_TEXT_PATTERN.test(text)
    ? `<si><t>${text}</t></si>`
    : `<si><t xml:space="preserve">${sanitizeTextContent(escapeXString(text))}</t></si>`;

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

  /** @param {(string | number | null)[]} values */
  const serializeRow = (values, rowNumber) => {
    let cells = '';
    for (let index = 0; index < values.length; index += 1) {
      const value = values[index];
      if (value === null) continue;
      const address = COLUMN_LETTERS[index] + rowNumber;
      cells +=
        typeof value === 'number'
          ? `<c r="${address}"><v>${value}</v></c>`
          : `<c r="${address}" t="s"><v>${getStringIndex(value)}</v></c>`;
    }
    return `<row r="${rowNumber}">${cells}</row>`;
  };

  return { serializeRow, listNewStrings: () => [...indexesByText.keys()] };
};
