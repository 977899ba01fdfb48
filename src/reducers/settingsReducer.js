import { createSlice } from '@reduxjs/toolkit';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    theme: 'system',
    // The app follows `deviceLanguage` until the user chooses a language.
    language: null,
    deviceLanguage: 'en',
    notificationsOn: true,
    isScanSoundOn: true,
    isFindSoundOn: true,
    isFindVibrationOn: true,
  },
  reducers: {
    settingsChanged: (state, { payload }) => {
      Object.assign(state, payload);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;
