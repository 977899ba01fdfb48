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

/** Never throws: a failure appears in `state.sync`. */
export const syncNow =
  () =>
  async (dispatch, getState, { syncEngine }) => {
    await syncEngine.syncNow();
  };
