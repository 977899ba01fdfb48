import {
  getSubscriptionPhase,
  hasScanAccess,
  PLAN,
  STORE,
  SUBSCRIPTION_PHASE,
  SUBSCRIPTION_STATUS,
} from './entitlement';

const MONTHS_PER_YEAR = 12;
const CHARGING_RENEWAL_STATES = [SUBSCRIPTION_PHASE.RENEWING, SUBSCRIPTION_PHASE.SUSPENDED];

/** Returns the store that has been paid for the current period or can still charge, or null. */
export const getBillingStore = (entitlement, serverTime) => {
  const canCharge = CHARGING_RENEWAL_STATES.includes(entitlement?.renewalState);
  return canCharge || hasScanAccess(entitlement, serverTime) ? entitlement.store : null;
};

/** Returns the plan that the next renewal bills. */
export const getRenewalPlanId = entitlement => entitlement.nextPlanId ?? entitlement.planId;

/** Compares the entitlements from before and after a check of a pending payment. */
export const getPaymentOutcome = (previous, current) => {
  if (current.hasPendingPayment) return 'pending';
  if (current.status !== SUBSCRIPTION_STATUS.ACTIVE) return 'unpaid';
  // A plan change that was not paid leaves the old plan active.
  const hasSamePlan =
    previous?.status === SUBSCRIPTION_STATUS.ACTIVE &&
    getRenewalPlanId(previous) === getRenewalPlanId(current);
  return hasSamePlan ? 'unpaid' : 'paid';
};

const findAccountConflict = ({ phase, billingStore, store, hasPendingPayment }) => {
  if (billingStore !== null && billingStore !== store) return 'subscription_in_other_store';
  if (phase === SUBSCRIPTION_PHASE.SUSPENDED) return 'subscription_suspended';
  // The App Store never reports that a pending purchase was declined, so it can be repeated.
  const isPaymentOpen = phase === SUBSCRIPTION_PHASE.PENDING || hasPendingPayment;
  return isPaymentOpen && store === STORE.GOOGLE ? 'payment_already_pending' : null;
};

/** Returns whether an account in `phase`, billed by `billingStore`, can buy in `store`. */
export const canOfferPlans = account =>
  account.phase !== SUBSCRIPTION_PHASE.UNCONFIRMED && findAccountConflict(account) === null;

/**
 * Returns the error code of the reason why a purchase on this phone could bill the account twice,
 * or null. A plan change is safe only in the store account that owns the current plan.
 *
 * @param {object} entitlement A fresh answer of the server.
 * @param {{ store: string, status: string }} storeAccount This phone's store, and what it owns.
 */
export const findPurchaseConflict = (entitlement, { store, status }) => {
  const accountConflict = findAccountConflict({
    phase: getSubscriptionPhase(entitlement, entitlement.serverTime),
    billingStore: getBillingStore(entitlement, entitlement.serverTime),
    store,
    hasPendingPayment: entitlement.hasPendingPayment,
  });
  if (accountConflict) return accountConflict;
  if (status === SUBSCRIPTION_STATUS.PENDING) return 'payment_already_pending';

  const isOwnedElsewhere =
    entitlement.status === SUBSCRIPTION_STATUS.ACTIVE && status !== SUBSCRIPTION_STATUS.ACTIVE;
  return isOwnedElsewhere ? 'subscription_in_other_store_account' : null;
};

/** Returns the whole percentage that the yearly plan saves over twelve monthly payments. */
export const calculateYearlySaving = plans => {
  const [yearlyPlan, monthlyPlan] = [PLAN.YEARLY, PLAN.MONTHLY].map(planId =>
    plans.find(plan => plan.id === planId)
  );
  if (!yearlyPlan || !monthlyPlan) return 0;
  const monthlyTotal = monthlyPlan.price * MONTHS_PER_YEAR;
  return Math.max(0, Math.floor((100 * (monthlyTotal - yearlyPlan.price)) / monthlyTotal));
};
