import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { createSignalFilter } from '../../../domain/signalStrength';
import { useIsAppActive, useServices } from '../../../hooks';
import { faultChanged } from '../../../reducers/readerReducer';
import { selectReaderFault } from '../../../selectors/readerSelectors';

const SAMPLE_INTERVAL_MS = 100;
const RECENT_READ_PERIOD_MS = 1000;

/** Returns the strongest of the tags that answered last, which is the one that the meter shows. */
const findNearestTag = tags => {
  const lastReadAt = Math.max(...tags.map(({ readAt }) => readAt));
  return tags
    .filter(({ readAt }) => lastReadAt - readAt <= RECENT_READ_PERIOD_MS)
    .sort((first, second) => second.rssi - first.rssi)[0];
};

/**
 * Searches for `epc` while `isEnabled`, the page is focused and the app is in the foreground.
 * `rssi` is the smoothed signal, or `null` without one. A fault ends the search until `restart()`
 * or a new connection.
 *
 * With `countedEpcs`, `epc` is a GTIN, and the search is for any other tag of that product.
 */
export const useTagSearch = ({ epc, countedEpcs, powerDbm, isEnabled }) => {
  const dispatch = useDispatch();
  const { keepAwake, reader } = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [isSearching, setIsSearching] = useState(false);
  const [rssi, setRssi] = useState(null);
  const error = useSelector(selectReaderFault);
  const [tagsByEpc] = useState(() => new Map());
  const isProduct = Boolean(countedEpcs);
  const shouldSearch = isEnabled && isFocused && isAppActive && !error;

  // An earlier fault did not stop this search.
  useEffect(() => {
    dispatch(faultChanged(null));
  }, [dispatch]);

  useEffect(() => {
    if (!shouldSearch) return undefined;
    let isCurrent = true;
    const starting = isProduct
      ? reader.startProductSearch(epc, powerDbm)
      : reader.startTagSearch(epc, powerDbm);
    starting.then(
      () => isCurrent && setIsSearching(true),
      // A failure to start also arrives as a fault or a disconnection.
      () => {}
    );

    return () => {
      isCurrent = false;
      reader.stopInventory();
      setIsSearching(false);
    };
  }, [epc, isProduct, powerDbm, reader, shouldSearch]);

  useEffect(() => {
    if (!isSearching) return undefined;
    const filter = createSignalFilter();
    const unsubscribe = reader.onSearchRead(read => {
      if (countedEpcs?.has(read.epc)) return;
      filter.addRead(read.rssi);
      const readCount = (tagsByEpc.get(read.epc)?.readCount ?? 0) + 1;
      tagsByEpc.set(read.epc, { ...read, readCount, readAt: performance.now() });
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
  }, [countedEpcs, isSearching, keepAwake, reader, tagsByEpc]);

  return {
    isSearching,
    rssi,
    error,
    restart: () => dispatch(faultChanged(null)),
    /** Returns the `epc`, `rssi` and `readCount` that marking the item as found records. */
    getFind: () => findNearestTag([...tagsByEpc.values()]) ?? { epc, rssi: null, readCount: 0 },
  };
};
