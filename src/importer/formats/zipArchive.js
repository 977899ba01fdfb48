import calculateCrc32 from 'crc/calculators/crc32';
import { Inflate, strFromU8 } from 'fflate';

// The records are specified in PKWARE's APPNOTE.TXT. fflate reads them too, but exposes neither
// the CRC-32 nor the position of an entry.
const END_RECORD = { SIGNATURE: 0x06054b50, BYTES: 22, ENTRY_COUNT: 10, DIRECTORY_OFFSET: 16 };
const ZIP64_LOCATOR = { SIGNATURE: 0x07064b50, BYTES: 20, END_RECORD_OFFSET: 8 };
const ZIP64_END_RECORD = { ENTRY_COUNT: 32, DIRECTORY_OFFSET: 48 };
const DIRECTORY_HEADER = { BYTES: 46, METHOD: 10, CRC: 16, LENGTHS: 28, WIDE_FIELDS: [24, 20, 42] };
const LOCAL_HEADER = { BYTES: 30, LENGTHS: 26 };
const ZIP64_EXTRA_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const STORED_METHOD = 0;
// DEFLATE expands at most about a thousandfold, so this also bounds the size of a chunk.
const INPUT_CHUNK_BYTES = 2048;

/**
 * @typedef {object} ZipEntry
 * @property {string} name
 * @property {number} method
 * @property {number} crc
 * @property {number} size When expanded.
 * @property {Uint8Array} data As stored.
 */

/** Returns the entries of an archive's central directory. A damaged one causes a `RangeError`. */
export const listZipEntries = bytes => {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const read16 = offset => view.getUint16(offset, true);
  // Also reads a 64-bit field: its high half is zero within the importer's limits.
  const read32 = offset => view.getUint32(offset, true);

  let end = bytes.length - END_RECORD.BYTES;
  while (read32(end) !== END_RECORD.SIGNATURE) end -= 1;
  const locator = end - ZIP64_LOCATOR.BYTES;
  const isZip64 = read32(locator) === ZIP64_LOCATOR.SIGNATURE;
  if (isZip64) end = read32(locator + ZIP64_LOCATOR.END_RECORD_OFFSET);
  const { ENTRY_COUNT, DIRECTORY_OFFSET } = isZip64 ? ZIP64_END_RECORD : END_RECORD;

  /** A field that holds the marker has its value in the ZIP64 extra field, in the same order. */
  const readWideFields = (header, extraStart) => {
    const values = DIRECTORY_HEADER.WIDE_FIELDS.map(offset => read32(header + offset));
    if (!values.includes(ZIP64_MARKER)) return values;
    let extra = extraStart;
    while (read16(extra) !== ZIP64_EXTRA_ID) extra += 4 + read16(extra + 2);
    const wideOffsets = [extra + 4, extra + 12, extra + 20];
    return values.map(value => (value === ZIP64_MARKER ? read32(wideOffsets.shift()) : value));
  };

  let nextHeader = read32(end + DIRECTORY_OFFSET);
  return Array.from({ length: read16(end + ENTRY_COUNT) }, () => {
    const header = nextHeader;
    const lengths = header + DIRECTORY_HEADER.LENGTHS;
    const nameEnd = header + DIRECTORY_HEADER.BYTES + read16(lengths);
    nextHeader = nameEnd + read16(lengths + 2) + read16(lengths + 4);

    const [size, storedSize, localHeader] = readWideFields(header, nameEnd);
    const localLengths = localHeader + LOCAL_HEADER.LENGTHS;
    const start =
      localHeader + LOCAL_HEADER.BYTES + read16(localLengths) + read16(localLengths + 2);
    return {
      name: strFromU8(bytes.subarray(header + DIRECTORY_HEADER.BYTES, nameEnd)),
      method: read16(header + DIRECTORY_HEADER.METHOD),
      crc: view.getInt32(header + DIRECTORY_HEADER.CRC, true),
      size,
      data: bytes.subarray(start, start + storedSize),
    };
  });
};

/** Yields the content of a `ZipEntry` in chunks. Throws unless it has the recorded size and CRC. */
export function* expandZipEntry({ name, method, crc, size, data }) {
  let chunk;
  const inflater = new Inflate(output => {
    chunk = output;
  });
  let actualSize = 0;
  let actualCrc = 0;
  for (let offset = 0; offset < data.length && actualSize <= size; offset += INPUT_CHUNK_BYTES) {
    chunk = data.subarray(offset, offset + INPUT_CHUNK_BYTES);
    if (method !== STORED_METHOD) inflater.push(chunk, offset + chunk.length === data.length);
    actualSize += chunk.length;
    // The package continues wrongly from 0, which is the CRC of no bytes.
    actualCrc = calculateCrc32(chunk, actualCrc || undefined);
    if (chunk.length > 0) yield chunk;
  }
  if (actualSize !== size || actualCrc !== crc) {
    throw new RangeError(`The size or CRC-32 of ${name} does not match its directory entry`);
  }
}
