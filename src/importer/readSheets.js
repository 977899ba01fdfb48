import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { unzipSync } from 'fflate';

import { AppError } from '../domain/AppError';
import { readDelimitedText } from './readDelimitedText';
import { readHtmlTables, readWorkbook } from './readWorkbook';
import { checkExpandedSize, checkFileSize } from './sizeLimits';

const SIGNATURE_LENGTH = 32;
const ZIP_SIGNATURE = 'PK\x03\x04';
const COMPOUND_FILE_SIGNATURE = '\xD0\xCF\x11\xE0';
// eslint-disable-next-line no-control-regex -- Images and archives start with control bytes.
const OTHER_BINARY_PATTERN = /^%PDF|^\{\\rtf|[\x01-\x08\x0E-\x1F]/;
const MARKUP_PATTERN = /^\s*<(?:[!?]|(?:html|head|meta|style|body|div|table|workbook)\b)/i;
const SPREADSHEET_ML_PATTERN = /<(?:\w+:)?Workbook\s[^>]*office:spreadsheet/;

const decodeText = bytes => {
  const encoding = getBOMEncoding(bytes) ?? 'utf-8';
  const createError = cause =>
    new AppError('file_encoding_invalid', `The file encoding is not ${encoding}`, { cause });
  let text;
  try {
    text = new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch (error) {
    throw createError(error);
  }
  // Latin text in a wider encoding decodes without an error, with NUL between the letters.
  if (text.slice(0, SIGNATURE_LENGTH).includes('\0')) throw createError();
  return text;
};

const checkArchive = bytes => {
  const entries = [];
  try {
    unzipSync(bytes, { filter: entry => !entries.push(entry) });
  } catch (error) {
    throw new AppError('file_corrupt', error.message);
  }
  checkExpandedSize(entries.reduce((sum, entry) => sum + entry.originalSize, 0));
  return bytes;
};

const readByContent = async (bytes, task) => {
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  if (signature.startsWith(ZIP_SIGNATURE)) return readWorkbook(checkArchive(bytes), task);
  if (signature.startsWith(COMPOUND_FILE_SIGNATURE)) return readWorkbook(bytes, task);
  if (!getBOMEncoding(bytes) && OTHER_BINARY_PATTERN.test(signature)) {
    throw new AppError('file_unsupported', 'The file is neither a workbook nor text');
  }

  const text = decodeText(bytes);
  if (!MARKUP_PATTERN.test(text)) return [await readDelimitedText(text, task)];
  if (SPREADSHEET_ML_PATTERN.test(text)) return readWorkbook(text.trimStart(), task);
  return readHtmlTables(text, task);
};

/**
 * Returns the visible, non-empty sheets of a file. Its content decides the format.
 *
 * @param {Uint8Array} bytes
 * @param {import('../tasks/batches').TaskOptions} [task]
 * @returns {Promise<import('./sheetRows').Sheet[]>} At least one sheet.
 */
export const readSheets = async (bytes, task) => {
  checkFileSize(bytes.length);
  const sheets = (await readByContent(bytes, task)).filter(sheet => sheet.rows.length > 0);
  if (sheets.length === 0) throw new AppError('file_empty', 'No visible sheet has a value');
  return sheets;
};
