export const watchSubscription = () => () => () => {};
