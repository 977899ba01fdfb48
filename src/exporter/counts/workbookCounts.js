import { Buffer } from 'buffer';
import Papa from 'papaparse';

import { encodeUtf8 } from '../../domain/text';
import { formatNumberCell, formatPlainNumber, isDateCell, parseNumber } from '../../importer';
import { createYieldFunction, forEachInBatches } from '../../tasks';
import { serializeCsvLines } from '../csv';

const ROWS_PER_BATCH = 500;

// A till would import an apostrophe as text, so `-2` and `+95 9…` get none: they run nothing.
const ACTIVE_FORMULA_PATTERN = /^\s*(?:[=＝]|[+\-@＋－＠][^]*(?:\w\(|\|))/;

/** Returns what the workbook shows, such as `004510`, unless that is a rounded value. */
const formatCell = (cell = '') => {
  if (typeof cell === 'string') return cell;
  const text = formatNumberCell(cell);
  if (isDateCell(cell)) return text;
  if (Number.isInteger(cell.value)) return /E\+\d+$/.test(text) ? String(cell.value) : text;
  const plainText = formatPlainNumber(cell.value);
  return parseNumber(text)?.withPoint === plainText ? text : plainText;
};

/**
 * Resolves to the table of a workbook as the bytes of a CSV file, with counts in one column. It starts at the header
 * row, where a till expects a CSV file to start.
 *
 * @param {import('../../importer/table').Table} table
 * @param {{ columnIndex: number, countsByRowNumber: Map<number, number> }} counts
 */
export const writeWorkbookCounts = async (table, { columnIndex, countsByRowNumber }, options) => {
  const { headerCells, headerRowNumber } = table;
  const headerRows =
    headerCells.length > 0 ? [{ rowNumber: headerRowNumber, cells: headerCells }] : [];
  const rows = headerRows.concat(table.rows);
  let columnCount = 0;
  const measureRow = ({ cells }) => {
    columnCount = Math.max(columnCount, cells.length);
  };
  await forEachInBatches(rows, measureRow, { signal: options?.signal });

  const formatRow = ({ rowNumber, cells }) => {
    const texts = Array.from({ length: columnCount }, (_, index) => formatCell(cells[index]));
    texts[columnIndex] = countsByRowNumber.get(rowNumber) ?? texts[columnIndex];
    return texts;
  };

  const yieldIfDue = createYieldFunction(options);
  const chunks = [encodeUtf8(Papa.BYTE_ORDER_MARK)];
  for (let index = 0; index < rows.length; index += ROWS_PER_BATCH) {
    await yieldIfDue(index / rows.length);
    const batch = rows.slice(index, index + ROWS_PER_BATCH).map(formatRow);
    chunks.push(encodeUtf8(serializeCsvLines(batch, ACTIVE_FORMULA_PATTERN)));
  }
  return Buffer.concat(chunks);
};
