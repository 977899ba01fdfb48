import { Buffer } from 'buffer';
import { CFB } from 'xlsx';

import { AppError } from '../../domain/AppError';
import { checkCompoundLinks } from './compoundLinks';

// [MS-XLS]: a record starts with its 16-bit type and the 16-bit length of its data.
const RECORD_HEADER_BYTES = 4;
const RECORD_TYPE = { NONE: 0, BOF: 0x0809, EOF: 0x000a };

/**
 * Throws a `RangeError` unless the records lead from each BOF to its EOF. After a gap or a wrong
 * length, SheetJS loses rows without an error, or reads data as records and can stall.
 */
const checkRecordSequence = stream => {
  let offset = 0;
  let depth = 0;
  const isAtBof = () =>
    offset + 1 < stream.length && stream.readUInt16LE(offset) === RECORD_TYPE.BOF;
  if (!isAtBof()) throw new RangeError('The workbook stream does not start with a BOF record');

  while (depth > 0 || isAtBof()) {
    const type = stream.readUInt16LE(offset);
    if (type === RECORD_TYPE.NONE) throw new RangeError(`No record starts at offset ${offset}`);
    if (type === RECORD_TYPE.BOF) depth += 1;
    if (type === RECORD_TYPE.EOF) depth -= 1;
    offset += RECORD_HEADER_BYTES + stream.readUInt16LE(offset + 2);
  }
};

/**
 * Returns the workbook stream of an XLS file. Its other streams hold no cell values, and SheetJS
 * does not validate the element counts in them.
 */
export const extractWorkbookStream = bytes => {
  checkCompoundLinks(bytes);
  const container = CFB.read(bytes, { type: 'array' });
  if (CFB.find(container, '/EncryptedPackage')) {
    throw new AppError('file_encrypted', 'The compound file holds an encrypted XLSX');
  }

  // Excel 95 and older name the stream "Book".
  const stream = CFB.find(container, '/Workbook') ?? CFB.find(container, '/Book');
  if (!stream) throw new AppError('file_unsupported', 'The compound file has no workbook stream');
  checkRecordSequence(Buffer.from(stream.content));
  return stream.content;
};
