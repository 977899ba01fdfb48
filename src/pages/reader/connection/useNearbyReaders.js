import { useCallback, useEffect, useState } from 'react';

import { READER_ERROR } from '../../../bluetooth';
import { AppError } from '../../../domain/AppError';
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
  const { appState, permissions, reader } = useServices();
  const [readers, setReaders] = useState([]);
  // Each new object starts a scan.
  const [request, setRequest] = useState({ shouldPrompt: true });

  const runScan = useCallback(
    async ({ signal }) => {
      setReaders([]);
      const { checkBluetooth, requestBluetooth } = permissions;
      const status = await (request.shouldPrompt ? requestBluetooth() : checkBluetooth());
      if (status !== 'granted') {
        throw new AppError(READER_ERROR.PERMISSION_DENIED, `The Bluetooth permission is ${status}`);
      }
      const onReader = nearbyReader => setReaders(current => mergeReader(current, nearbyReader));
      await reader.scan({ onReader, signal });
    },
    [permissions, reader, request]
  );
  const { isLoading, error } = useAsyncData(runScan);

  useEffect(() => {
    if (!error) return undefined;
    // Android's permission dialog backgrounds the app, so a prompt on return would never end.
    const scanWithoutPrompt = isReady => isReady && setRequest({ shouldPrompt: false });
    return error.code === READER_ERROR.BLUETOOTH_OFF
      ? reader.onBluetoothChange(scanWithoutPrompt)
      : appState.onChange(scanWithoutPrompt);
  }, [appState, error, reader]);

  return {
    readers,
    error,
    isSearching: isLoading,
    searchAgain: () => setRequest({ shouldPrompt: true }),
  };
};
