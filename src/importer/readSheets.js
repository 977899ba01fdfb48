import { AppError } from '../domain/AppError';
import { decodeText, isCompoundFile, isMarkup, isSpreadsheetMl, isZipArchive } from './fileFormat';
import { readDelimitedText } from './readDelimitedText';
import { readHtmlTables } from './readHtmlTables';
import { readSpreadsheetMl, readWorkbook } from './readWorkbook';
import { checkFileSize } from './sizeLimits';

const readByContent = async (bytes, options) => {
  if (isZipArchive(bytes) || isCompoundFile(bytes)) return readWorkbook(bytes, options);

  const text = decodeText(bytes);
  if (!isMarkup(text)) return [await readDelimitedText(text, options)];
  return isSpreadsheetMl(text) ? readSpreadsheetMl(text, options) : readHtmlTables(text, options);
};

/**
 * Returns the visible, non-empty sheets of a file. Its content decides the format.
 *
 * @param {Uint8Array} bytes
 * @returns {Promise<import('./sheetRows').Sheet[]>} At least one sheet.
 */
export const readSheets = async (bytes, options) => {
  checkFileSize(bytes.length);
  const sheets = (await readByContent(bytes, options)).filter(sheet => sheet.rows.length > 0);
  if (sheets.length === 0) throw new AppError('file_empty', 'No visible sheet has a value');
  return sheets;
};
