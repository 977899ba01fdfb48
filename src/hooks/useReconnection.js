import { useEffect } from 'react';

import { useServices } from './useServices';

/** While `isEnabled`, calls `onReconnect` each time that a lost connection returns. */
export const useReconnection = (isEnabled, onReconnect) => {
  const { network } = useServices();

  useEffect(() => {
    if (!isEnabled) return undefined;
    // The listener first receives the current state, which is not a reconnection.
    let wasOnline = true;
    return network.onChange(isOnline => {
      if (isOnline && !wasOnline) onReconnect();
      wasOnline = isOnline;
    });
  }, [isEnabled, network, onReconnect]);
};
