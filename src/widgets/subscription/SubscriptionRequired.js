import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { refreshSubscription } from '../../actions/subscriptionActions';
import { SUBSCRIPTION_PHASE } from '../../domain/entitlement';
import { useAsyncData, useSubscription } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { Button } from '../controls/Button';
import { EmptyState } from '../feedback/EmptyState';
import { LoadingState } from '../feedback/LoadingState';
import { PendingPaymentBanner } from './PendingPaymentBanner';
import { useEntitlementText } from './useEntitlementText';

/**
 * The content of a page that needs scan access. It asks the server first, because another phone
 * of the account may have subscribed.
 */
export const SubscriptionRequired = () => {
  const { t } = useTranslation('subscription');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { entitlement, phase } = useSubscription();
  const entitlementText = useEntitlementText(entitlement);
  const {
    data: hasServerAnswered,
    isLoading,
    reload,
  } = useAsyncData(useCallback(() => dispatch(refreshSubscription()), [dispatch]));

  if (isLoading) return <LoadingState message={t('required.checking')} />;

  if (!hasServerAnswered) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={t('required.offlineTitle')}
        message={t('required.offlineMessage')}
      >
        <Button icon="refresh" label={t('common:actions.retry')} onPress={reload} />
      </EmptyState>
    );
  }

  return (
    <>
      <PendingPaymentBanner />
      <EmptyState
        icon="lock-outline"
        title={t('required.title')}
        message={`${t(`phase.${phase}.message`, entitlementText)} ${t('freeFeatures')}`}
      >
        <Button
          label={t(phase === SUBSCRIPTION_PHASE.SUSPENDED ? 'required.open' : 'required.seePlans')}
          onPress={() => navigation.navigate(ROUTE.SUBSCRIPTION, { shouldReturnToScan: true })}
        />
      </EmptyState>
    </>
  );
};
