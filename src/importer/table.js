import { utils } from 'xlsx';

import { getCellText, makeTextUnique } from './cellText';
import { guessMapping, isBarcodeHeader } from './guessMapping';
import { findHeaderRowNumber } from './headerRow';

const SAMPLE_ROW_COUNT = 200;

/**
 * @typedef {object} Column
 * @property {number} index Into the cells of a row.
 * @property {string} header Unique in its table. A column without one has its letter, as `[C]`.
 * @property {boolean} isNamed
 * @property {string} sample The first value, or `''`.
 */

/**
 * @typedef {object} Table A sheet, split at its header row.
 * @property {import('./formats/SheetBuilder').Sheet} sheet
 * @property {number} headerRowNumber
 * @property {string[]} headerCells
 * @property {Column[]} columns
 * @property {import('./formats/SheetBuilder').Row[]} rows The rows below the header.
 */

/** Returns the rows that stand for a whole table when its layout is guessed. */
export const listSampleRows = rows => rows.slice(0, SAMPLE_ROW_COUNT);

/** Returns the cells that stand for a column. A column can be empty in all of the sample rows. */
export const listSampleCells = (rows, index) => {
  const cells = [];
  for (let rowIndex = 0; rowIndex < rows.length && cells.length < SAMPLE_ROW_COUNT; rowIndex += 1) {
    const cell = rows[rowIndex].cells[index];
    if (cell && getCellText(cell)) cells.push(cell);
  }
  return cells;
};

const listColumns = (headerCells, rows) => {
  const samples = [];
  for (const { cells } of listSampleRows(rows)) {
    cells.forEach((cell, index) => {
      samples[index] ||= getCellText(cell);
    });
  }

  const columns = [];
  const isTaken = header => columns.some(column => column.header === header);
  for (let index = 0; index < Math.max(headerCells.length, samples.length); index += 1) {
    const name = getCellText(headerCells[index]);
    const sample = samples[index] ?? '';
    if (!name && !sample) continue;
    const header = makeTextUnique(name || `[${utils.encode_col(index)}]`, isTaken);
    columns.push({ index, header, isNamed: name !== '', sample });
  }
  return columns;
};

/** @returns {Table} */
export const createTable = (sheet, headerRowNumber = findHeaderRowNumber(sheet.rows)) => {
  const headerIndex = sheet.rows.findIndex(row => row.rowNumber === headerRowNumber);
  const headerCells = sheet.rows[headerIndex]?.cells ?? [];
  const rows = sheet.rows.slice(headerIndex + 1);
  return { sheet, headerRowNumber, headerCells, columns: listColumns(headerCells, rows), rows };
};

export const listRowsAboveHeader = ({ sheet, rows }) =>
  sheet.rows.slice(0, sheet.rows.length - rows.length).slice(0, -1);

export const findColumnIndex = (table, header) =>
  table.columns.find(column => column.header === header)?.index;

export const listHeaders = table => table.columns.map(column => column.header);

export const listNamedHeaders = table =>
  table.columns.filter(column => column.isNamed).map(column => column.header);

export const hasEpcHeader = table => 'epc' in guessMapping(listHeaders(table));

/** Returns the table of the first sheet with EPCs, else with barcodes, else of the first sheet. */
export const findDefaultTable = sheets => {
  const tables = sheets.map(sheet => createTable(sheet));
  const filledTables = tables.filter(({ rows, sheet }) => rows.length > 0 || sheet.error);
  return (
    filledTables.find(hasEpcHeader) ??
    filledTables.find(table => listHeaders(table).some(isBarcodeHeader)) ??
    tables[0]
  );
};
