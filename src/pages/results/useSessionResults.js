import { useCallback, useEffect } from 'react';

import { useAsyncData, useServices } from '../../hooks';
import { calculateResultTotals } from '../../queries/resultTotals';

/** Loads the results of `session`, and again when it changes or a lost connection returns. */
export const useSessionResults = session => {
  const { network, resultRepository } = useServices();

  const loadData = useCallback(
    async options => {
      const results = await resultRepository.loadResults(session.id, options);
      return { results, totals: await calculateResultTotals(results, { signal: options.signal }) };
    },
    [resultRepository, session]
  );
  const loader = useAsyncData(loadData);
  const { reload } = loader;
  const isOffline = loader.error?.code === 'results_unavailable_offline';

  useEffect(() => {
    if (!isOffline) return undefined;
    // The listener first receives the current state, which is not a reconnection.
    let wasOnline = true;
    return network.onChange(isOnline => {
      if (isOnline && !wasOnline) reload();
      wasOnline = isOnline;
    });
  }, [isOffline, network, reload]);

  return { ...loader, isDownloading: !resultRepository.hasResults(session.id), isOffline };
};
