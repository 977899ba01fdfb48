import { useCallback } from 'react';

import { sortItems } from '../../queries/itemOrder';
import { useAsyncData } from '../../hooks';

/** Returns `items` in `order`. They keep their source order without one, and while sorting. */
export const useSortedItems = (items, order) => {
  const { data } = useAsyncData(
    useCallback(
      async options =>
        order && { items, order, sortedItems: await sortItems(items, order, options) },
      [items, order]
    )
  );
  const isSorted = data?.items === items && data.order === order;
  return {
    sortedItems: isSorted ? data.sortedItems : items,
    isSorting: order !== null && !isSorted,
  };
};
