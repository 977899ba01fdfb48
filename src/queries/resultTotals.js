import { forEachInBatches } from '../tasks';
import { CATEGORY } from '../domain/classification';
import { getRowCount } from '../domain/products';
import { getReadPeriod } from '../domain/readPeriod';
import { getNotedCount } from '../domain/tagNotes';
import { countProducts } from './productCounts';

/**
 * @typedef {object} ResultTotals
 * @property {Object<string, number>} counts Tags by category, or units for a barcode list.
 * @property {Object<string, number>} units Units by category. Unknown tags have none.
 * @property {number} unexplainedCount The part of `counts.missing` without a note.
 * @property {number} manualFindCount
 * @property {?import('../domain/readPeriod').ReadPeriod} readPeriod On the clock of the rows.
 * @property {?{ productCount: number, agreeingCount: number, surplusCount: number }} products Of
 *   a barcode list. The surplus is in units, and leaves out the products outside the filter.
 */

const summarizeProducts = products => ({
  productCount: products.length,
  agreeingCount: products.filter(({ difference }) => difference === 0).length,
  surplusCount: products.reduce((sum, { difference }) => sum + Math.max(0, difference), 0),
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
    unexplainedCount: 0,
    manualFindCount: 0,
    readPeriod: getReadPeriod(results),
    products: results[0]?.gtin ? summarizeProducts(await countProducts(results, options)) : null,
  };
  const addResult = result => {
    const { category } = result;
    if (category === null) return;
    const count = getRowCount(result);
    totals.counts[category] += count;
    totals.units[category] += result.qty ?? 0;
    if (category === CATEGORY.MISSING) totals.unexplainedCount += count - getNotedCount(result);
    if (result.foundManually) totals.manualFindCount += 1;
  };
  await forEachInBatches(results, addResult, options);
  return totals;
};
