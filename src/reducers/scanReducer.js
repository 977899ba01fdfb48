import { createSlice } from '@reduxjs/toolkit';

const scanSlice = createSlice({
  name: 'scan',
  /** @type {{ progress: ?import('../scanning/createScanner').ScanProgress }} */
  initialState: { progress: null },
  reducers: {
    scanProgressChanged: (state, { payload }) => {
      state.progress = payload;
    },
  },
});

export const { scanProgressChanged } = scanSlice.actions;
export const scanReducer = scanSlice.reducer;
