import { findColumnIndex, removeExtension } from '../../importer';
import { buildExportFileName } from '../fileNames';
import { MIME_TYPE } from '../mimeTypes';
import { writeDelimitedCounts } from './delimitedCounts';
import { writeWorkbookCounts } from './workbookCounts';

const TEXT_EXTENSION_PATTERN = /\.(tsv|txt)$/i;

/**
 * Resolves to the user's file with `changes` in its count column, for the share sheet.
 *
 * @param {object} request
 * @param {import('../../lists/SourceReader').Source} request.source A picked file.
 * @param {import('./planCounts').CountChange[]} request.changes
 */
export const buildCountFile = async ({ source, table, columns, changes, session, t }, options) => {
  const counts = {
    columnIndex: findColumnIndex(table, columns.count),
    countsByRowNumber: new Map(),
  };
  changes.forEach(({ rowNumber, count }) => counts.countsByRowNumber.set(rowNumber, count));

  const isDelimited = Boolean(table.sheet.delimiter);
  const extension = (isDelimited && TEXT_EXTENSION_PATTERN.exec(source.fileName)?.[1]) || 'csv';
  const nameParts = { listName: removeExtension(source.fileName), finishedAt: session.finishedAt };
  return {
    fileName: buildExportFileName(nameParts, t('counts:fileLabel'), extension),
    mimeType: MIME_TYPE.CSV,
    content: isDelimited
      ? await writeDelimitedCounts(source.bytes, table.sheet, counts, options)
      : await writeWorkbookCounts(table, counts, options),
  };
};
