import { Buffer } from 'buffer';
import { unzipSync, zipSync } from 'fflate';

import { AppError } from '../domain/AppError';
import { decodePartReferences, mayHaveSupplementaryReference } from './characterReferences';
import { checkExpandedSize, checkRowCount, STATED_LIMITS } from './sizeLimits';

const WORKBOOK_PART_PATTERN = /^\/?xl[\\/]workbook\w*\.(?:xml|bin)$/i;
// These parts hold no cell values, and can be larger than the sheets.
const UNUSED_PART_PATTERN =
  /^xl\/(?:media|embeddings|pivotCache|externalLinks|printerSettings|model|calcChain|vbaProject)/;

const ROW_START = '<row r="';
const FILLED_ROW_END = Buffer.from('</c></row>');
const MAX_ROW_NUMBER_LENGTH = 7;

// fflate refuses a time outside 1980 to 2099, and a phone's clock can be reset to 1970.
const COPY_OPTIONS = { level: 0, mtime: '2000-01-01' };
// Offsets in the local header of a ZIP entry.
const HEADER_OFFSET = { CHECKSUM: 14, CONTENT_SIZE: 18, NAME: 30 };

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

// fflate neither verifies nor exposes the CRC-32 that `original` records for a part, but it writes
// the actual one into `copy`. That of a damaged part almost never occurs in `original` by chance.
const verifyChecksums = (parts, original, copy) => {
  let offset = 0;
  for (const [name, content] of Object.entries(parts)) {
    const checksum = copy.subarray(
      offset + HEADER_OFFSET.CHECKSUM,
      offset + HEADER_OFFSET.CONTENT_SIZE
    );
    if (original.lastIndexOf(Buffer.from(checksum)) === -1) {
      throw new AppError('file_corrupt', `The CRC-32 of ${name} does not match`);
    }
    offset += HEADER_OFFSET.NAME + Buffer.byteLength(name) + content.length;
  }
};

/**
 * Returns an uncompressed copy of an XLSX file, with only the parts that can hold cell values.
 * SheetJS would inflate every part, with no size limit and no checksum. This allocates no more for
 * a part than the archive declares, and checks the sum first.
 *
 * @returns {Buffer} SheetJS slices each part from it, which would copy a `Uint8Array`.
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
  }
  const copy = zipSync(parts, COPY_OPTIONS);
  verifyChecksums(parts, viewAsBuffer(bytes), copy);

  const encodedNames = Object.keys(parts).filter(
    name => name.endsWith('.xml') && mayHaveSupplementaryReference(parts[name])
  );
  for (const name of encodedNames) parts[name] = decodePartReferences(parts[name]);
  return viewAsBuffer(encodedNames.length > 0 ? zipSync(parts, COPY_OPTIONS) : copy);
};
