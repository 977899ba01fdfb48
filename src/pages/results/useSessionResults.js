import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { loadSessionResults } from '../../actions/resultActions';
import { useAsyncData, useServices } from '../../hooks';

/** Loads the results of `session`, and again when it changes or a lost connection returns. */
export const useSessionResults = session => {
  const dispatch = useDispatch();
  const { network } = useServices();
  const [isDownloading, setIsDownloading] = useState(false);

  const loadData = useCallback(
    task => {
      const onDownloadStart = () => setIsDownloading(true);
      return dispatch(loadSessionResults(session.id, { ...task, onDownloadStart }));
    },
    [dispatch, session]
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

  return { ...loader, isDownloading, isOffline };
};
