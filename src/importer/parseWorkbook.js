import { CFB, parse_zip as parseXlsxParts, read } from 'xlsx';

import { AppError } from '../domain/AppError';
import { throwIfCancelled, waitForTimeout } from '../tasks';
import { isZipArchive } from './fileFormat';
import { extractWorkbookParts } from './workbookArchive';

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

// `read` would inflate every part, with no size limit or checksum, and then call `parse_zip`.
const parseXlsx = bytes => {
  const container = CFB.utils.cfb_new();
  for (const [name, content] of extractWorkbookParts(bytes)) {
    // `unsafe` skips a search for the name and a rebuild of the container on each call.
    CFB.utils.cfb_add(container, name, content, { unsafe: true });
  }
  return parseXlsxParts(container, { ...READ_OPTIONS });
};

/**
 * Returns a SheetJS workbook. This is the importer's one call that blocks for long.
 *
 * @param {Uint8Array | string} content XLSX or XLS bytes, or SpreadsheetML or HTML text.
 */
export const parseWorkbook = async (content, task) => {
  if (content.length >= MIN_SLOW_CONTENT_LENGTH) await waitForTimeout(RENDER_DELAY_MS);
  throwIfCancelled(task?.signal);
  try {
    if (typeof content === 'string') return read(content, { ...READ_OPTIONS, type: 'string' });
    if (isZipArchive(content)) return parseXlsx(content);
    return read(content, { ...READ_OPTIONS, type: 'array' });
  } catch (error) {
    if (error instanceof AppError) throw error;
    const code = /password|encrypt/i.test(error.message) ? 'file_encrypted' : 'file_corrupt';
    throw new AppError(code, `The workbook cannot be parsed: ${error.message}`, { cause: error });
  }
};
