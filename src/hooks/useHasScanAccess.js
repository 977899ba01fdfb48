import { useSelector } from 'react-redux';

import { selectHasScanAccess } from '../selectors/subscriptionSelectors';
import { useCurrentTime } from './useCurrentTime';

export const useHasScanAccess = () => {
  const now = useCurrentTime();
  return useSelector(state => selectHasScanAccess(state, now));
};
