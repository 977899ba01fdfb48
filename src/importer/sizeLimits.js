import { AppError } from '../domain/AppError';
import limits from '../domain/limits.json';

const BYTES_PER_MEGABYTE = 1024 * 1024;

// The XML of a real workbook compresses to between a fifth and a fifteenth of its size.
export const MAX_EXPANDED_BYTES = 200 * BYTES_PER_MEGABYTE;
// A row counts up to its last value, because its empty cells take memory too.
export const MAX_CELL_COUNT = 10000000;
// Twice the markup of a row that is formatted up to the last column of a spreadsheet program.
const MAX_ELEMENT_LENGTH = 2 ** 20;

export const TOO_LARGE_CODE = 'file_too_large';

export const STATED_LIMITS = {
  megabytes: limits.maxImportBytes / BYTES_PER_MEGABYTE,
  expandedMegabytes: MAX_EXPANDED_BYTES / BYTES_PER_MEGABYTE,
  rowCount: limits.maxItemCount,
  columnCount: limits.maxColumnCount,
};

const createLimitCheck = (name, limit) => value => {
  if (value > limit) {
    throw new AppError(TOO_LARGE_CODE, `${name} must be at most ${limit}, received ${value}`, {
      details: STATED_LIMITS,
    });
  }
};

export const checkFileSize = createLimitCheck('File size in bytes', limits.maxImportBytes);
const checkExpandedSize = createLimitCheck('Expanded size in bytes', MAX_EXPANDED_BYTES);
export const checkRowCount = createLimitCheck('Row count', limits.maxItemCount);
export const checkColumnCount = createLimitCheck('Column count', limits.maxColumnCount);
export const checkElementLength = createLimitCheck('XML element length', MAX_ELEMENT_LENGTH);
const checkCellCount = createLimitCheck('Cell count', MAX_CELL_COUNT);

/** Enforces the limits that the sheets of one file share. */
export class SizeBudget {
  cellCount = 0;
  #byteCount = 0;

  addBytes(count) {
    this.#byteCount += count;
    checkExpandedSize(this.#byteCount);
  }

  addCells(count) {
    this.cellCount += count;
    checkCellCount(this.cellCount);
  }
}
