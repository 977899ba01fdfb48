import { read } from 'xlsx';

import { AppError } from '../../domain/AppError';
import { forEachInBatches, throwIfCancelled, waitForTimeout } from '../../tasks';
import { createNumberCell } from '../numberCells';
import { SizeBudget } from '../sizeLimits';
import { extractWorkbookStream } from './compoundFile';
import { SheetBuilder } from './SheetBuilder';
import { removeSections } from './xmlScanner';

const READ_OPTIONS = {
  dense: true,
  raw: true,
  cellNF: true,
  cellFormula: false,
  cellHTML: false,
  cellText: false,
};

// Long enough for the progress indicator to appear before the JavaScript thread blocks.
const RENDER_DELAY_MS = 300;
const MIN_SLOW_CONTENT_LENGTH = 32 * 1024;

const FORMATTING_TAG_PATTERN = /<\/?(?:html:)?(?:B|I|U|S|Sub|Sup|Span|Font)\b[^>]*>/g;
// Five hexadecimal or six decimal digits, as an emoji has.
const SUPPLEMENTARY_REFERENCE_PATTERN = /&#(x[1-9A-F][\dA-F]{4}|[1-9]\d{5});/gi;

const convertCell = ({ t: type, v: value, z: format }, date1904) => {
  if (type === 's') return value ?? '';
  if (type === 'b') return value ? 'TRUE' : 'FALSE';
  return type === 'n' ? createNumberCell(value, format, date1904) : '';
};

const convertSheet = (workbook, name, budget, options) => {
  // SheetJS leaves out a sheet that it fails to parse.
  const worksheet = workbook.Sheets[name];
  if (!worksheet) throw new RangeError(`Sheet "${name}" cannot be parsed`);

  const date1904 = workbook.Workbook?.WBProps?.date1904;
  const builder = new SheetBuilder(budget);
  const addRow = ([rowIndex, cells]) =>
    builder.appendRow(
      Number(rowIndex) + 1,
      cells.map(cell => convertCell(cell, date1904))
    );
  return builder.buildSheet(name, async () => {
    // The entries of a sparse array leave out its empty rows, however many there are.
    await forEachInBatches(Object.entries(worksheet['!data'] ?? []), addRow, options);
    worksheet['!merges']?.forEach(range => builder.mergeCells(range));
  });
};

/** Returns the visible sheets of a workbook that SheetJS parses, in one blocking call. */
const readWithSheetJs = async (content, type, { signal } = {}) => {
  if (content.length >= MIN_SLOW_CONTENT_LENGTH) await waitForTimeout(RENDER_DELAY_MS);
  throwIfCancelled(signal);
  const workbook = read(content, { ...READ_OPTIONS, type });

  const budget = new SizeBudget();
  const sheets = [];
  for (const [index, name] of workbook.SheetNames.entries()) {
    if (workbook.Workbook?.Sheets?.[index]?.Hidden) continue;
    sheets.push(await convertSheet(workbook, name, budget, { signal }));
  }
  return sheets;
};

export const readXls = (bytes, options) =>
  readWithSheetJs(extractWorkbookStream(bytes), 'array', options);

export const readSpreadsheetMl = (xml, options) => {
  // SheetJS drops an unfinished sheet without an error.
  if (!/<\/(?:\w+:)?Workbook>/.test(xml)) {
    throw new AppError('file_corrupt', 'The Workbook element is not closed');
  }
  // SheetJS reads markup inside CDATA as tags, drops a formatted run that has no Font element, and
  // truncates a character reference to 16 bits.
  const plainXml = removeSections(xml)
    .replace(FORMATTING_TAG_PATTERN, '')
    .replace(SUPPLEMENTARY_REFERENCE_PATTERN, (_, digits) => String.fromCodePoint(+`0${digits}`));
  return readWithSheetJs(plainXml.trimStart(), 'string', options);
};
