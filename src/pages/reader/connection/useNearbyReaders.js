import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { scanForReaders } from '../../../actions/readerActions';
import { READER_ERROR } from '../../../bluetooth';
import { useAsyncData, useServices } from '../../../hooks';

// A reader advertises many times a second, with a signal that varies by a few dB.
const MIN_RSSI_CHANGE_DB = 5;

/** Rows keep their order, so that none moves under the user's thumb. */
const mergeReader = (readers, nearbyReader) => {
  const known = readers.find(({ id }) => id === nearbyReader.id);
  if (!known) return [...readers, nearbyReader];
  const hasChanged =
    known.name !== nearbyReader.name ||
    Math.abs(known.rssi - nearbyReader.rssi) >= MIN_RSSI_CHANGE_DB;
  return hasChanged ? readers.map(entry => (entry === known ? nearbyReader : entry)) : readers;
};

/** Scans on mount, and again whenever the cause of a failure may have been removed. */
export const useNearbyReaders = () => {
  const dispatch = useDispatch();
  const { appState, reader } = useServices();
  const [readers, setReaders] = useState([]);
  // Each new object starts a scan.
  const [request, setRequest] = useState({ shouldPrompt: true });

  const runScan = useCallback(
    ({ signal }) => {
      setReaders([]);
      const onReader = nearbyReader => setReaders(current => mergeReader(current, nearbyReader));
      return dispatch(scanForReaders({ ...request, onReader, signal }));
    },
    [dispatch, request]
  );
  const { isLoading, error } = useAsyncData(runScan);

  useEffect(() => {
    if (!error) return undefined;
    // Android's permission dialog backgrounds the app, so a prompt on return would never end.
    const scanWithoutPrompt = () => setRequest({ shouldPrompt: false });
    if (error.code === READER_ERROR.BLUETOOTH_OFF) return reader.onBluetoothOn(scanWithoutPrompt);
    return appState.onChange(isActive => {
      if (isActive) scanWithoutPrompt();
    });
  }, [appState, error, reader]);

  return {
    readers,
    error,
    isSearching: isLoading,
    searchAgain: () => setRequest({ shouldPrompt: true }),
  };
};
