import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AMOUNT_FIELD_NAMES } from '../../domain/fields';
import { isProductRow } from '../../domain/products';
import { joinParts } from '../../domain/text';
import { useIsNarrowScreen } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { ROW_LAYOUT } from '../../theme';
import { ItemSummary, Touchable, Typography } from '../../widgets';

export const ItemRow = ({ list, item }) => {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const quantityText =
    item.qty === 1 && !isProductRow(item) ? null : t('quantity', { qty: item.qty });
  const openItem = () => navigation.navigate(ROUTE.ITEM, { listId: list.id, item });

  if (isNarrowScreen || AMOUNT_FIELD_NAMES.some(name => list.mapping[name])) {
    const detail = joinParts([quantityText, item.group, item.location]);
    return (
      <Touchable onPress={openItem} style={styles.row}>
        <ItemSummary item={item} detail={detail} amountUnits={list.amountUnits} />
      </Touchable>
    );
  }
  return (
    <Touchable onPress={openItem} style={styles.row}>
      <ItemSummary item={item} detail={quantityText} />
      <View style={styles.placement}>
        {item.location ? (
          <Typography variant="caption" align="right" numberOfLines={2}>
            {item.location}
          </Typography>
        ) : null}
        {item.group ? (
          <Typography variant="caption" color="textMuted" align="right" numberOfLines={1}>
            {item.group}
          </Typography>
        ) : null}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { ...ROW_LAYOUT, paddingVertical: 9 },
  placement: { maxWidth: '28%' },
});
