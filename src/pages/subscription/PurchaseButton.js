import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Typography } from '../../widgets';

/** Buys `plan`. Without one, it loads the plans again. */
export const PurchaseButton = ({ plan, isSwitch, storefront, purchases }) => {
  const { t } = useTranslation('subscription');

  if (!plan) {
    const canRetry = storefront.isOnline && !storefront.isLoading;
    return (
      <Button
        label={t(canRetry ? 'common:actions.retry' : 'plan.subscribe')}
        isDisabled={!canRetry}
        onPress={storefront.reload}
      />
    );
  }

  return (
    <View style={styles.container}>
      {/* Google Play requires this to be visible, and a small screen scrolls the full terms away. */}
      <Typography variant="caption" color="textMuted" align="center">
        {t('plan.shortTerms')}
      </Typography>
      <Button
        label={t(`plan.${plan.id}.${isSwitch ? 'switch' : 'subscribe'}`, {
          price: plan.displayPrice,
        })}
        isLoading={purchases.isPurchasing}
        isDisabled={purchases.isRestoring}
        onPress={() => purchases.startPurchase(plan.id)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: 8, marginTop: -4 },
});
