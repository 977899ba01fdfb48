import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { purchasePlan, restorePurchases } from '../../actions/purchaseActions';
import { useAsyncAction, useToast } from '../../hooks';
import { CANCELLED_CODE } from '../../tasks';

/** Runs purchase and restore. Closing the store's own dialog does not count as an error. */
export const usePurchases = () => {
  const { t } = useTranslation('subscription');
  const dispatch = useDispatch();
  const showToast = useToast();
  const purchasing = useAsyncAction();
  const restoring = useAsyncAction();
  const failedAction = [purchasing, restoring].find(
    ({ error }) => error && error.code !== CANCELLED_CODE
  );

  const runThunk = (action, thunk) =>
    action.run(async () => showToast(t(`purchaseResult.${await dispatch(thunk)}`)));

  return {
    startPurchase: planId => runThunk(purchasing, purchasePlan(planId)),
    startRestore: () => runThunk(restoring, restorePurchases()),
    isPurchasing: purchasing.isRunning,
    isRestoring: restoring.isRunning,
    error: failedAction?.error ?? null,
    clearError: () => failedAction?.clearError(),
  };
};
