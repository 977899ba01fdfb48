export const signOut =
  () =>
  (dispatch, getState, { account }) =>
    account.changeCredentials(null);
