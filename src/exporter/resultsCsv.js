import { CATEGORIES } from '../domain/classification';
import { listCategoryResults } from '../domain/resultOrder';
import { createCheckpoint } from '../tasks';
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

const buildRow = result => COLUMNS.map(column => result[column]);

/**
 * Returns the CSV of a session. Its text depends on neither the order of `results` nor the locale.
 *
 * @param {import('../domain/records').SessionResult[]} results
 * @param {import('../tasks/batches').TaskOptions} [options]
 */
export const buildResultsCsv = async (results, options) => {
  const passCheckpoint = createCheckpoint(options);
  const chunks = [serializeCsv([COLUMNS])];
  let writtenRowCount = 0;

  for (const category of CATEGORIES) {
    const rows = await listCategoryResults(results, category, { signal: options?.signal });
    for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_ROW_COUNT) {
      await passCheckpoint(writtenRowCount / results.length);
      const batch = rows.slice(startIndex, startIndex + BATCH_ROW_COUNT);
      chunks.push(serializeCsvLines(batch.map(buildRow)));
      writtenRowCount += batch.length;
    }
  }
  return chunks.join('');
};
