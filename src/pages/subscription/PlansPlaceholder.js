import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconTile, LoadingState, Typography } from '../../widgets';

/** Takes the position of the plans while they load, or says why they are missing. */
export const PlansPlaceholder = ({ storefront: { store, isOnline, isLoading } }) => {
  const { t } = useTranslation('subscription');
  const storeText = { store: t(`store.${store}`) };

  if (isOnline && isLoading) {
    return (
      <Card style={styles.card}>
        <LoadingState message={t('plans.loading', storeText)} />
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      <IconTile
        name={isOnline ? 'store-alert-outline' : 'cloud-off-outline'}
        tone="warning"
        size={48}
      />
      <Typography role="heading" aria-level={2} variant="heading" align="center">
        {t(isOnline ? 'plans.errorTitle' : 'plans.offlineTitle')}
      </Typography>
      <Typography color="textMuted" align="center">
        {t(isOnline ? 'plans.errorMessage' : 'plans.offlineMessage', storeText)}
      </Typography>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', gap: 8, minHeight: 200, padding: 20 },
});
