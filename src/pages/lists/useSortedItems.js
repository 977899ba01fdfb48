import { useCallback } from 'react';

import { sortItems } from '../../domain/itemOrder';
import { useAsyncData } from '../../hooks';

/** Returns `items` in `order`. They keep their source order without one, and while sorting. */
export const useSortedItems = (items, order) => {
  const { data } = useAsyncData(
    useCallback(
      async task => order && { items, order, sortedItems: await sortItems(items, order, task) },
      [items, order]
    )
  );
  const isSorted = data?.items === items && data.order === order;
  return {
    sortedItems: isSorted ? data.sortedItems : items,
    isSorting: order !== null && !isSorted,
  };
};
