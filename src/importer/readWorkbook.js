import { AppError } from '../domain/AppError';
import { forEachInBatches } from '../tasks';
import { cleanText, truncateText } from './cellText';
import { decodeSupplementaryReferences } from './characterReferences';
import { parseWorkbook } from './parseWorkbook';
import { appendRow } from './sheetRows';
import { formatCell } from './workbookCells';

// On Hermes, each match of the shorter `[^]*?` scans to the end of the input.
const CDATA_PATTERN = /<!\[CDATA\[([^\]]*(?:\](?!\]>)[^\]]*)*)\]\]>/g;
const FORMATTING_TAG_PATTERN = /<\/?(?:html:)?(?:B|I|U|S|Sub|Sup|Span|Font)\b[^>]*>/g;

const escapeMarkup = text => text.replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`);

/** Adds the cell texts and merged ranges of the visible sheets of `workbook` to `sheetsByName`. */
const collectSheets = (sheetsByName, workbook) => {
  const date1904 = workbook.Workbook?.WBProps?.date1904;
  for (const [index, name] of workbook.SheetNames.entries()) {
    if (workbook.Workbook?.Sheets?.[index]?.Hidden) continue;
    // SheetJS leaves out a sheet that it fails to parse.
    const worksheet = workbook.Sheets[name];
    if (!worksheet) throw new AppError('file_corrupt', `Sheet "${name}" cannot be parsed`);

    const { grid, merges } = sheetsByName.get(name) ?? { grid: [], merges: [] };
    for (const [rowIndex, cells] of Object.entries(worksheet['!data'] ?? [])) {
      const texts = grid[rowIndex] ?? new Array(cells.length);
      // A hyperlink adds an empty cell to the last slice, even if its text is in an earlier one.
      cells.forEach((cell, columnIndex) => {
        texts[columnIndex] ||= formatCell(cell, date1904);
      });
      grid[rowIndex] = texts;
    }
    sheetsByName.set(name, { grid, merges: worksheet['!merges'] ?? merges });
  }
};

const fillMergedRows = (grid, merges) => {
  for (const { s: start, e: end } of merges) {
    const text = grid[start.r]?.[start.c];
    if (text === undefined) continue;
    for (const texts of grid.slice(start.r + 1, end.r + 1)) {
      if (texts) texts[start.c] = text;
    }
  }
};

const readRows = async ({ grid, merges }, options) => {
  fillMergedRows(grid, merges);
  const rows = [];
  // The keys of a sparse array leave out its empty rows, however many there are.
  await forEachInBatches(
    Object.keys(grid),
    rowIndex => appendRow(rows, Number(rowIndex) + 1, grid[rowIndex]),
    options
  );
  return rows;
};

/**
 * Returns the visible sheets of an XLSX, XLS or SpreadsheetML workbook.
 *
 * @param {Uint8Array | string} content
 * @returns {Promise<import('./sheetRows').Sheet[]>}
 */
export const readWorkbook = async (content, options) => {
  const sheetsByName = new Map();
  await parseWorkbook(content, workbook => collectSheets(sheetsByName, workbook), options);

  const sheets = [];
  for (const [name, sheet] of sheetsByName) {
    const rows = await readRows(sheet, { signal: options?.signal });
    sheets.push({ name: truncateText(cleanText(name)) || null, rows });
  }
  return sheets;
};

export const readSpreadsheetMl = async (xml, options) => {
  // SheetJS drops an unfinished sheet without an error.
  if (!/<\/(?:\w+:)?Workbook>/.test(xml)) {
    throw new AppError('file_corrupt', 'The Workbook element is not closed');
  }
  // SheetJS reads markup inside CDATA as tags, and drops a formatted run that has no Font element.
  const plainXml = decodeSupplementaryReferences(xml)
    .replace(CDATA_PATTERN, (_, text) => escapeMarkup(text))
    .replace(FORMATTING_TAG_PATTERN, '');
  return readWorkbook(plainXml.trimStart(), options);
};
