import { useNavigationState, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { connectLastReader } from '../../actions/readerActions';
import { watchScanTrigger } from '../../actions/scanActions';
import { useHasScanAccess, useIsAppActive, useServices } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { selectIsReaderConnected } from '../../selectors/readerSelectors';
import { useIsSheetOpen } from '../../widgets';

/**
 * Gives the reader to the session while the Scan session screen or its live list is on top and
 * the subscription allows scanning. The session pauses when either ends.
 */
export const useReaderControl = () => {
  const dispatch = useDispatch();
  const { scanner } = useServices();
  const { key } = useRoute();
  const hasAccess = useHasScanAccess();
  const isConnected = useSelector(selectIsReaderConnected);
  const isSheetOpen = useIsSheetOpen();
  // Android delivers the trigger in the background, where the reads would not be journaled.
  const isAppActive = useIsAppActive();
  const isOnTop = useNavigationState(
    ({ routes }) => routes.findLast(({ name }) => name !== ROUTE.LIVE_TAGS).key === key
  );
  const canScan = isOnTop && hasAccess;
  const isTriggerEnabled = canScan && isConnected && isAppActive && !isSheetOpen;

  useEffect(() => {
    if (hasAccess) dispatch(connectLastReader());
  }, [dispatch, hasAccess]);

  useEffect(() => {
    if (!canScan) return undefined;
    return () => {
      scanner.pause();
    };
  }, [canScan, scanner]);

  useEffect(
    () => (isTriggerEnabled ? dispatch(watchScanTrigger()) : undefined),
    [dispatch, isTriggerEnabled]
  );
};
