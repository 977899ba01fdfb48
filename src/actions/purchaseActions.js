import { AppError } from '../domain/AppError';
import { SUBSCRIPTION_STATUS } from '../domain/entitlement';
import { findPurchaseConflict } from '../domain/purchaseRules';
import { pendingPurchaseStarted } from '../reducers/subscriptionReducer';
import { selectEntitlement } from '../selectors/subscriptionSelectors';
import { reportPendingPurchase, reverifySubscription, submitPurchase } from './subscriptionActions';

const { ACTIVE, EXPIRED, NONE } = SUBSCRIPTION_STATUS;

export const loadPlans =
  () =>
  (dispatch, getState, { payments }) =>
    payments.getPlans();

/** Submits the active and pending ones of `purchases`, and resolves to the new entitlement. */
const submitCurrentPurchases = purchases => async (dispatch, getState) => {
  for (const purchase of purchases) {
    if (purchase.status !== EXPIRED) await dispatch(submitPurchase(purchase));
  }
  return selectEntitlement(getState());
};

/** @param {object | null} purchase Null for a pending purchase that has no token. */
const confirmPurchase = (planId, purchase) => async dispatch => {
  if (!purchase) dispatch(pendingPurchaseStarted(planId));
  try {
    await dispatch(purchase ? submitPurchase(purchase) : reportPendingPurchase());
  } catch (error) {
    const message = `The server did not record the purchase of planId ${planId}: ${error.code}`;
    throw new AppError('purchase_unconfirmed', message, { cause: error });
  }
};

/** Buys `planId`, replacing the current plan if there is one, and resolves to the entitlement. */
export const purchasePlan =
  planId =>
  async (dispatch, getState, { account, payments }) => {
    // No money moves until the server is known to be reachable and has seen every earlier purchase.
    await dispatch(reverifySubscription());
    const { status, purchases } = await payments.getStatus();
    const entitlement = await dispatch(submitCurrentPurchases(purchases));

    const renewalPlanId = entitlement.nextPlanId ?? entitlement.planId;
    if (entitlement.status === ACTIVE && renewalPlanId === planId) return entitlement;
    const conflictCode = findPurchaseConflict(entitlement, { store: payments.getStore(), status });
    if (conflictCode) {
      throw new AppError(conflictCode, `A purchase of planId ${planId} could bill twice`);
    }

    const purchase = await payments.purchase(planId, {
      accountId: account.id,
      replacedPurchase: purchases.find(candidate => candidate.status === ACTIVE),
    });
    await dispatch(confirmPurchase(planId, purchase));
    return selectEntitlement(getState());
  };

/** Binds the purchases of this phone's store account, and resolves to the entitlement. */
export const restorePurchases =
  () =>
  async (dispatch, getState, { payments }) => {
    const { status, purchases } = await payments.restore();
    if (status === NONE || status === EXPIRED) {
      throw new AppError('nothing_to_restore', `The store reports status ${status}`);
    }
    return dispatch(submitCurrentPurchases(purchases));
  };
