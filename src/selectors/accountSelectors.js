export const selectPendingReset = state => state.passwordReset.pendingReset;

export const selectSignOutReason = state => state.signOut.reason;
