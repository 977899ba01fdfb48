export const selectPendingChangeCount = () => 0;
