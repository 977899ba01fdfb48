import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';

const NO_EPCS = new Set();

/** Holds the EPCs that are selected for one note. While it is active, Back only stops it. */
export const useRowSelection = () => {
  const [epcs, setEpcs] = useState(null);
  const isActive = epcs !== null;
  const stop = () => setEpcs(null);

  const toggleEpc = useCallback(
    epc =>
      setEpcs(currentEpcs => {
        const nextEpcs = new Set(currentEpcs);
        if (!nextEpcs.delete(epc)) nextEpcs.add(epc);
        return nextEpcs;
      }),
    []
  );

  usePreventRemove(isActive, stop);

  return {
    isActive,
    epcs: epcs ?? NO_EPCS,
    selectNone: () => setEpcs(NO_EPCS),
    addRows: rows => setEpcs(new Set([...epcs, ...rows.map(row => row.epc)])),
    toggleEpc,
    stop,
  };
};
