import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PLAN, SUBSCRIPTION_PHASE } from '../../domain/entitlement';
import { calculateYearlySaving, getRenewalPlanId } from '../../domain/purchaseRules';
import { Banner, SectionHeader, Typography } from '../../widgets';
import { useEntitlementText } from '../../widgets/subscription';
import { PlanCard } from './PlanCard';

/**
 * The plans, and the terms that both stores require beside them.
 *
 * @param {object} props
 * @param {object | null} props.paidEntitlement The entitlement, while a paid plan is running.
 */
export const PlanPicker = ({
  plans,
  selectedPlan,
  paidEntitlement,
  store,
  isDisabled,
  onSelect,
}) => {
  const { t } = useTranslation('subscription');
  const entitlementText = useEntitlementText(paidEntitlement);
  const title = t(paidEntitlement ? 'plan.change' : 'plan.choose');
  const isSwitch = paidEntitlement && selectedPlan.id !== getRenewalPlanId(paidEntitlement);
  const isCancelled = !isSwitch && paidEntitlement?.renewalState === SUBSCRIPTION_PHASE.CANCELLED;

  const getCaption = planId => {
    if (planId === paidEntitlement?.planId) return t('plan.current');
    if (planId === paidEntitlement?.nextPlanId) return t('plan.starts', entitlementText);
    return t(`plan.${planId}.billing`);
  };

  return (
    <>
      <SectionHeader title={title} />
      <View role="radiogroup" aria-label={title} style={styles.plans}>
        {plans.map(plan => (
          <PlanCard
            key={plan.id}
            plan={plan}
            caption={getCaption(plan.id)}
            savingPercent={plan.id === PLAN.YEARLY ? calculateYearlySaving(plans) : 0}
            isSelected={plan === selectedPlan}
            isDisabled={isDisabled}
            onPress={() => onSelect(plan.id)}
          />
        ))}
      </View>
      {isSwitch ? <Banner tone="extra" message={t(`switchTerms.${store}`)} /> : null}
      {isCancelled ? null : (
        <Typography variant="caption" color="textMuted">
          {t(`plan.${selectedPlan.id}.terms`, { price: selectedPlan.displayPrice })}{' '}
          {t(`cancelTerms.${store}`)}
        </Typography>
      )}
      {paidEntitlement ? null : (
        <Typography variant="caption" color="textMuted">
          {t('offer.requirement')} {t('freeFeatures')}
        </Typography>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  plans: { gap: 8 },
});
