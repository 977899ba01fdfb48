import { isExplained } from '../domain/tagNotes';
import { sortItems } from './itemOrder';

const RESULT_ORDER = { field: 'stockCode', isDescending: false };

/** Returns the results of `category`, sorted by stock code and then EPC. */
export const listCategoryResults = (results, category, options) =>
  sortItems(
    results.filter(result => result.category === category),
    RESULT_ORDER,
    options
  );

/** Moves manual finds to the front and explained results to the end, and keeps the order otherwise. */
export const orderForReview = results => {
  const manualFinds = [];
  const otherResults = [];
  const explainedResults = [];
  for (const result of results) {
    if (result.foundManually) manualFinds.push(result);
    else if (isExplained(result)) explainedResults.push(result);
    else otherResults.push(result);
  }
  return manualFinds.concat(otherResults, explainedResults);
};
