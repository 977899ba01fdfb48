import { useCallback, useEffect } from 'react';

import { useAsyncData, useServices } from '../../hooks';

// Counted from the end of the previous pass, so that a slow phone keeps time for the reads.
const RELOAD_DELAY_MS = 400;

/**
 * Returns the rows that `listRows(options)` resolves to, or `null` until they are known for
 * `subject`. They are listed again whenever `version` has moved on. `getVersion(snapshot)` gives its
 * value at the time of listing.
 */
const useReloadedRows = ({ subject, version, getVersion, listRows }) => {
  const { scanner } = useServices();
  const loadRows = useCallback(
    async options => ({
      subject,
      version: getVersion(scanner.getSnapshot()),
      rows: await listRows(options),
    }),
    [getVersion, listRows, scanner, subject]
  );
  const { data, isLoading, reload } = useAsyncData(loadRows);
  const isOutdated = !isLoading && data?.version !== version;

  useEffect(() => {
    if (!isOutdated) return undefined;
    const timer = setTimeout(reload, RELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [data, isOutdated, reload]);

  return data?.subject === subject ? data.rows : null;
};

/** Returns the rows of `category` that match `query`. `count` is the category's live count. */
export const useLiveRows = (sessionId, { category, count, query }) => {
  const { scanner } = useServices();
  return useReloadedRows({
    subject: category,
    version: count,
    getVersion: useCallback(({ session }) => session.counts[category], [category]),
    listRows: useCallback(
      options => scanner.listRows(sessionId, { category, query }, options),
      [scanner, sessionId, category, query]
    ),
  });
};

const getLocationChangeCount = snapshot => snapshot.locationChangeCount;

/** Returns what needs a look in the current location of `snapshot`. */
export const useLocationRows = snapshot => {
  const { scanner } = useServices();
  const { id: sessionId, currentLocation } = snapshot.session;
  return useReloadedRows({
    subject: currentLocation,
    version: getLocationChangeCount(snapshot),
    getVersion: getLocationChangeCount,
    listRows: useCallback(
      options => scanner.listLocationRows(sessionId, currentLocation, options),
      [scanner, sessionId, currentLocation]
    ),
  });
};
