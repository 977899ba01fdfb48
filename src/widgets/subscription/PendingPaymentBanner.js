import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { recheckPayment } from '../../actions/subscriptionActions';
import { SUBSCRIPTION_PHASE, SUBSCRIPTION_STATUS } from '../../domain/entitlement';
import { useAsyncAction, useErrorToast, useSubscription, useToast } from '../../hooks';
import { Banner } from '../feedback/Banner';
import { useEntitlementText } from './useEntitlementText';

/** Renders nothing unless a payment is pending. */
export const PendingPaymentBanner = () => {
  const { t } = useTranslation('subscription');
  const showError = useErrorToast();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { entitlement, phase } = useSubscription();
  const entitlementText = useEntitlementText(entitlement);
  const check = useAsyncAction();
  const hasGrant = phase === SUBSCRIPTION_PHASE.PENDING;
  if (!hasGrant && !entitlement?.hasPendingPayment) return null;

  const getMessage = () => {
    if (hasGrant) return t('pendingPayment.message', entitlementText);
    const isPlanChange = entitlement.status === SUBSCRIPTION_STATUS.ACTIVE;
    return t(isPlanChange ? 'pendingPayment.planChange' : 'pendingPayment.noAccess');
  };

  const retryCheck = async () => {
    try {
      const outcome = await dispatch(recheckPayment());
      showToast(t(`pendingPayment.result.${outcome}`), { isError: outcome === 'unpaid' });
    } catch (error) {
      showError(error);
    }
  };

  return (
    <Banner
      icon="credit-card-clock-outline"
      title={t('pendingPayment.title')}
      message={getMessage()}
      action={{
        label: t('pendingPayment.retry'),
        isLoading: check.isRunning,
        onPress: () => check.run(retryCheck),
      }}
    />
  );
};
