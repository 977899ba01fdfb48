import { createSlice } from '@reduxjs/toolkit';

import { recordsChanged } from './recordReducers';

const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: {
    permission: 'undetermined',
    hasScheduleFailed: false,
    // By reminder ID: the time of the latest occurrence that was dismissed on this phone.
    dismissedTimes: {},
  },
  reducers: {
    notificationsReconciled: (state, { payload: permission }) => {
      state.permission = permission;
      state.hasScheduleFailed = false;
    },
    scheduleFailed: state => {
      state.hasScheduleFailed = true;
    },
    occurrenceDismissed: (state, { payload: { reminderId, time } }) => {
      state.dismissedTimes[reminderId] = time;
    },
  },
  extraReducers: builder => {
    builder.addCase(recordsChanged, (state, { payload }) => {
      for (const id of payload.deletedIds) delete state.dismissedTimes[id];
    });
  },
});

export const { notificationsReconciled, occurrenceDismissed, scheduleFailed } =
  notificationsSlice.actions;
export const notificationsReducer = notificationsSlice.reducer;
