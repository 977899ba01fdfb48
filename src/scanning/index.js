export const createScanner = () => ({});
