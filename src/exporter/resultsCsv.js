import { Buffer } from 'buffer';

import { CATEGORIES } from '../domain/classification';
import { getTagEpc } from '../domain/products';
import { listCategoryResults } from '../queries/resultOrder';
import { encodeUtf8 } from '../domain/text';
import { createYieldFunction } from '../tasks';
import { serializeCsv, serializeCsvLines } from './csv';

const BATCH_ROW_COUNT = 500;

const COLUMNS = [
  'category',
  'epc',
  'stockCode',
  'name',
  'group',
  'location',
  'qty',
  'readCount',
  'lastRssi',
];

const buildRow = result =>
  COLUMNS.map(column => (column === 'epc' ? getTagEpc(result) : result[column]));

/**
 * Returns a session's CSV. Its bytes depend on neither the locale nor the order of `results`.
 *
 * @param {import('../domain/records').SessionResult[]} results
 */
export const buildResultsCsv = async (results, options) => {
  const yieldIfDue = createYieldFunction(options);
  const chunks = [encodeUtf8(serializeCsv([COLUMNS]))];
  let writtenRowCount = 0;

  for (const category of CATEGORIES) {
    const rows = await listCategoryResults(results, category, { signal: options?.signal });
    for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_ROW_COUNT) {
      await yieldIfDue(writtenRowCount / results.length);
      const batch = rows.slice(startIndex, startIndex + BATCH_ROW_COUNT);
      chunks.push(encodeUtf8(serializeCsvLines(batch.map(buildRow))));
      writtenRowCount += batch.length;
    }
  }
  return Buffer.concat(chunks);
};
