import {
  fetchEntitlement,
  postPendingPurchase,
  postPurchase,
  reverifyEntitlement,
} from '../api/subscriptionApi';
import { SUBSCRIPTION_PHASE, SUBSCRIPTION_STATUS } from '../domain/entitlement';
import { entitlementReceived, pendingPurchaseReported } from '../reducers/subscriptionReducer';
import { selectEntitlement, selectUnreportedPlanId } from '../selectors/subscriptionSelectors';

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

/** Has the server verify `purchase`. It stays unfinished in the store until that succeeds. */
export const submitPurchase =
  purchase =>
  async (dispatch, getState, { payments }) => {
    await dispatch(
      requestEntitlement(postPurchase, { store: payments.getStore(), token: purchase.token })
    );
    if (!purchase.isFinished) await payments.finishPurchase(purchase);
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

/** Asks the server, then this phone's store, about a pending payment. Resolves to the status. */
export const recheckPayment = () => async (dispatch, getState) => {
  const getStatus = () => selectEntitlement(getState()).status;
  await dispatch(reverifySubscription());
  if (getStatus() !== SUBSCRIPTION_STATUS.ACTIVE) await dispatch(recoverPurchases());
  return getStatus();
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
    let wasOnline = true;

    const stopFunctions = [
      clock.onChange(verifySubscription),
      payments.onChange(verifySubscription),
      network.onChange(isOnline => {
        if (isOnline && !wasOnline) verifySubscription();
        wasOnline = isOnline;
      }),
    ];
    verifySubscription();

    return () => stopFunctions.forEach(stop => stop());
  };
