import { useNavigationState, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { connectLastReader } from '../../actions/readerActions';
import { watchScanTrigger } from '../../actions/scanActions';
import { useServices } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { useHasScanAccess } from './useHasScanAccess';

/**
 * Gives the reader to the session while the Scan session screen or its live list is on top and
 * the subscription allows scanning. The session pauses when either ends.
 */
export const useReaderControl = () => {
  const dispatch = useDispatch();
  const { scanner } = useServices();
  const { key } = useRoute();
  const hasAccess = useHasScanAccess();
  const isOnTop = useNavigationState(
    ({ routes }) => routes.findLast(({ name }) => name !== ROUTE.LIVE_TAGS).key === key
  );

  useEffect(() => {
    if (hasAccess) dispatch(connectLastReader());
  }, [dispatch, hasAccess]);

  useEffect(() => {
    if (!isOnTop || !hasAccess) return undefined;
    const stopWatchingTrigger = dispatch(watchScanTrigger());
    return () => {
      stopWatchingTrigger();
      scanner.pause();
    };
  }, [dispatch, hasAccess, isOnTop, scanner]);
};
