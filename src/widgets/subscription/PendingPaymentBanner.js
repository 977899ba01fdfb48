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
  if (phase !== SUBSCRIPTION_PHASE.PENDING) return null;

  const retryCheck = async () => {
    try {
      const status = await dispatch(recheckPayment());
      showToast(t(`pendingPayment.result.${status}`), {
        isError: status === SUBSCRIPTION_STATUS.EXPIRED,
      });
    } catch (error) {
      showError(error);
    }
  };

  return (
    <Banner
      icon="credit-card-clock-outline"
      title={t('pendingPayment.title')}
      message={t('pendingPayment.message', entitlementText)}
      action={{
        label: t('pendingPayment.retry'),
        isLoading: check.isRunning,
        onPress: () => check.run(retryCheck),
      }}
    />
  );
};
