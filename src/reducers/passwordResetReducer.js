import { createSlice } from '@reduxjs/toolkit';

// This is persisted, because Android may kill the app while the user reads the mailed code.
const passwordResetSlice = createSlice({
  name: 'passwordReset',
  initialState: {
    /** @type {{ email: string, requestId: string, expiresAt: number } | null} */
    pendingReset: null,
  },
  reducers: {
    pendingResetChanged: (state, { payload }) => {
      state.pendingReset = payload;
    },
  },
});

export const { pendingResetChanged } = passwordResetSlice.actions;
export const passwordResetReducer = passwordResetSlice.reducer;
