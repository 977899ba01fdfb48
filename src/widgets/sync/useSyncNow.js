import { useAsyncAction, useServices } from '../../hooks';

/** Returns the props of a button that syncs at once. */
export const useSyncNow = () => {
  const { syncEngine } = useServices();
  const { isRunning, run } = useAsyncAction();
  return { isLoading: isRunning, onPress: () => run(() => syncEngine.syncNow()) };
};
