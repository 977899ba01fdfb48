export const createSheetClientStandIn = () => ({});
