import { TAG_ENCODING } from '../domain/tagEncoding';
import { normalizeDigits, normalizeText } from '../domain/text';
import { containsEpc, HEADER_SEARCH_ROW_COUNT } from './headerRow';
import {
  createTable,
  findDefaultTable,
  hasEpcHeader,
  listHeaders,
  listNamedHeaders,
} from './table';

const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)';
const DATE_PATTERN = new RegExp(
  `\\d{6,}(?:\\W?\\d+)*|\\d+(?:[-./]\\d+){2}(?:\\W\\d+)*|\\b(?:\\d\\d?\\W?)?${MONTH}(?:\\W*\\d+)*\\b`,
  'g'
);

/**
 * @param {import('./importChoices').ImportChoices} choices
 * @returns {import('../domain/records').ImportOptions}
 */
export const getImportOptions = (
  table,
  { skipZeroQty = false, decimalMark = null, tagEncoding = TAG_ENCODING.HEX, tagLayout = null }
) => ({
  sheetName: table.sheet.name,
  headerRowNumber: table.headerRowNumber,
  headers: listNamedHeaders(table),
  skipZeroQty,
  decimalMark,
  tagEncoding,
  tagLayout,
  pendingTagLayout: null,
});

const removeDates = name =>
  normalizeDigits(normalizeText(name))
    .replaceAll('_', ' ')
    .replace(DATE_PATTERN, '')
    .replace(/[\s-]/g, '');

/** Exports often name their only sheet after the day. Any other name can be another branch's. */
const findSavedSheet = (sheets, savedName) =>
  sheets.find(({ name }) => name === savedName) ??
  sheets.find(
    ({ name }) =>
      sheets.length === 1 && (!name || !savedName || removeDates(name) === removeDates(savedName))
  );

const compareHeaders = (table, { mapping, importOptions }) => {
  const headers = listHeaders(table);
  const namedHeaders = listNamedHeaders(table);
  const savedHeaders = new Set([...importOptions.headers, ...Object.values(mapping)]);
  return {
    table,
    keptCount: namedHeaders.filter(header => savedHeaders.has(header)).length,
    addedHeaders: namedHeaders.filter(header => !savedHeaders.has(header)),
    removedHeaders: [...savedHeaders].filter(header => !headers.includes(header)),
  };
};

/** The user can have chosen the header row, so only a known EPC header or an item overrides it. */
const findFallbackTable = (sheet, headerRowNumber) => {
  const savedTable = createTable(sheet, headerRowNumber);
  const guessedTable = createTable(sheet);
  return hasEpcHeader(guessedTable) || containsEpc(savedTable.headerCells)
    ? guessedTable
    : savedTable;
};

/**
 * @typedef {object} LayoutChange Why the saved choices cannot be applied.
 * @property {'headers' | 'sheet' | 'number'} kind
 * @property {string[]} [addedHeaders]
 * @property {string[]} [removedHeaders]
 * @property {string} [numberText] A number that can be read in two ways.
 */

/**
 * Finds the table that `list` was imported from in a new copy of its source. Columns and the header
 * row can have moved. After any other change, `table` is the best guess to start Remap from.
 *
 * @returns {{ table: import('./table').Table, layoutChange: ?LayoutChange }}
 */
export const findSavedTable = (sheets, list) => {
  const { sheetName, headerRowNumber } = list.importOptions;
  const sheet = findSavedSheet(sheets, sheetName);
  if (!sheet) return { table: findDefaultTable(sheets), layoutChange: { kind: 'sheet' } };
  // Validation reports the error.
  if (sheet.error) return { table: createTable(sheet), layoutChange: null };

  let closest = compareHeaders(findFallbackTable(sheet, headerRowNumber), list);
  const topRowNumbers = sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(row => row.rowNumber);
  for (const rowNumber of [headerRowNumber, ...topRowNumbers]) {
    const comparison = compareHeaders(createTable(sheet, rowNumber), list);
    const { table, keptCount, addedHeaders, removedHeaders } = comparison;
    if (addedHeaders.length + removedHeaders.length === 0) return { table, layoutChange: null };
    if (keptCount > closest.keptCount) closest = comparison;
  }
  const { table, addedHeaders, removedHeaders } = closest;
  return { table, layoutChange: { kind: 'headers', addedHeaders, removedHeaders } };
};
