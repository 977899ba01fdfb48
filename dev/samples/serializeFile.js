import Papa from 'papaparse';
import { utils, write } from 'xlsx';

/**
 * @param {Object<string, Array[]>} rowsBySheetName
 * @param {'xlsx' | 'xls' | 'xlml'} [bookType]
 * @returns {Uint8Array}
 */
export const serializeWorkbook = (rowsBySheetName, bookType = 'xlsx') => {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheetName)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows, { dense: true }), name);
  }
  return new Uint8Array(
    write(workbook, { bookType, type: 'array', bookSST: true, compression: true })
  );
};

/** Returns `rows` as the bytes of a CSV, XLS or XLSX file, by the extension of `fileName`. */
export const serializeFile = (fileName, rows) => {
  const extension = fileName.split('.').at(-1);
  return extension === 'csv'
    ? new TextEncoder().encode(Papa.unparse(rows))
    : serializeWorkbook({ Stock: rows }, extension);
};
