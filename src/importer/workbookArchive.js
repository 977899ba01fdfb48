import { Buffer } from 'buffer';
import calculateCrc32 from 'crc/calculators/crc32';
import { unzipSync } from 'fflate';

import { AppError } from '../domain/AppError';
import { checkExpandedSize, checkRowCount, STATED_LIMITS } from './sizeLimits';

const WORKBOOK_PART_PATTERN = /^\/?xl[\\/]workbook\w*\.(?:xml|bin)$/i;
// These parts hold no cell values, and can be larger than the sheets.
const UNUSED_PART_PREFIXES = [
  'xl/calcChain',
  'xl/comments',
  'xl/drawings/vmlDrawing',
  'xl/embeddings',
  'xl/externalLinks',
  'xl/media',
  'xl/model',
  'xl/pivotCache',
  'xl/printerSettings',
  'xl/threadedComments',
  'xl/vbaProject',
  'xl/worksheets/_rels',
];

const ROW_START = '<row r="';
const FILLED_ROW_END = Buffer.from('</c></row>');
const MAX_ROW_NUMBER_LENGTH = 7;

const viewAsBuffer = bytes => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

const isUsedPart = ({ name }) => !UNUSED_PART_PREFIXES.some(prefix => name.startsWith(prefix));

const listEntries = bytes => {
  const entries = [];
  unzipSync(bytes, {
    filter: entry => {
      entries.push(entry);
      return false;
    },
  });
  return entries;
};

/** Refuses a plainly overlong sheet before its slow parse. `appendRow` has the exact count. */
const checkSheetLength = xml => {
  const numberOffset = xml.lastIndexOf(ROW_START) + ROW_START.length;
  const numberText = xml.toString('latin1', numberOffset, numberOffset + MAX_ROW_NUMBER_LENGTH);
  if (parseInt(numberText, 10) <= STATED_LIMITS.rowCount) return;

  let offset = xml.indexOf(FILLED_ROW_END);
  for (let rowCount = 1; offset !== -1; rowCount += 1) {
    checkRowCount(rowCount);
    offset = xml.indexOf(FILLED_ROW_END, offset + 1);
  }
};

// fflate neither verifies nor exposes the CRC-32 that `archive` records for a part. That of a
// damaged part almost never occurs in `archive` by chance.
const verifyChecksum = (archive, name, content) => {
  const checksum = Buffer.alloc(Int32Array.BYTES_PER_ELEMENT);
  checksum.writeInt32LE(calculateCrc32(content));
  if (archive.lastIndexOf(checksum) === -1) {
    throw new AppError('file_corrupt', `The CRC-32 of ${name} does not match`);
  }
};

/**
 * Returns the parts of an XLSX file that cell values depend on, by entry name. SheetJS would
 * inflate every part, with no size limit and no checksum. This allocates no more for a part than
 * the archive declares, and checks the sum first.
 *
 * @returns {Object<string, Uint8Array>}
 */
export const expandWorkbookArchive = bytes => {
  const entries = listEntries(bytes).filter(isUsedPart);
  if (!entries.some(({ name }) => WORKBOOK_PART_PATTERN.test(name))) {
    throw new AppError('file_unsupported', 'The ZIP archive has no workbook part');
  }
  checkExpandedSize(entries.reduce((byteCount, entry) => byteCount + entry.originalSize, 0));

  const parts = unzipSync(bytes, { filter: isUsedPart });
  for (const [name, content] of Object.entries(parts)) {
    if (name.startsWith('xl/worksheets/')) checkSheetLength(viewAsBuffer(content));
    verifyChecksum(viewAsBuffer(bytes), name, content);
  }
  return parts;
};
