import { HEADER_SEARCH_ROW_COUNT } from './headerRow';
import { createTable, findDefaultTable, listHeaders, listNamedHeaders } from './table';

/** @returns {import('../domain/records').ImportOptions} */
export const getImportOptions = (table, skipZeroQty) => ({
  sheetName: table.sheet.name,
  headerRowNumber: table.headerRowNumber,
  headers: listNamedHeaders(table),
  skipZeroQty,
});

const compareHeaders = (table, { mapping, importOptions }) => {
  const headers = listHeaders(table);
  const savedHeaders = new Set([...importOptions.headers, ...Object.values(mapping)]);
  return {
    addedHeaders: listNamedHeaders(table).filter(header => !savedHeaders.has(header)),
    removedHeaders: [...savedHeaders].filter(header => !headers.includes(header)),
  };
};

/**
 * @typedef {object} LayoutChange Why the saved mapping cannot be applied.
 * @property {string[]} addedHeaders
 * @property {string[]} removedHeaders
 * @property {boolean} isSheetMissing
 */

/**
 * Finds the table that `list` was imported from in a new copy of its source. Columns and the header
 * row can have moved. After any other change, `table` is the best guess to start Remap from.
 *
 * @returns {{ table: import('./table').Table, layoutChange: ?LayoutChange }}
 */
export const findSavedTable = (sheets, list) => {
  const { sheetName, headerRowNumber } = list.importOptions;
  const describeChange = (table, isSheetMissing) => ({
    table,
    layoutChange: { ...compareHeaders(table, list), isSheetMissing },
  });

  // Exports often name their only sheet after the day.
  const sheet = sheets.length === 1 ? sheets[0] : sheets.find(({ name }) => name === sheetName);
  if (!sheet) return describeChange(findDefaultTable(sheets), true);

  const topRowNumbers = sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(row => row.rowNumber);
  for (const rowNumber of [headerRowNumber, ...topRowNumbers]) {
    const table = createTable(sheet, rowNumber);
    const { addedHeaders, removedHeaders } = compareHeaders(table, list);
    if (addedHeaders.length + removedHeaders.length === 0) return { table, layoutChange: null };
  }
  return describeChange(createTable(sheet), false);
};
