import {
  fetchEntitlement,
  postPendingPurchase,
  postPurchase,
  reverifyEntitlement,
} from '../api/subscriptionApi';
import { SUBSCRIPTION_PHASE } from '../domain/entitlement';
import { getPaymentOutcome } from '../domain/purchaseRules';
import { entitlementReceived, pendingPurchaseReported } from '../reducers/subscriptionReducer';
import { selectEntitlement, selectUnreportedPlanId } from '../selectors/subscriptionSelectors';
import { subscribeToReconnection } from '../tasks';

export const PURCHASE_BOUND_CODE = 'purchase_bound_to_other_account';

const PAYMENT_FAILURE_PHASES = [SUBSCRIPTION_PHASE.GRACE_PERIOD, SUBSCRIPTION_PHASE.SUSPENDED];

/** Stores the response of `sendRequest`, unless a concurrent request has stored a newer one. */
const requestEntitlement =
  (sendRequest, body) =>
  async (dispatch, getState, { api, clock }) => {
    const initialEntitlement = selectEntitlement(getState());
    const entitlement = await sendRequest(api, body);

    const storedEntitlement = selectEntitlement(getState());
    const isStale =
      storedEntitlement !== initialEntitlement &&
      storedEntitlement.serverTime > entitlement.serverTime;
    if (!isStale) dispatch(entitlementReceived({ entitlement, deviceTime: clock.getTime() }));
  };

/** Has the server verify `purchase`. It stays unfinished in the store until it is recorded. */
export const submitPurchase =
  purchase =>
  async (dispatch, getState, { payments }) => {
    const finishPurchase = () => (purchase.isFinished ? null : payments.finishPurchase(purchase));
    try {
      await dispatch(
        requestEntitlement(postPurchase, { store: payments.getStore(), token: purchase.token })
      );
    } catch (error) {
      // The server has recorded it for its owner. Unfinished, it could block later purchases.
      if (error.code === PURCHASE_BOUND_CODE) await finishPurchase();
      throw error;
    }
    await finishPurchase();
  };

export const reportPendingPurchase = () => async (dispatch, getState) => {
  const planId = selectUnreportedPlanId(getState());
  if (planId === null) return;
  await dispatch(requestEntitlement(postPendingPurchase, { planId }));
  dispatch(pendingPurchaseReported());
};

/** Submits the purchases that are pending, or were paid but never reached the server. */
const recoverPurchases =
  () =>
  async (dispatch, getState, { payments }) => {
    await dispatch(reportPendingPurchase());
    const { purchases } = await payments.getStatus();
    const unfinishedPurchases = purchases.filter(purchase => !purchase.isFinished);
    await Promise.all(unfinishedPurchases.map(purchase => dispatch(submitPurchase(purchase))));
  };

/** Asks the server for the entitlement. Never rejects: resolves to whether the server answered. */
export const refreshSubscription = () => dispatch =>
  dispatch(requestEntitlement(fetchEntitlement)).then(
    () => true,
    () => false
  );

/** Has the server ask the stores now. */
export const reverifySubscription = () => requestEntitlement(reverifyEntitlement);

/**
 * Asks the server, then this phone's store, about a pending payment.
 * @returns {Promise<'paid' | 'pending' | 'unpaid'>}
 */
export const recheckPayment = () => async (dispatch, getState) => {
  const initialEntitlement = selectEntitlement(getState());
  const getOutcome = () => getPaymentOutcome(initialEntitlement, selectEntitlement(getState()));
  await dispatch(reverifySubscription());
  if (getOutcome() !== 'paid') await dispatch(recoverPurchases());
  return getOutcome();
};

/** Failures are ignored: the stored entitlement stays valid, and the next check repeats the work. */
const verifyInBackground = () => (dispatch, getState) => {
  const { renewalState } = selectEntitlement(getState()) ?? {};
  const thunks = [refreshSubscription(), recoverPurchases()];
  // A payment method is corrected in the store's own app, which creates no new purchase.
  if (PAYMENT_FAILURE_PHASES.includes(renewalState)) thunks.push(reverifySubscription());
  return Promise.allSettled(thunks.map(thunk => dispatch(thunk)));
};

/** Checks at launch, on each return to the foreground or to a network, and on a store's event. */
export const watchSubscription =
  () =>
  (dispatch, getState, { clock, network, payments }) => {
    const verifySubscription = () => dispatch(verifyInBackground());

    const stopFunctions = [
      clock.onChange(verifySubscription),
      payments.onChange(verifySubscription),
      subscribeToReconnection(network, verifySubscription),
    ];
    verifySubscription();

    return () => stopFunctions.forEach(stop => stop());
  };
