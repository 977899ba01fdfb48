import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SUBSCRIPTION_PHASE } from '../../domain/entitlement';
import { canOfferPlans, getRenewalPlanId } from '../../domain/purchaseRules';
import { useSubscription } from '../../hooks';
import { Banner, Button, Page, PageHeader } from '../../widgets';
import {
  ManageSubscriptionButton,
  PendingPaymentBanner,
  SubscriptionRequired,
} from '../../widgets/subscription';
import { OfferPanel } from './OfferPanel';
import { PendingSteps } from './PendingSteps';
import { PlanPicker } from './PlanPicker';
import { PlansPlaceholder } from './PlansPlaceholder';
import { PurchaseButton } from './PurchaseButton';
import { PurchaseErrorSheet } from './PurchaseErrorSheet';
import { StatusPanel } from './StatusPanel';
import { SubscriptionLinks } from './SubscriptionLinks';
import { usePurchases } from './usePurchases';
import { useStorefront } from './useStorefront';

const { CANCELLED, GRACE_PERIOD, NONE, PENDING, RENEWAL_DUE, RENEWING, SUSPENDED, UNKNOWN } =
  SUBSCRIPTION_PHASE;
const PAID_PHASES = [RENEWING, RENEWAL_DUE, CANCELLED, GRACE_PERIOD];
const PHASES_WITH_STORE_ACTION = [CANCELLED, GRACE_PERIOD, SUSPENDED];

/** With `route.params.shouldReturnToScan`, it leads back to the check once the account has access. */
export const SubscriptionPage = ({ navigation, route }) => {
  const { t } = useTranslation('subscription');
  const { entitlement, phase, billingStore } = useSubscription();
  const storefront = useStorefront();
  const purchases = usePurchases();
  const [chosenPlanId, setChosenPlanId] = useState(null);

  const billingStoreText = billingStore && { store: t(`store.${billingStore}`) };
  const getSubtitle = () => {
    if (billingStore) return t('billedThrough', billingStoreText);
    return phase === NONE ? t('phase.none.summary') : null;
  };

  const header = <PageHeader title={t('title')} subtitle={getSubtitle()} />;
  if (phase === UNKNOWN) {
    return (
      <Page header={header}>
        <SubscriptionRequired />
      </Page>
    );
  }

  const { plans, store } = storefront;
  const { hasPendingPayment } = entitlement;
  const hasOffer = canOfferPlans({ phase, billingStore, store, hasPendingPayment });
  const paidEntitlement = PAID_PHASES.includes(phase) ? entitlement : null;
  const renewalPlanId = paidEntitlement && getRenewalPlanId(paidEntitlement);
  const selectedPlan =
    plans?.find(({ id }) => id === (chosenPlanId ?? renewalPlanId)) ?? plans?.[0];

  const isSwitch = Boolean(paidEntitlement && selectedPlan && selectedPlan.id !== renewalPlanId);
  const isPurchaseNext = hasOffer && (isSwitch || !paidEntitlement);

  const renderPrimaryAction = () => {
    if (isPurchaseNext) {
      return (
        <PurchaseButton
          plan={selectedPlan}
          isSwitch={isSwitch}
          storefront={storefront}
          purchases={purchases}
        />
      );
    }
    if (route.params?.shouldReturnToScan && (paidEntitlement || phase === PENDING)) {
      return (
        <Button icon="play" label={t('continueToCheck')} onPress={() => navigation.goBack()} />
      );
    }
    return (
      <ManageSubscriptionButton
        variant={PHASES_WITH_STORE_ACTION.includes(phase) ? 'primary' : 'secondary'}
        label={t([`phase.${phase}.action`, 'manage'])}
      />
    );
  };

  return (
    <Page header={header} primaryAction={renderPrimaryAction()}>
      <PendingPaymentBanner />
      {phase === NONE ? <OfferPanel /> : <StatusPanel entitlement={entitlement} phase={phase} />}
      {billingStore && billingStore !== store ? (
        <Banner
          tone="extra"
          title={paidEntitlement ? t('otherStore.title') : null}
          message={t('otherStore.message', billingStoreText)}
        />
      ) : null}
      {phase === PENDING && !hasOffer ? <PendingSteps entitlement={entitlement} /> : null}
      {hasOffer && selectedPlan ? (
        <PlanPicker
          plans={plans}
          selectedPlan={selectedPlan}
          paidEntitlement={paidEntitlement}
          store={store}
          isDisabled={purchases.isPurchasing}
          onSelect={setChosenPlanId}
        />
      ) : null}
      {hasOffer && !selectedPlan ? <PlansPlaceholder storefront={storefront} /> : null}
      <SubscriptionLinks purchases={purchases} hasManageLink={isPurchaseNext} />
      <PurchaseErrorSheet error={purchases.error} onClose={purchases.clearError} />
    </Page>
  );
};
