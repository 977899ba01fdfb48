import { AppError } from '../domain/AppError';
import { forEachInBatches, scaleProgress } from '../tasks';
import { cleanText, truncateText } from './cellText';
import { decodeSupplementaryReferences } from './characterReferences';
import { parseWorkbook } from './parseWorkbook';
import { appendRow } from './sheetRows';
import { formatCell } from './workbookCells';

const CDATA_PATTERN = /<!\[CDATA\[([^]*?)\]\]>/g;
const FORMATTING_TAG_PATTERN = /<\/?(?:html:)?(?:B|I|U|S|Sub|Sup|Span|Font)\b[^>]*>/g;

const escapeMarkup = text => text.replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`);

const fillMergedRows = ({ '!data': grid, '!merges': merges = [] }) => {
  for (const { s: start, e: end } of merges) {
    const cell = grid[start.r]?.[start.c];
    if (!cell) continue;
    for (const cells of grid.slice(start.r + 1, end.r + 1)) {
      if (cells) cells[start.c] = cell;
    }
  }
};

const readRows = async (worksheet, getCellText, task) => {
  const grid = worksheet['!data'] ?? [];
  fillMergedRows(worksheet);
  const rows = [];
  // The keys of a sparse array leave out its empty rows, however many there are.
  await forEachInBatches(
    Object.keys(grid),
    rowIndex => {
      appendRow(rows, Number(rowIndex) + 1, grid[rowIndex].map(getCellText));
      grid[rowIndex] = null;
    },
    task
  );
  return rows;
};

/**
 * Returns the visible sheets of an XLSX, XLS or SpreadsheetML workbook.
 *
 * @param {Uint8Array | string} content
 * @returns {Promise<import('./sheetRows').Sheet[]>}
 */
export const readWorkbook = async (content, task) => {
  const workbook = await parseWorkbook(content, task);
  const date1904 = workbook.Workbook?.WBProps?.date1904;
  const names = workbook.SheetNames.filter(
    (_, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden
  );
  const sheets = [];
  for (const [index, name] of names.entries()) {
    // SheetJS leaves out a sheet that it fails to parse.
    const worksheet = workbook.Sheets[name];
    if (!worksheet) throw new AppError('file_corrupt', `Sheet "${name}" cannot be parsed`);

    const sheetTask = scaleProgress(task, index / names.length, (index + 1) / names.length);
    const rows = await readRows(worksheet, cell => formatCell(cell, date1904), sheetTask);
    sheets.push({ name: truncateText(cleanText(name)) || null, rows });
  }
  return sheets;
};

export const readSpreadsheetMl = async (xml, task) => {
  // SheetJS drops an unfinished sheet without an error.
  if (!/<\/(?:\w+:)?Workbook>/.test(xml)) {
    throw new AppError('file_corrupt', 'The Workbook element is not closed');
  }
  // SheetJS reads markup inside CDATA as tags, and drops a formatted run that has no Font element.
  const plainXml = decodeSupplementaryReferences(xml)
    .replace(CDATA_PATTERN, (_, text) => escapeMarkup(text))
    .replace(FORMATTING_TAG_PATTERN, '');
  return readWorkbook(plainXml.trimStart(), task);
};
