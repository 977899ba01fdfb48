export const selectPendingReset = state => state.passwordReset.pendingReset;
