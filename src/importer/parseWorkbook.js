import { read } from 'xlsx';

import { AppError } from '../domain/AppError';
import { throwIfCancelled, waitForTimeout } from '../tasks';
import { extractWorkbookStream } from './compoundFile';
import { isZipArchive } from './fileFormat';
import { expandWorkbookArchive } from './workbookArchive';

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

/**
 * Returns a SheetJS workbook. This is the importer's one call that blocks for long.
 *
 * @param {Uint8Array | string} content XLSX or XLS bytes, or SpreadsheetML text.
 */
export const parseWorkbook = async (content, task) => {
  if (content.length >= MIN_SLOW_CONTENT_LENGTH) await waitForTimeout(RENDER_DELAY_MS);
  throwIfCancelled(task?.signal);
  try {
    if (typeof content === 'string') return read(content, { ...READ_OPTIONS, type: 'string' });
    const bytes = isZipArchive(content)
      ? expandWorkbookArchive(content)
      : extractWorkbookStream(content);
    return read(bytes, { ...READ_OPTIONS, type: 'array' });
  } catch (error) {
    if (error instanceof AppError) throw error;
    const code = /password|encrypt/i.test(error.message) ? 'file_encrypted' : 'file_corrupt';
    throw new AppError(code, `The workbook cannot be parsed: ${error.message}`, { cause: error });
  }
};
