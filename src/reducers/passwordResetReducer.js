import { createSlice } from '@reduxjs/toolkit';

// This is persisted, because Android may kill the app while the user reads the mailed code.
const passwordResetSlice = createSlice({
  name: 'passwordReset',
  initialState: {
    /**
     * `mayBeUsed` is set once a confirmation has been sent before `expiresAt`.
     * @type {?{ email: string, requestId: string, expiresAt: number, mayBeUsed?: boolean }}
     */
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
