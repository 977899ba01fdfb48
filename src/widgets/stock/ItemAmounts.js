import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countRowUnits, getRowAmount } from '../../domain/amounts';
import { useFormatters } from '../../hooks';
import { Typography } from '../display/Typography';

/** The value and weight of the units of a row. It renders nothing for an item with neither. */
export const ItemAmounts = ({ item, amountUnits }) => {
  const { t } = useTranslation('results');
  const { formatAmount } = useFormatters();
  if (!item.value && !item.weight) return null;

  const formatField = name => formatAmount(getRowAmount(item, name), amountUnits[name]);
  const unitValue =
    item.value && countRowUnits(item) !== 1 ? formatAmount(item.value, amountUnits.value) : null;

  return (
    <View style={styles.amounts}>
      {item.value ? (
        <Typography variant="bodyStrong" align="right">
          {formatField('value')}
        </Typography>
      ) : null}
      {unitValue ? (
        <Typography variant="caption" color="textMuted" align="right">
          {t('unitValue', { amount: unitValue })}
        </Typography>
      ) : null}
      {item.weight ? (
        <Typography variant="caption" color="textMuted" align="right">
          {formatField('weight')}
        </Typography>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  amounts: { maxWidth: '55%' },
});
