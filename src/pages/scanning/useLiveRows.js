import { useCallback, useEffect } from 'react';

import { useAsyncData } from '../../hooks';

// Counted from the end of the previous pass, so that a slow phone keeps time for the reads.
const RELOAD_DELAY_MS = 400;

/**
 * Returns the rows of `category` that match `query`, or `null` until they are first known. They
 * are listed again whenever the category's live `count` has moved on.
 */
export const useLiveRows = (session, { category, count, query }) => {
  const loadRows = useCallback(
    async task => ({
      category,
      count: session.counter.getCounts()[category],
      rows: await session.listRows({ category, query }, task),
    }),
    [session, category, query]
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
