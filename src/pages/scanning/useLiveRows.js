import { useCallback, useEffect } from 'react';

import { useAsyncData, useServices } from '../../hooks';

// Counted from the end of the previous pass, so that a slow phone keeps time for the reads.
const RELOAD_DELAY_MS = 400;

/**
 * Returns the rows of `category` that match `query`, or `null` until they are first known. They
 * are listed again whenever the category's live `count` has moved on.
 */
export const useLiveRows = (sessionId, { category, count, query }) => {
  const { scanner } = useServices();
  const loadRows = useCallback(
    async options => ({
      category,
      count: scanner.getSnapshot().session.counts[category],
      rows: await scanner.listRows(sessionId, { category, query }, options),
    }),
    [scanner, sessionId, category, query]
  );
  const { data, isLoading, reload } = useAsyncData(loadRows);
  const isOutdated = !isLoading && data?.count !== count;

  useEffect(() => {
    if (!isOutdated) return undefined;
    const timer = setTimeout(reload, RELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [data, isOutdated, reload]);

  return data?.category === category ? data.rows : null;
};
