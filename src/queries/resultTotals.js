import { forEachInBatches } from '../tasks';
import { getRowCount, hasJoinedLocations } from '../domain/products';
import { getReadPeriod } from '../domain/readPeriod';
import { countProducts } from './productCounts';
import { summarizeResults } from './resultSummary';

/**
 * @typedef {object} ResultTotals
 * @property {Object<string, number>} counts Tags by category, or units for a barcode list.
 * @property {Object<string, number>} units Units by category. Unknown tags have none.
 * @property {import('../domain/verdict').ResultSummary} summary Also of a session of format 1.
 * @property {?import('../domain/readPeriod').ReadPeriod} readPeriod On the clock of the rows.
 * @property {?{ productCount: number, agreeingCount: number, hasJoinedLocations: boolean }}
 *   products Of a barcode list.
 */

const summarizeProducts = products => ({
  productCount: products.length,
  agreeingCount: products.filter(({ difference }) => difference === 0).length,
  hasJoinedLocations: products.some(hasJoinedLocations),
});

/**
 * Returns the totals that the Results screen and the report both show.
 *
 * @returns {Promise<ResultTotals>}
 */
export const calculateResultTotals = async (results, options) => {
  const totals = {
    counts: { matched: 0, missing: 0, extra: 0, unknown: 0 },
    units: { matched: 0, missing: 0, extra: 0, unknown: 0 },
    summary: await summarizeResults(results, options),
    readPeriod: getReadPeriod(results),
    products: results[0]?.gtin ? summarizeProducts(await countProducts(results, options)) : null,
  };
  const addResult = result => {
    const { category } = result;
    if (category === null) return;
    totals.counts[category] += getRowCount(result);
    totals.units[category] += result.qty ?? 0;
  };
  await forEachInBatches(results, addResult, options);
  return totals;
};
