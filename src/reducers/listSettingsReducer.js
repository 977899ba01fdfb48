import { createSlice } from '@reduxjs/toolkit';

import { recordsChanged } from './recordReducers';

/** How this phone counts each list. */
const listSettingsSlice = createSlice({
  name: 'listSettings',
  initialState: { isByLocationByListId: {} },
  reducers: {
    byLocationChanged: (state, { payload: { listId, isByLocation } }) => {
      state.isByLocationByListId[listId] = isByLocation;
    },
  },
  extraReducers: builder => {
    builder.addCase(recordsChanged, (state, { payload }) => {
      for (const id of payload.deletedIds) delete state.isByLocationByListId[id];
    });
  },
});

export const { byLocationChanged } = listSettingsSlice.actions;
export const listSettingsReducer = listSettingsSlice.reducer;
