import { compareText, sortInBatches } from './sorting';

// The EPC is unique within a session, so the order never depends on the order of the input.
const compareResults = (first, second) =>
  first.stockCode === second.stockCode
    ? compareText(first.epc, second.epc)
    : compareText(first.stockCode, second.stockCode);

/**
 * Returns the results of `category`, sorted by stock code and then EPC.
 *
 * @param {import('../tasks/batches').TaskOptions} [options]
 */
export const listCategoryResults = (results, category, options) =>
  sortInBatches(
    results.filter(result => result.category === category),
    compareResults,
    options
  );

/** Moves manual finds to the front and noted results to the end, and keeps the order otherwise. */
export const orderForReview = results =>
  [].concat(
    results.filter(result => result.foundManually),
    results.filter(result => !result.foundManually && !result.note),
    results.filter(result => !result.foundManually && result.note)
  );
