import { Buffer } from 'buffer';

// The ZIP records, with the offsets of the fields that are not zero here. Each is written as 32
// bits: a 16-bit field is followed by one that stays zero or is written after it.
const LOCAL_HEADER = {
  signature: 'PK\x03\x04',
  length: 30,
  offsets: { storedSize: 18, originalSize: 22, nameLength: 26 },
};
const DIRECTORY_HEADER = {
  signature: 'PK\x01\x02',
  length: 46,
  offsets: { storedSize: 20, originalSize: 24, nameLength: 28, entryOffset: 42 },
};
const DIRECTORY_END = {
  signature: 'PK\x05\x06',
  length: 22,
  offsets: { diskEntryCount: 8, entryCount: 10, directorySize: 12, directoryOffset: 16 },
};

const createRecord = ({ signature, length, offsets }, values) => {
  const record = Buffer.alloc(length);
  record.write(signature);
  for (const [field, offset] of Object.entries(offsets))
    record.writeUInt32LE(values[field], offset);
  return record;
};

/**
 * Returns an uncompressed ZIP archive for SheetJS. It has no checksums, which SheetJS ignores: the
 * ZIP writers of fflate and SheetJS always compute them, and that adds a tenth to an import's time.
 *
 * @param {Object<string, Uint8Array>} parts By entry name.
 * @returns {Buffer} SheetJS slices each part from it, which would copy a `Uint8Array`.
 */
export const createStoredArchive = parts => {
  const entryChunks = [];
  const directoryChunks = [];
  let entryOffset = 0;
  for (const [name, content] of Object.entries(parts)) {
    const nameBytes = Buffer.from(name);
    const values = {
      storedSize: content.length,
      originalSize: content.length,
      nameLength: nameBytes.length,
      entryOffset,
    };
    entryChunks.push(createRecord(LOCAL_HEADER, values), nameBytes, content);
    directoryChunks.push(createRecord(DIRECTORY_HEADER, values), nameBytes);
    entryOffset += LOCAL_HEADER.length + nameBytes.length + content.length;
  }

  const directory = Buffer.concat(directoryChunks);
  const entryCount = Object.keys(parts).length;
  const directoryEnd = createRecord(DIRECTORY_END, {
    diskEntryCount: entryCount,
    entryCount,
    directorySize: directory.length,
    directoryOffset: entryOffset,
  });
  return Buffer.concat([...entryChunks, directory, directoryEnd]);
};
