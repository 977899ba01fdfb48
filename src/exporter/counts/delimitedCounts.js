import { AppError } from '../../domain/AppError';
import {
  decodeText,
  encodeTextLike,
  getSeparatorLine,
  LINE_END_PATTERN,
  readDelimitedText,
} from '../../importer';
import { createYieldFunction, forEachInBatches, StepRunner, waitForTimeout } from '../../tasks';

const RECORDS_PER_YIELD = 500;

/** Matches one field, and then its delimiter, a line end or the end of the text. */
const createFieldPattern = delimiter => {
  const escapedDelimiter = delimiter.replace(/[\\\]^-]/, '\\$&');
  const field = `"[^"]*(?:""[^"]*)*" *|[^${escapedDelimiter}\\r\\n]*`;
  return new RegExp(`(${field})([${escapedDelimiter}]|${LINE_END_PATTERN.source}|$)`, 'y');
};

/** Replaces fields where they stand, because parsing and writing would alter quotes and line ends. */
const replaceFields = async (text, delimiter, { columnIndex, countsByRowNumber }, options) => {
  const yieldIfDue = createYieldFunction(options);
  const fieldPattern = createFieldPattern(delimiter);
  const parts = [];
  let copiedLength = 0;
  const replaceRange = (startIndex, endIndex, replacement) => {
    parts.push(text.slice(copiedLength, startIndex), replacement);
    copiedLength = endIndex;
  };

  const readRecord = count => {
    for (let fieldIndex = 0, isLast = false; !isLast; fieldIndex += 1) {
      const match = fieldPattern.exec(text);
      isLast = match[2] !== delimiter;
      if (count === undefined) continue;
      const endIndex = match.index + match[1].length;
      if (fieldIndex === columnIndex) {
        replaceRange(match.index, endIndex, match[1][0] === '"' ? `"${count}"` : `${count}`);
      } else if (isLast && fieldIndex < columnIndex) {
        replaceRange(endIndex, endIndex, delimiter.repeat(columnIndex - fieldIndex) + count);
      }
    }
  };

  fieldPattern.lastIndex = getSeparatorLine(text).length;
  for (let rowNumber = 1; fieldPattern.lastIndex < text.length; rowNumber += 1) {
    readRecord(countsByRowNumber.get(rowNumber));
    if (rowNumber % RECORDS_PER_YIELD === 0) await yieldIfDue(fieldPattern.lastIndex / text.length);
  }
  return parts.join('') + text.slice(copiedLength);
};

/** Malformed quotes can be read in two ways, which could put a count into another row or column. */
const checkRows = (oldRows, newRows, { columnIndex, countsByRowNumber }, options) => {
  const checkRow = ({ rowNumber, cells }, rowIndex) => {
    const expectedCells = [...cells];
    if (countsByRowNumber.has(rowNumber)) {
      expectedCells[columnIndex] = String(countsByRowNumber.get(rowNumber));
    }
    if (expectedCells.join('\0') === newRows[rowIndex]?.cells.join('\0')) return;
    throw new AppError('file_corrupt', `Row ${rowNumber} differs after its count was written`, {
      details: { context: 'quote', rowNumber },
    });
  };
  return forEachInBatches(oldRows, checkRow, options);
};

/**
 * Resolves to the `bytes` of delimited text with counts in one column, and every other byte intact.
 *
 * @param {import('../../importer/formats/SheetBuilder').Sheet} sheet What `bytes` were read as.
 * @param {{ columnIndex: number, countsByRowNumber: Map<number, number> }} counts
 */
export const writeDelimitedCounts = async (bytes, sheet, counts, options) => {
  const steps = new StepRunner(3, options);
  const text = await steps.runNext(step =>
    replaceFields(decodeText(bytes), sheet.delimiter, counts, step)
  );
  // Joining, parsing and encoding each start with a pass over the whole text.
  await waitForTimeout(0);
  const { rows } = await steps.runNext(step => readDelimitedText(text, step));
  await steps.runNext(step => checkRows(sheet.rows, rows, counts, step));
  await waitForTimeout(0);
  return encodeTextLike(bytes, text);
};
