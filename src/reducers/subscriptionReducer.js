import { createSlice } from '@reduxjs/toolkit';

const subscriptionSlice = createSlice({
  name: 'subscription',
  initialState: {
    /** The server's last answer, which the phone honours offline. */
    entitlement: null,
    /** Server time minus device time, so that a wrong device clock does not move `accessUntil`. */
    clockOffsetMs: 0,
    /** The plan of a pending App Store purchase that the server has not heard of yet. */
    unreportedPlanId: null,
  },
  reducers: {
    entitlementReceived: (state, { payload: { entitlement, deviceTime } }) => {
      state.entitlement = entitlement;
      state.clockOffsetMs = entitlement.serverTime - deviceTime;
    },
    pendingPurchaseStarted: (state, { payload: planId }) => {
      state.unreportedPlanId = planId;
    },
    pendingPurchaseReported: state => {
      state.unreportedPlanId = null;
    },
  },
});

export const { entitlementReceived, pendingPurchaseReported, pendingPurchaseStarted } =
  subscriptionSlice.actions;

export const subscriptionReducer = subscriptionSlice.reducer;
