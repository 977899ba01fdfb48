export const subscriptionReducer = (state = {}) => state;
