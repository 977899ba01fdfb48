import { AppError } from '../domain/AppError';
import { SUBSCRIPTION_STATUS } from '../domain/entitlement';
import { findPurchaseConflict, getRenewalPlanId } from '../domain/purchaseRules';
import { pendingPurchaseStarted } from '../reducers/subscriptionReducer';
import { selectEntitlement } from '../selectors/subscriptionSelectors';
import {
  PURCHASE_BOUND_CODE,
  reportPendingPurchase,
  reverifySubscription,
  submitPurchase,
} from './subscriptionActions';

const { ACTIVE, EXPIRED, PENDING } = SUBSCRIPTION_STATUS;

const REFUSAL_CODES = [PURCHASE_BOUND_CODE, 'purchase_invalid'];

/** Includes expired transactions that are unfinished, which StoreKit would return for a purchase. */
const submitOwnedPurchases = purchases => async dispatch => {
  for (const purchase of purchases) {
    if (purchase.status !== EXPIRED) {
      await dispatch(submitPurchase(purchase));
    } else if (!purchase.isFinished) {
      // An expired purchase bills nobody, so its refusal is no reason to stop.
      await dispatch(submitPurchase(purchase)).catch(error => {
        if (!REFUSAL_CODES.includes(error.code)) throw error;
      });
    }
  }
};

/** @param {object | null} purchase Null for a pending purchase that has no token. */
const confirmPurchase = (planId, purchase) => async dispatch => {
  if (!purchase) dispatch(pendingPurchaseStarted(planId));
  try {
    await dispatch(purchase ? submitPurchase(purchase) : reportPendingPurchase());
  } catch (error) {
    if (error.code === PURCHASE_BOUND_CODE) throw error;
    const message = `The server did not record the purchase of planId ${planId}: ${error.code}`;
    throw new AppError('purchase_unconfirmed', message, { cause: error });
  }
};

/**
 * Buys `planId`, replacing the current plan if there is one.
 * @returns {Promise<'subscribed' | 'switched' | 'pending'>}
 */
export const purchasePlan =
  planId =>
  async (dispatch, getState, { account, payments }) => {
    // No money moves until the server is known to be reachable and has seen every earlier purchase.
    await dispatch(reverifySubscription());
    const { status, purchases } = await payments.getStatus();
    await dispatch(submitOwnedPurchases(purchases));

    const entitlement = selectEntitlement(getState());
    const isSubscribed = entitlement.status === ACTIVE;
    if (isSubscribed && getRenewalPlanId(entitlement) === planId) return 'subscribed';
    const conflictCode = findPurchaseConflict(entitlement, { store: payments.getStore(), status });
    if (conflictCode) {
      throw new AppError(conflictCode, `A purchase of planId ${planId} could bill twice`);
    }

    const replacedPurchase = isSubscribed ? purchases.find(owned => owned.status === ACTIVE) : null;
    const purchase = await payments.purchase(planId, { accountId: account.id, replacedPurchase });
    await dispatch(confirmPurchase(planId, purchase));

    if (!purchase || purchase.status === PENDING) return 'pending';
    // StoreKit can answer with an old, unfinished transaction instead of making a purchase.
    if (selectEntitlement(getState()).status !== ACTIVE) {
      throw new AppError('store_failed', `The purchase of planId ${planId} is not active`);
    }
    return isSubscribed ? 'switched' : 'subscribed';
  };

/**
 * Binds the purchases of this phone's store account to the signed-in account.
 * @returns {Promise<'restored' | 'stillPending'>}
 */
export const restorePurchases =
  () =>
  async (dispatch, getState, { payments }) => {
    // This fails first when offline, where StoreKit would report a cancellation by the user.
    await dispatch(reverifySubscription());
    const { status, purchases } = await payments.restore();
    await dispatch(submitOwnedPurchases(purchases));
    await dispatch(reportPendingPurchase());
    const entitlement = selectEntitlement(getState());
    if (entitlement.hasPendingPayment) return 'stillPending';
    if (status === ACTIVE && entitlement.status === ACTIVE) return 'restored';
    throw new AppError(
      'nothing_to_restore',
      `No purchase is active; the store status is ${status}`
    );
  };
