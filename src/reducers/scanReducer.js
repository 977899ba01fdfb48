export const scanReducer = (state = {}) => state;
