import { createSlice } from '@reduxjs/toolkit';

import { DEFAULT_POWER_DBM } from '../domain/readerPower';

const DISCONNECTED_STATE = {
  isConnected: false,
  // `{ name, attempt, attemptCount }` while a connection is being made.
  pendingConnection: null,
  // Errors are kept as `{ code, details }`.
  connectionError: null,
  fault: null,
  batteryPercent: null,
};

const readerSlice = createSlice({
  name: 'reader',
  initialState: {
    ...DISCONNECTED_STATE,
    // `{ id, name, lastConnected }`
    lastReader: null,
    powerDbm: DEFAULT_POWER_DBM,
    isLinkLost: false,
  },
  reducers: {
    connectionAttempted: (state, { payload: pendingConnection }) => {
      Object.assign(state, DISCONNECTED_STATE, { pendingConnection });
    },
    connectionOpened: (state, { payload: lastReader }) => {
      Object.assign(state, {
        lastReader,
        isConnected: true,
        pendingConnection: null,
        isLinkLost: false,
      });
    },
    connectionFailed: (state, { payload: connectionError }) => {
      Object.assign(state, DISCONNECTED_STATE, { connectionError });
    },
    connectionClosed: state => {
      Object.assign(state, DISCONNECTED_STATE, { isLinkLost: false });
    },
    linkLost: state => {
      Object.assign(state, DISCONNECTED_STATE, { isLinkLost: true });
    },
    linkLossDismissed: state => {
      state.isLinkLost = false;
    },
    batteryChanged: (state, { payload: batteryPercent }) => {
      state.batteryPercent = batteryPercent;
    },
    faultChanged: (state, { payload: fault }) => {
      state.fault = fault;
    },
    powerChanged: (state, { payload: powerDbm }) => {
      state.powerDbm = powerDbm;
    },
  },
});

export const {
  batteryChanged,
  connectionAttempted,
  connectionClosed,
  connectionFailed,
  connectionOpened,
  faultChanged,
  linkLossDismissed,
  linkLost,
  powerChanged,
} = readerSlice.actions;
export const readerReducer = readerSlice.reducer;
