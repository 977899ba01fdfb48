import { useCallback } from 'react';

import { isWholeFile } from '../../domain/filter';
import { useAsyncData, useServices } from '../../hooks';

/** Tells whether `filter` is known to select no item of the list's current version. */
export const useHasStaleFilter = ({ snapshotId }, filter) => {
  const { listRepository } = useServices();
  const checkHasItems = useCallback(
    async () => isWholeFile(filter) || listRepository.hasItems(snapshotId, filter),
    [listRepository, snapshotId, filter]
  );
  return useAsyncData(checkHasItems).data === false;
};
