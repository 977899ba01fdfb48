import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CATEGORY } from '../../../domain/classification';
import { isProductRow } from '../../../domain/products';
import { getNotedCount } from '../../../domain/tagNotes';
import { CATEGORY_ICONS, Icon, IconButton, Span, Typography } from '../../../widgets';
import { UserMarks } from '../../../widgets/results';

const getStatusText = (t, row) => {
  const { expectedCount, foundCount, foundLocation, location } = row;
  if (row.isMisplaced) return t('items.belongsIn', { location });
  if (isProductRow(row)) return t('items.foundHere', { foundCount, expectedCount });
  if (foundLocation) return t('items.readElsewhere', { location: foundLocation });
  if (row.category !== CATEGORY.MISSING) return t('items.notReadHere');
  // A note says more than that the item is unread.
  return getNotedCount(row) > 0 ? null : t('items.notRead');
};

/** A row of `listLocationRows`. `onFind(epc)` looks for a missing item. */
export const LocationItemRow = ({ row, onFind }) => {
  const { t } = useTranslation('locations');
  const isMissing = row.category === CATEGORY.MISSING;
  const statusText = getStatusText(t, row);

  return (
    <View testID="location-item-row" style={styles.row}>
      {isMissing ? (
        <Icon name={CATEGORY_ICONS.missing} color="missing" />
      ) : (
        <Icon name={row.isMisplaced ? 'map-marker-alert' : 'map-marker-question'} color="warning" />
      )}
      <View accessible style={styles.text}>
        <Typography numberOfLines={2}>
          <Span>{row.stockCode}</Span> {row.name}
        </Typography>
        {statusText ? (
          <Typography variant="caption" color="textMuted" numberOfLines={2}>
            {statusText}
          </Typography>
        ) : null}
        <UserMarks row={row} />
      </View>
      {isMissing ? (
        <IconButton
          icon="radar"
          color="accent"
          label={t('common:actions.findItem')}
          onPress={() => onFind(row.epc)}
          style={styles.findButton}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  text: { flex: 1 },
  findButton: { marginHorizontal: -10, marginVertical: -4 },
});
