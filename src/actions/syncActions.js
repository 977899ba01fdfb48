export const watchSync = () => () => () => {};
