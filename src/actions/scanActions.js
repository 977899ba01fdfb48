export const watchScanSession = () => () => () => {};
