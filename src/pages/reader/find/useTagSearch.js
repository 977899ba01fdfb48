import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { createSignalFilter } from '../../../domain/signalStrength';
import { useServices } from '../../../hooks';

const SAMPLE_INTERVAL_MS = 100;

/**
 * Searches for `epc` while `isEnabled`, the page is focused and the app is in the foreground.
 * `rssi` is the smoothed signal, or `null` without one. A fault ends the search until `restart()`.
 */
export const useTagSearch = (epc, isEnabled) => {
  const { appState, keepAwake, reader } = useServices();
  const isFocused = useIsFocused();
  const [isAppActive, setIsAppActive] = useState(true);
  const [isSearching, setIsSearching] = useState(false);
  const [rssi, setRssi] = useState(null);
  const [error, setError] = useState(null);
  const readSummaryRef = useRef({ rssi: null, readCount: 0 });
  const shouldSearch = isEnabled && isFocused && isAppActive && !error;

  useEffect(() => appState.onChange(setIsAppActive), [appState]);

  useEffect(() => {
    if (!shouldSearch) return undefined;
    let isCurrent = true;
    const unsubscribe = reader.onFault(setError);
    reader.startTagSearch(epc).then(
      () => isCurrent && setIsSearching(true),
      // A failure to start also arrives as a fault or a disconnection.
      () => {}
    );

    return () => {
      isCurrent = false;
      unsubscribe();
      reader.stopInventory();
      setIsSearching(false);
    };
  }, [epc, reader, shouldSearch]);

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
    restart: () => setError(null),
    getReadSummary: () => readSummaryRef.current,
  };
};
