import { useCallback } from 'react';

import { CATEGORY, countCategories } from '../../domain/classification';
import { createUncountedPredicate } from '../../domain/sessionScope';
import { useAsyncData } from '../../hooks';
import { listFoundLocationTotals } from '../../queries/foundLocationTotals';
import { listMisplacedRows } from '../../queries/misplacedRows';
import { listProductCounts } from '../../queries/productCounts';
import { listRefills } from '../../queries/refills';
import { listCategoryResults, orderForReview } from '../../queries/resultOrder';
import { sortByValue } from '../../queries/resultSummary';
import { filterByScope, rollUpResults } from '../../queries/rollUps';
import { forEachInBatches } from '../../tasks';
import { VIEW_MODE } from './useResultView';

const NO_ROWS = [];

/** The items of uncounted locations come last, so that they do not bury the real misses. */
const orderMissingRows = (rows, { uncountedLocations }) => {
  const isUncounted = createUncountedPredicate({ uncountedLocations });
  return orderForReview(rows.filter(row => !isUncounted(row))).concat(rows.filter(isUncounted));
};

const loadTagView = async (results, view, options) => {
  const { category, scope, isSortedByValue } = view;
  const scopedResults = filterByScope(results, scope);
  const rows = await listCategoryResults(scopedResults, category, options);
  return {
    rows:
      category === CATEGORY.MISSING
        ? orderMissingRows(isSortedByValue ? await sortByValue(rows, options) : rows, view)
        : orderForReview(rows),
    scopeCounts: scope && countCategories(scopedResults),
  };
};

const listRollUpRows = async (results, field, options) => {
  const rows = [];
  // `useSearch` reads `stockCode` and `name`.
  const addRow = rollUp =>
    rows.push({
      field,
      rollUp,
      stockCode: rollUp.value,
      name: field === 'stockCode' ? rollUp.name : null,
    });
  await forEachInBatches(await rollUpResults(results, field, options), addRow, options);
  return rows;
};

const listFoundLocationRows = async (results, options) =>
  (await listFoundLocationTotals(results, options)).map(total => ({
    field: VIEW_MODE.FOUND_LOCATION,
    rollUp: { key: total.foundLocation, total },
    stockCode: total.foundLocation,
    name: null,
  }));

const loadView = async (results, view, options) => {
  switch (view.mode) {
    case VIEW_MODE.TAG:
      return loadTagView(results, view, options);
    case VIEW_MODE.PRODUCT:
      return { rows: await listProductCounts(results, options) };
    case VIEW_MODE.FOUND_LOCATION:
      return { rows: await listFoundLocationRows(results, options) };
    case VIEW_MODE.MISPLACED:
      return { rows: await listMisplacedRows(results, options) };
    case VIEW_MODE.REFILL:
      return { rows: await listRefills(results, view.refillLocation, options) };
    case VIEW_MODE.REMOVED:
      return { rows: results };
    default:
      return { rows: await listRollUpRows(results, view.mode, options) };
  }
};

/**
 * Returns the rows of `view`: session results, product counts, or objects with a `rollUp`. The
 * previous view's rows stay for one time slice, so that a quick change shows no loading state. A
 * view with a scope also has `scopeCounts`, its counts by category.
 *
 * @param {import('./useResultView').ResultView} view
 */
export const useResultRows = ({ uncountedLocations }, results, view) => {
  const loadRows = useCallback(
    async options => ({
      view,
      ...(await loadView(results, { ...view, uncountedLocations }, options)),
    }),
    [results, uncountedLocations, view]
  );
  const { data, progress } = useAsyncData(loadRows);

  const isLoading = !data || (data.view !== view && progress !== null);
  return isLoading ? { rows: NO_ROWS, view, isLoading } : { ...data, isLoading };
};
