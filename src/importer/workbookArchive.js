import { Buffer } from 'buffer';
import CRC32 from 'crc-32';
import { unzipSync } from 'fflate';

import { AppError } from '../domain/AppError';
import { checkExpandedSize, checkRowCount, STATED_LIMITS } from './sizeLimits';

const WORKBOOK_PART_PATTERN = /^\/?xl[\\/]workbook\w*\.(?:xml|bin)$/i;
// These parts hold no cell values, and can be larger than the sheets.
const UNUSED_PART_PATTERN =
  /^xl\/(?:media|embeddings|pivotCache|externalLinks|printerSettings|model|calcChain|vbaProject)/;

const ROW_START = '<row r="';
const FILLED_ROW_END = Buffer.from('</c></row>');
const MAX_ROW_NUMBER_LENGTH = 7;

const viewAsBuffer = bytes => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

const isUsedPart = ({ name }) => !UNUSED_PART_PATTERN.test(name);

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

// Neither fflate nor SheetJS verifies or exposes the CRC-32 that an archive records for each part.
// The checksum of a damaged part almost never occurs in the archive by chance.
const isChecksumRecorded = (bytes, content) => {
  const checksum = Buffer.alloc(4);
  checksum.writeInt32LE(CRC32.buf(content), 0);
  return viewAsBuffer(bytes).lastIndexOf(checksum) !== -1;
};

/**
 * Returns the `[name, content]` of each part of an XLSX file that can hold cell values. It
 * allocates no more than the sizes that the archive declares, and checks their sum first.
 */
export const extractWorkbookParts = bytes => {
  const entries = listEntries(bytes).filter(isUsedPart);
  if (!entries.some(({ name }) => WORKBOOK_PART_PATTERN.test(name))) {
    throw new AppError('file_unsupported', 'The ZIP archive has no workbook part');
  }
  checkExpandedSize(entries.reduce((byteCount, entry) => byteCount + entry.originalSize, 0));

  const parts = Object.entries(unzipSync(bytes, { filter: isUsedPart }));
  for (const [name, content] of parts) {
    if (name.startsWith('xl/worksheets/')) checkSheetLength(viewAsBuffer(content));
    if (!isChecksumRecorded(bytes, content)) {
      throw new AppError('file_corrupt', `The CRC-32 of ${name} does not match`);
    }
  }
  return parts;
};
