export const watchReader = () => () => () => {};
