export const selectAccount = state => state.account;

export const selectPendingReset = state => state.passwordReset.pendingReset;
