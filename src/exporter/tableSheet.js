import {
  findElement,
  getCellAddress,
  getChildElements,
  replaceElement,
} from 'write-excel-file/utility';

import { buildHeaderCell, getRowHeight } from './cellStyles';

/**
 * @typedef {object} Column
 * @property {string} title
 * @property {number} width In characters.
 * @property {object} style Of each cell below the header.
 * @property {object} [positiveStyle] Applies in addition to a number above 0.
 * @property {(record: object) => string | number | null} [getValue]
 */

/**
 * @typedef {object} Table A worksheet with a header row and one row per record.
 * @property {string} name
 * @property {Column[]} columns At most 26.
 * @property {object[]} records
 */

export const FIRST_RECORD_ROW_NUMBER = 2;

const MAX_STYLED_RECORD_COUNT = 5000;

/**
 * Compression takes most of an export's time, so a table that is too long to print or to read on a
 * phone has half the markup: no borders, no alignment, and no cell references. References are
 * optional, but some simple viewers need them.
 */
export const isCompactTable = ({ records }) => records.length > MAX_STYLED_RECORD_COUNT;

const getCompactStyle = ({ type, format, wrap }) => ({ type, format, wrap });

const listConditionalFormats = ({ columns, records }) =>
  columns.flatMap(({ positiveStyle }, index) => {
    if (!positiveStyle || records.length === 0) return [];
    const cellRange = {
      from: { row: FIRST_RECORD_ROW_NUMBER, column: index + 1 },
      to: { row: records.length + 1, column: index + 1 },
    };
    return { cellRange, condition: { operator: '>', value: 0 }, style: positiveStyle };
  });

/**
 * Returns `table` without its records, in the format of write-excel-file. An empty placeholder row
 * makes that library register the style of each column.
 */
export const buildTableSheet = table => {
  const { name, columns, records } = table;
  const conditionalFormats = listConditionalFormats(table);
  return {
    sheet: name,
    data: [
      columns.map(({ title, style }) => buildHeaderCell(title, style)),
      columns.map(({ style }) => (isCompactTable(table) ? getCompactStyle(style) : { ...style })),
    ],
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
    autoFilter: {
      from: { row: 1, column: 1 },
      to: { row: records.length + 1, column: columns.length },
    },
    // write-excel-file fails on an empty list.
    conditionalFormatting: conditionalFormats.length > 0 ? conditionalFormats : undefined,
  };
};

/**
 * Prepares the XML that was written for `buildTableSheet(table)` to receive the records: the styles
 * of the placeholder row move to the columns, rows get a default height, and the dimension covers every record.
 *
 * @returns {{ xml: string, styledColumns: (Column & { styleIndex: string })[] }}
 */
export const prepareTableXml = (sheetXml, { columns, records }) => {
  const [, placeholderRow] = getChildElements(sheetXml, findElement(sheetXml, 'sheetData'));
  const styledColumns = getChildElements(sheetXml, placeholderRow).map((cell, index) => ({
    ...columns[index],
    styleIndex: cell.openingTagAttributes.s,
  }));
  const range = `A1:${getCellAddress(records.length, columns.length - 1)}`;
  const xml = replaceElement(sheetXml, placeholderRow, '')
    .replace('<cols>', `<sheetFormatPr defaultRowHeight="${getRowHeight(1)}" customHeight="1"/>$&`)
    .replace(/<dimension ref="[^"]*"/, `<dimension ref="${range}"`)
    .replace(
      /<col min="(\d+)"/g,
      (tagStart, columnNumber) =>
        `${tagStart} style="${styledColumns[columnNumber - 1].styleIndex}"`
    );
  return { xml, styledColumns };
};
