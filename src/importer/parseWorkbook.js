import { unzipSync } from 'fflate';
import { CFB, parse_zip as parseXlsxParts, read } from 'xlsx';

import { AppError } from '../domain/AppError';
import { throwIfCancelled, waitForTimeout } from '../tasks';
import { isZipArchive } from './fileFormat';
import { checkExpandedSize } from './sizeLimits';

const READ_OPTIONS = {
  dense: true,
  raw: true,
  cellNF: true,
  cellFormula: false,
  cellHTML: false,
  cellText: false,
};

// Long enough for the progress indicator to appear before the JavaScript thread blocks.
const RENDER_DELAY_MS = 50;

const WORKBOOK_PART_PATTERN = /^\/?xl[\\/]workbook\w*\.(?:xml|bin)$/i;
// These parts hold no cell values, and can be larger than the sheets.
const UNUSED_PART_PATTERN =
  /^xl\/(?:media|embeddings|pivotCache|externalLinks|printerSettings|model|calcChain|vbaProject)/;

const isUsedPart = ({ name }) => !UNUSED_PART_PATTERN.test(name);

const listArchiveEntries = bytes => {
  const entries = [];
  unzipSync(bytes, {
    filter: entry => {
      entries.push(entry);
      return false;
    },
  });
  return entries;
};

// SheetJS's `read` would inflate every part, with no limit on its size. fflate is faster, and
// allocates no more than the archive declares. `parse_zip` is the step that `read` runs next.
const parseXlsx = bytes => {
  const entries = listArchiveEntries(bytes).filter(isUsedPart);
  if (!entries.some(({ name }) => WORKBOOK_PART_PATTERN.test(name))) {
    throw new AppError('file_unsupported', 'The ZIP archive has no workbook part');
  }
  checkExpandedSize(entries.reduce((byteCount, entry) => byteCount + entry.originalSize, 0));

  const container = CFB.utils.cfb_new();
  for (const [name, content] of Object.entries(unzipSync(bytes, { filter: isUsedPart }))) {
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
  await waitForTimeout(RENDER_DELAY_MS);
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
