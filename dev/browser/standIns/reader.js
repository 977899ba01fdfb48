export const createReaderStandIn = () => ({});
