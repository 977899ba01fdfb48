import { AppError } from '../domain/AppError';
import limits from '../domain/limits.json';

const BYTES_PER_MEGABYTE = 1024 * 1024;

// The XML of a real workbook compresses to between a fifth and a fifteenth of its size.
export const MAX_EXPANDED_BYTES = 200 * BYTES_PER_MEGABYTE;

export const STATED_LIMITS = {
  megabytes: limits.maxImportBytes / BYTES_PER_MEGABYTE,
  expandedMegabytes: MAX_EXPANDED_BYTES / BYTES_PER_MEGABYTE,
  rowCount: limits.maxItemCount,
  columnCount: limits.maxColumnCount,
};

const createLimitCheck = (name, limit) => value => {
  if (value > limit) {
    throw new AppError('file_too_large', `${name} must be at most ${limit}, received ${value}`, {
      details: STATED_LIMITS,
    });
  }
};

export const checkFileSize = createLimitCheck('File size in bytes', limits.maxImportBytes);
export const checkExpandedSize = createLimitCheck('Expanded size in bytes', MAX_EXPANDED_BYTES);
export const checkRowCount = createLimitCheck('Row count', limits.maxItemCount);
export const checkColumnCount = createLimitCheck('Column count', limits.maxColumnCount);
