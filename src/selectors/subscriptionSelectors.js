import { getSubscriptionPhase, hasScanAccess } from '../domain/entitlement';
import { getBillingStore } from '../domain/purchaseRules';

export const selectEntitlement = state => state.subscription.entitlement;

export const selectUnreportedPlanId = state => state.subscription.unreportedPlanId;

/** Here and below, `now` is the device's time in ms. */
const selectServerTime = (state, now) => now + state.subscription.clockOffsetMs;

export const selectHasScanAccess = (state, now) =>
  hasScanAccess(selectEntitlement(state), selectServerTime(state, now));

export const selectSubscriptionPhase = (state, now) =>
  getSubscriptionPhase(selectEntitlement(state), selectServerTime(state, now));

export const selectBillingStore = (state, now) =>
  getBillingStore(selectEntitlement(state), selectServerTime(state, now));
