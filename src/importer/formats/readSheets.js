import { AppError } from '../../domain/AppError';
import { createYieldFunction } from '../../tasks';
import { checkFileSize } from '../sizeLimits';
import { decodeText, isCompoundFile, isMarkup, isSpreadsheetMl, isZipArchive } from './fileFormat';
import { readDelimitedText } from './readDelimitedText';
import { readHtmlTables } from './readHtmlTables';
import { readSpreadsheetMl, readXls } from './readLegacyWorkbook';
import { readXlsx } from './readXlsx';

const readByContent = async (bytes, options) => {
  if (isZipArchive(bytes)) return readXlsx(bytes, options);
  if (isCompoundFile(bytes)) return readXls(bytes, options);

  const yieldIfDue = createYieldFunction(options);
  const text = decodeText(bytes);
  await yieldIfDue(0);
  if (!isMarkup(text)) return [await readDelimitedText(text, options)];
  return (isSpreadsheetMl(text) ? readSpreadsheetMl : readHtmlTables)(text, options);
};

const throwAsAppError = error => {
  if (error instanceof AppError) throw error;
  // SheetJS has no error codes.
  const code = /password-protected|Encryption/.test(error.message)
    ? 'file_encrypted'
    : 'file_corrupt';
  throw new AppError(code, `The file cannot be parsed: ${error.message}`, { cause: error });
};

/**
 * Returns the visible, non-empty sheets of a file. Its content decides the format.
 *
 * @param {Uint8Array} bytes
 * @returns {Promise<import('./SheetBuilder').Sheet[]>} At least one has no error.
 */
export const readSheets = async (bytes, options) => {
  checkFileSize(bytes.length);
  const allSheets = await readByContent(bytes, options).catch(throwAsAppError);
  const sheets = allSheets.filter(({ rows, error }) => error || rows.length > 0);
  if (sheets.length === 0) throw new AppError('file_empty', 'No visible sheet has a value');
  if (sheets.every(sheet => sheet.error)) throw sheets[0].error;
  return sheets;
};
