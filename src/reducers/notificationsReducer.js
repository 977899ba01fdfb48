import { createSlice } from '@reduxjs/toolkit';

import { recordsChanged } from './recordReducers';

const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: {
    permission: 'undetermined',
    isExactAlarmDenied: false,
    hasScheduleFailed: false,
    // By reminder ID: `{ time, scheduledAt }` of the latest occurrence dismissed on this phone.
    dismissals: {},
  },
  reducers: {
    notificationsReconciled: (state, { payload: { permission, isExactAlarmDenied } }) => {
      state.permission = permission;
      state.isExactAlarmDenied = isExactAlarmDenied;
      state.hasScheduleFailed = false;
    },
    scheduleFailed: state => {
      state.hasScheduleFailed = true;
    },
    occurrenceDismissed: (state, { payload: { reminder, time } }) => {
      state.dismissals[reminder.id] = { time, scheduledAt: reminder.scheduledAt };
    },
  },
  extraReducers: builder => {
    builder.addCase(recordsChanged, (state, { payload }) => {
      for (const id of payload.deletedIds) delete state.dismissals[id];
    });
  },
});

export const { notificationsReconciled, occurrenceDismissed, scheduleFailed } =
  notificationsSlice.actions;
export const notificationsReducer = notificationsSlice.reducer;
