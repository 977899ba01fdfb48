import { useEffect } from 'react';

import { subscribeToReconnection } from '../tasks';
import { useServices } from './useServices';

/** While `isEnabled`, calls `onReconnect` each time that a lost connection returns. */
export const useReconnection = (isEnabled, onReconnect) => {
  const { network } = useServices();

  useEffect(
    () => (isEnabled ? subscribeToReconnection(network, onReconnect) : undefined),
    [isEnabled, network, onReconnect]
  );
};
