import { useDispatch } from 'react-redux';

import { syncNow } from '../../actions/syncActions';
import { useAsyncAction } from '../../hooks';

/** Returns the props of a button that syncs at once. */
export const useSyncNow = () => {
  const dispatch = useDispatch();
  const { isRunning, run } = useAsyncAction();
  return { isLoading: isRunning, onPress: () => run(() => dispatch(syncNow())) };
};
