import { useCallback } from 'react';

import { countCategories } from '../../domain/classification';
import { listProductCounts, PRODUCT_FIELD } from '../../queries/productCounts';
import { listCategoryResults, orderForReview } from '../../queries/resultOrder';
import { filterByScope, rollUpResults } from '../../queries/rollUps';
import { useAsyncData } from '../../hooks';
import { forEachInBatches } from '../../tasks';

/**
 * @typedef {object} ResultView What the list shows.
 * @property {?string} rollUpField One row per value of this field, or `null` for one per tag.
 * @property {string} category The category of the tags.
 * @property {?{ field: string, key: string, value: string }} scope Limits the tags to a roll-up.
 */

const NO_ROWS = [];

const loadTagView = async (results, { category, scope }, options) => {
  const scopedResults = filterByScope(results, scope);
  return {
    rows: orderForReview(await listCategoryResults(scopedResults, category, options)),
    scopeCounts: scope && countCategories(scopedResults),
  };
};

const loadRollUpView = async (results, field, options) => {
  if (field === PRODUCT_FIELD) return { rows: await listProductCounts(results, options) };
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
  return { rows };
};

/**
 * Returns the rows of `view`: session results, product counts, or objects with a `rollUp`. The
 * previous view's rows stay for one time slice, so that a quick change shows no loading state. A
 * view with a scope also has `scopeCounts`, its counts by category.
 *
 * @param {ResultView} view
 */
export const useResultRows = (results, view) => {
  const loadRows = useCallback(
    async options => ({
      view,
      ...(await (view.rollUpField
        ? loadRollUpView(results, view.rollUpField, options)
        : loadTagView(results, view, options))),
    }),
    [results, view]
  );
  const { data, progress } = useAsyncData(loadRows);

  const isLoading = !data || (data.view !== view && progress !== null);
  return isLoading ? { rows: NO_ROWS, view, isLoading } : { ...data, isLoading };
};
