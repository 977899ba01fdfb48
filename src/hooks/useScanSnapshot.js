import { useSyncExternalStore } from 'react';

import { SESSION_STATUS } from '../domain/records';
import { isScanning } from '../domain/sessions';
import { useServices } from './useServices';

/** Returns the scanner's `ScanSnapshot`, or the part that `select` takes from it. */
export const useScanSnapshot = (select = snapshot => snapshot) => {
  const { scanner } = useServices();
  return useSyncExternalStore(scanner.onChange, () => select(scanner.getSnapshot()));
};

export const useIsScanning = () => useScanSnapshot(({ session }) => isScanning(session));

/** Returns the session that can be resumed, or `null`. */
export const usePausedSession = () =>
  useScanSnapshot(({ session }) => (session?.status === SESSION_STATUS.PAUSED ? session : null));
