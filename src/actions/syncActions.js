import { syncStatusChanged } from '../reducers/syncReducer';

export const watchSync =
  () =>
  (dispatch, getState, { syncEngine }) => {
    dispatch(syncStatusChanged(syncEngine.getStatus()));
    const unsubscribe = syncEngine.onStatusChange(status => dispatch(syncStatusChanged(status)));
    syncEngine.start();

    return () => {
      unsubscribe();
      return syncEngine.stop();
    };
  };
