import { AppError } from '../domain/AppError';
import limits from '../domain/limits.json';

// The XML of a real 10 MB workbook takes 50 to 130 MB.
export const MAX_EXPANDED_BYTES = 200 * 1024 * 1024;

const createLimitCheck = (name, limit) => value => {
  if (value > limit) {
    throw new AppError('file_too_large', `${name} must be at most ${limit}, received ${value}`);
  }
};

export const checkFileSize = createLimitCheck('File size in bytes', limits.maxImportBytes);
export const checkExpandedSize = createLimitCheck('Expanded size in bytes', MAX_EXPANDED_BYTES);
export const checkRowCount = createLimitCheck('Row count', limits.maxItemCount);
export const checkColumnCount = createLimitCheck('Column count', limits.maxColumnCount);
