import { useCallback, useMemo } from 'react';

import { useAsyncData, useServices } from '../../hooks';
import { forEachInBatches } from '../../tasks';

const NO_ROWS = [];

/**
 * Loads what `list`, which may be deleted, now holds on `item`: the `note` on a tag, or the
 * `productRows` of a product. `itemRows` are those rows, or else `item` itself.
 */
export const useListedItem = (list, item) => {
  const { listRepository, resultRepository } = useServices();

  const loadDetails = useCallback(
    async ({ signal }) => {
      if (!list) return null;
      if (!item.gtin) return { note: (await resultRepository.loadNotes(list.id)).get(item.epc) };

      const productRows = [];
      const items = await listRepository.loadItems(list.snapshotId, { signal });
      await forEachInBatches(items, row => row.epc === item.gtin && productRows.push(row), {
        signal,
      });
      return { productRows };
    },
    [item, list, listRepository, resultRepository]
  );
  const { data, error, reload } = useAsyncData(loadDetails);
  const productRows = data?.productRows ?? NO_ROWS;
  const itemRows = useMemo(
    () => (productRows.length > 0 ? productRows : [item]),
    [item, productRows]
  );

  return { note: data?.note, productRows, itemRows, error, reload };
};
