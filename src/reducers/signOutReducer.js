import { createSlice } from '@reduxjs/toolkit';

const signOutSlice = createSlice({
  name: 'signOut',
  initialState: {
    /** @type {'expired' | 'deleted' | 'lost' | null} What Sign in explains. */
    reason: null,
  },
  reducers: {
    signOutReasonChanged: (state, { payload }) => {
      state.reason = payload;
    },
  },
});

export const { signOutReasonChanged } = signOutSlice.actions;
export const signOutReducer = signOutSlice.reducer;
