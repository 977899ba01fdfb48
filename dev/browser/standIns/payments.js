export const createPaymentsStandIn = () => ({});
