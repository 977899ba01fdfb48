import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { CATEGORY } from '../../domain/classification';
import { countsProducts } from '../../domain/tagEncoding';
import { FOUND_LOCATION_FIELD } from '../../queries/foundLocationTotals';
import { PRODUCT_FIELD } from '../../queries/productCounts';

/** The other modes are the `ROLL_UP_FIELDS`. */
export const VIEW_MODE = {
  TAG: 'tag',
  PRODUCT: PRODUCT_FIELD,
  FOUND_LOCATION: FOUND_LOCATION_FIELD,
  MISPLACED: 'misplaced',
  REFILL: 'refill',
  REMOVED: 'removed',
};

/**
 * @typedef {object} ResultView What the list shows.
 * @property {string} mode
 * @property {string} category Of the tags.
 * @property {?{ field: string, key: string, value: string }} scope Limits the tags to a roll-up.
 * @property {boolean} isSortedByValue Of the missing tags.
 * @property {?string} refillLocation
 */

/** Opens on the category that `difference`, counted less expected, points to. */
const createTagView = (difference, scope = null) => {
  const otherCategory = difference > 0 ? CATEGORY.EXTRA : CATEGORY.MATCHED;
  return {
    mode: VIEW_MODE.TAG,
    category: difference < 0 ? CATEGORY.MISSING : otherCategory,
    scope,
  };
};

/** Holds the `ResultView` and the search text. A change of view ends the `selection`. */
export const useResultView = (session, totals, selection) => {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const [view, setView] = useState(() => ({
    ...createTagView(-session.counts.missing),
    mode: countsProducts(session) ? VIEW_MODE.PRODUCT : VIEW_MODE.TAG,
    isSortedByValue: totals.summary.missing.value !== null,
    refillLocation: session.countedLocations?.[0] ?? null,
  }));

  const openScope = useCallback((scope, difference) => {
    setQuery('');
    setView(current => ({ ...current, ...createTagView(difference, scope) }));
  }, []);

  const changeView = patch => {
    selection.stop();
    setView({ ...view, ...patch });
  };

  // The tags of a product or a roll-up look like a page, so Back closes them. `pop` still leaves.
  useEffect(() => {
    if (!view.scope) return undefined;
    return navigation.addListener('beforeRemove', event => {
      if (event.data.action.type !== 'GO_BACK' || !navigation.isFocused()) return;
      event.preventDefault();
      changeView({ mode: view.scope.field, scope: null });
    });
  });

  return { view, query, setQuery, changeView, openScope };
};
