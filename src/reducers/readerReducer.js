export const readerReducer = (state = { lastReader: null, powerDbm: 30 }) => state;
