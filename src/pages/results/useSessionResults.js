import { useCallback } from 'react';

import { useAsyncData, useReconnection, useServices } from '../../hooks';
import { calculateResultTotals } from '../../queries/resultTotals';
import { RESULTS_OFFLINE_CODE } from '../../sync';

/** Loads the results of `session`, and again when it changes or a lost connection returns. */
export const useSessionResults = session => {
  const { resultRepository } = useServices();

  const loadData = useCallback(
    async options => {
      const results = await resultRepository.loadResults(session.id, options);
      return { results, totals: await calculateResultTotals(results, { signal: options.signal }) };
    },
    [resultRepository, session]
  );
  const loader = useAsyncData(loadData);
  const isOffline = loader.error?.code === RESULTS_OFFLINE_CODE;
  useReconnection(isOffline, loader.reload);

  return { ...loader, isDownloading: !resultRepository.hasResults(session.id), isOffline };
};
