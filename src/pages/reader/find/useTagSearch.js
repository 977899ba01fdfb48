import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { createSignalFilter } from '../../../domain/signalStrength';
import { useIsAppActive, useServices } from '../../../hooks';
import { faultChanged } from '../../../reducers/readerReducer';
import { selectReaderFault } from '../../../selectors/readerSelectors';

const SAMPLE_INTERVAL_MS = 100;

/**
 * Searches for `epc` while `isEnabled`, the page is focused and the app is in the foreground.
 * `rssi` is the smoothed signal, or `null` without one. A fault ends the search until `restart()`
 * or a new connection.
 */
export const useTagSearch = ({ epc, powerDbm, isEnabled }) => {
  const dispatch = useDispatch();
  const { keepAwake, reader } = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [isSearching, setIsSearching] = useState(false);
  const [rssi, setRssi] = useState(null);
  const error = useSelector(selectReaderFault);
  const readSummaryRef = useRef({ rssi: null, readCount: 0 });
  const shouldSearch = isEnabled && isFocused && isAppActive && !error;

  // An earlier fault did not stop this search.
  useEffect(() => {
    dispatch(faultChanged(null));
  }, [dispatch]);

  useEffect(() => {
    if (!shouldSearch) return undefined;
    let isCurrent = true;
    reader.startTagSearch(epc, powerDbm).then(
      () => isCurrent && setIsSearching(true),
      // A failure to start also arrives as a fault or a disconnection.
      () => {}
    );

    return () => {
      isCurrent = false;
      reader.stopInventory();
      setIsSearching(false);
    };
  }, [epc, powerDbm, reader, shouldSearch]);

  useEffect(() => {
    if (!isSearching) return undefined;
    const filter = createSignalFilter();
    const unsubscribe = reader.onSearchRead(read => {
      filter.addRead(read.rssi);
      readSummaryRef.current = { rssi: read.rssi, readCount: readSummaryRef.current.readCount + 1 };
    });
    const timer = setInterval(
      () => setRssi(filter.takeSample(performance.now())),
      SAMPLE_INTERVAL_MS
    );
    keepAwake.activate();

    return () => {
      keepAwake.deactivate();
      clearInterval(timer);
      unsubscribe();
      setRssi(null);
    };
  }, [isSearching, keepAwake, reader]);

  return {
    isSearching,
    rssi,
    error,
    restart: () => dispatch(faultChanged(null)),
    getReadSummary: () => readSummaryRef.current,
  };
};
