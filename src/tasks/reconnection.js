/** Calls `listener` each time that a lost connection returns. Returns the unsubscribe function. */
export const subscribeToReconnection = (network, listener) => {
  // `onChange` first reports the current state, which is not a reconnection.
  let wasOnline = true;
  return network.onChange(isOnline => {
    if (isOnline && !wasOnline) listener();
    wasOnline = isOnline;
  });
};
