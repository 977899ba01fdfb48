export const watchListStates =
  () =>
  (dispatch, getState, { listStateTracker }) => {
    listStateTracker.start();
    return () => listStateTracker.stop();
  };
