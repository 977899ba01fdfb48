import { useSelector } from 'react-redux';

import {
  selectBillingStore,
  selectEntitlement,
  selectSubscriptionPhase,
} from '../selectors/subscriptionSelectors';
import { useCurrentTime } from './useCurrentTime';

/** Returns the server's last entitlement and what it means now, updated as time passes. */
export const useSubscription = () => {
  const now = useCurrentTime();
  return {
    entitlement: useSelector(selectEntitlement),
    phase: useSelector(state => selectSubscriptionPhase(state, now)),
    billingStore: useSelector(state => selectBillingStore(state, now)),
  };
};
