import { read } from 'xlsx';

import { AppError } from '../domain/AppError';
import { createYieldFunction, throwIfCancelled, waitForTimeout } from '../tasks';
import { extractWorkbookStream } from './compoundFile';
import { isZipArchive } from './fileFormat';
import { createStoredArchive } from './storedArchive';
import { expandWorkbookArchive } from './workbookArchive';
import { sliceWorkbook } from './workbookSlices';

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
// An indicator that misses this delay appears before the first slice is parsed.
const SLICED_RENDER_DELAY_MS = 100;
const MIN_SLOW_CONTENT_LENGTH = 32 * 1024;

const parseBytes = bytes => read(bytes, { ...READ_OPTIONS, type: 'array' });

const parseInSlices = async (bytes, onWorkbook, options) => {
  const yieldIfDue = createYieldFunction(options);
  for (const { parts, fraction } of sliceWorkbook(expandWorkbookArchive(bytes))) {
    await yieldIfDue(fraction);
    onWorkbook(parseBytes(createStoredArchive(parts)));
  }
};

/**
 * Calls `onWorkbook` with a SheetJS workbook for each slice of an XLSX file. The other formats are
 * parsed whole, in one blocking call.
 *
 * @param {Uint8Array | string} content XLSX or XLS bytes, or SpreadsheetML text.
 */
export const parseWorkbook = async (content, onWorkbook, options) => {
  const isText = typeof content === 'string';
  const isSliced = !isText && isZipArchive(content);
  if (content.length >= MIN_SLOW_CONTENT_LENGTH) {
    await waitForTimeout(isSliced ? SLICED_RENDER_DELAY_MS : RENDER_DELAY_MS);
  }
  throwIfCancelled(options?.signal);
  try {
    if (isText) onWorkbook(read(content, { ...READ_OPTIONS, type: 'string' }));
    else if (isSliced) await parseInSlices(content, onWorkbook, options);
    else onWorkbook(parseBytes(extractWorkbookStream(content)));
  } catch (error) {
    if (error instanceof AppError) throw error;
    const code = /password|encrypt/i.test(error.message) ? 'file_encrypted' : 'file_corrupt';
    throw new AppError(code, `The workbook cannot be parsed: ${error.message}`, { cause: error });
  }
};
