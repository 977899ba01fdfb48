import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { reverifySubscription } from '../../actions/subscriptionActions';
import { useAsyncData, useServices } from '../../hooks';

/**
 * Loads the store's plans while the phone is online. It also has the server ask the store again on
 * opening and on each return to the app, since the user may have changed something in the store.
 */
export const useStorefront = () => {
  const dispatch = useDispatch();
  const { appState, network, payments } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => network.onChange(setIsOnline), [network]);

  const plans = useAsyncData(
    useCallback(() => (isOnline ? payments.getPlans() : null), [isOnline, payments])
  );
  const { reload: reverify } = useAsyncData(
    useCallback(() => (isOnline ? dispatch(reverifySubscription()) : null), [dispatch, isOnline])
  );
  useEffect(() => appState.onChange(isActive => isActive && reverify()), [appState, reverify]);

  return {
    store: payments.getStore(),
    isOnline,
    plans: plans.data,
    isLoading: plans.isLoading,
    reload: plans.reload,
  };
};
