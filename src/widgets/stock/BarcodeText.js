import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatGtin } from '../../domain/gtin';
import { Icon } from '../display/Icon';
import { Typography } from '../display/Typography';

export const BarcodeText = ({ gtin }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.line}>
      <View role="img" aria-label={t('barcode')}>
        <Icon name="barcode" size={16} color="textMuted" />
      </View>
      <Typography variant="mono" color="textMuted">
        {formatGtin(gtin)}
      </Typography>
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
