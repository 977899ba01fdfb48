import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../display/ProgressBar';
import { Typography } from '../display/Typography';
import { Card } from '../layout/Card';

/** @param {{ transfer: import('../../sync/syncStatus').Transfer }} props */
export const TransferCard = ({ transfer: { direction, listName, fraction } }) => {
  const { t } = useTranslation('sync');
  const label = t(`transfer.${direction}`, { listName });

  return (
    <Card style={styles.card}>
      <View style={styles.labels}>
        <Typography variant="captionStrong" numberOfLines={2} style={styles.name}>
          {label}
        </Typography>
        <Typography variant="caption" color="textMuted">
          {t('common:percent', { value: Math.floor(fraction * 100) })}
        </Typography>
      </View>
      <ProgressBar fraction={fraction} label={label} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 8 },
  labels: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  name: { flex: 1 },
});
