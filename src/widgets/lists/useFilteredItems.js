import { useCallback, useMemo } from 'react';

import { createFilterPredicate } from '../../domain/filter';
import { countExpected } from '../../domain/tagEncoding';
import { useAsyncData, useServices } from '../../hooks';

/** Loads the `items` of `list`, with those inside `filter` and what a check of them expects. */
export const useFilteredItems = ({ snapshotId, importOptions }, filter) => {
  const { listRepository } = useServices();
  const { data: items, ...loading } = useAsyncData(
    useCallback(
      options => listRepository.loadItems(snapshotId, options),
      [listRepository, snapshotId]
    )
  );
  const filteredItems = useMemo(
    () => items?.filter(createFilterPredicate(filter)),
    [items, filter]
  );
  const expectedCount = useMemo(
    () => filteredItems && countExpected(filteredItems, importOptions),
    [filteredItems, importOptions]
  );
  return { items, filteredItems, expectedCount, loading };
};
