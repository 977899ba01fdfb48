export const syncReducer = (state = {}) => state;
