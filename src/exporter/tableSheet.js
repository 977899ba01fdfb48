import {
  findElement,
  getCellAddress,
  getChildElements,
  replaceElement,
} from 'write-excel-file/utility';

import { buildHeaderCell } from './cellStyles';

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
      columns.map(({ style }) => ({ ...style })),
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
 * of the placeholder row move to the columns, and the dimension covers every record.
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
    .replace(/<dimension ref="[^"]*"/, `<dimension ref="${range}"`)
    .replace(
      /<col min="(\d+)"/g,
      (tagStart, columnNumber) =>
        `${tagStart} style="${styledColumns[columnNumber - 1].styleIndex}"`
    );
  return { xml, styledColumns };
};
