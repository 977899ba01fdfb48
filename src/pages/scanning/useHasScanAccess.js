import { useSelector } from 'react-redux';

import { useCurrentTime } from '../../hooks';
import { selectHasScanAccess } from '../../selectors/subscriptionSelectors';

export const useHasScanAccess = () => {
  const now = useCurrentTime();
  return useSelector(state => selectHasScanAccess(state, now));
};
