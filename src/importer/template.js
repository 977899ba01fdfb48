import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { utils, write } from 'xlsx';

import { REQUIRED_FIELDS } from './guessMapping';

const SHEET_PART = 'xl/worksheets/sheet1.xml';
const COLUMN_WIDTHS = [32, 16, 32, 18, 18, 12];
const TEXT_FORMAT = '@';

// SheetJS formats only cells. This gives each formatted header's style to its whole column.
const extendHeaderStyles = sheetXml =>
  sheetXml.replace(/<col min="(\d+)"/g, (tagStart, columnNumber) => {
    const headerAddress = utils.encode_cell({ r: 0, c: columnNumber - 1 });
    const styleIndex = sheetXml.match(`<c r="${headerAddress}" s="(\\d+)"`)?.[1];
    return styleIndex ? `${tagStart} style="${styleIndex}"` : tagStart;
  });

/**
 * Returns an empty XLSX stock list. Its EPC and stock code columns are formatted as text, so a
 * spreadsheet program keeps every digit and leading zero.
 *
 * @param {{ sheetName: string, headers: string[] }} labels `headers` are in the order of `FIELDS`.
 */
export const createTemplate = ({ sheetName, headers }) => {
  const headerCells = headers.map((header, index) =>
    index < REQUIRED_FIELDS.length ? { t: 's', v: header, z: TEXT_FORMAT } : header
  );
  const worksheet = utils.aoa_to_sheet([headerCells]);
  worksheet['!cols'] = COLUMN_WIDTHS.map(wch => ({ wch }));
  const workbook = utils.book_new(worksheet, sheetName);

  const parts = unzipSync(new Uint8Array(write(workbook, { type: 'array', bookSST: true })));
  parts[SHEET_PART] = strToU8(extendHeaderStyles(strFromU8(parts[SHEET_PART])));
  return zipSync(parts);
};
