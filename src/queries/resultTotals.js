import { forEachInBatches } from '../tasks';
import { CATEGORY } from '../domain/classification';
import { getReadPeriod } from '../domain/readPeriod';

/**
 * @typedef {object} ResultTotals
 * @property {Object<string, number>} counts Tags by category.
 * @property {Object<string, number>} units Units by category. Unknown tags have none.
 * @property {number} unexplainedCount Missing tags without a note.
 * @property {number} manualFindCount
 * @property {?import('../domain/readPeriod').ReadPeriod} readPeriod On the clock of the rows.
 */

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
  };
  const addResult = ({ category, qty, note, foundManually }) => {
    totals.counts[category] += 1;
    totals.units[category] += qty ?? 0;
    if (category === CATEGORY.MISSING && !note) totals.unexplainedCount += 1;
    if (foundManually) totals.manualFindCount += 1;
  };
  await forEachInBatches(results, addResult, options);
  return totals;
};
