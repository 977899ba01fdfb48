import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AMOUNT_FIELD_NAMES } from '../../domain/fields';
import { useIsNarrowScreen } from '../../hooks';
import { Icon, Touchable, Typography } from '../../widgets';

const SortButton = ({ field, label, order, onChangeOrder }) => {
  const { t } = useTranslation('lists');
  const isActive = order?.field === field;
  const isDescending = isActive && order.isDescending;
  const activeLabelKey = isDescending ? 'sort.descending' : 'sort.ascending';

  return (
    <Touchable
      aria-label={t(isActive ? activeLabelKey : 'sort.action', {
        field: t(`import:fields.${field}`),
      })}
      // Ascending, then descending, then the order of the source again.
      onPress={() => onChangeOrder(isDescending ? null : { field, isDescending: isActive })}
      style={styles.button}
    >
      <Typography variant="label" color={isActive ? 'text' : 'textMuted'}>
        {label}
      </Typography>
      {isActive ? (
        <Icon name={isDescending ? 'arrow-down' : 'arrow-up'} size={14} />
      ) : (
        <Icon name="unfold-more-horizontal" size={14} color="textMuted" />
      )}
    </Touchable>
  );
};

/** The column titles of the item table, which sort it, and the search `status` between them. */
export const ColumnHeader = ({ mapping, status, ...orderProps }) => {
  const { t } = useTranslation('lists');
  const isNarrowScreen = useIsNarrowScreen();
  const trailingFields = [['location', 'group'], AMOUNT_FIELD_NAMES]
    .map(fields => fields.find(field => mapping[field]))
    .filter(Boolean)
    .slice(isNarrowScreen ? -1 : 0);
  return (
    <View style={styles.header}>
      <SortButton field="stockCode" label={t('itemColumn')} {...orderProps} />
      <Typography variant="caption" color="textMuted" aria-live="polite" style={styles.status}>
        {status}
      </Typography>
      {trailingFields.map(field => (
        <SortButton key={field} field={field} label={t(`import:fields.${field}`)} {...orderProps} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  button: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingHorizontal: 14 },
  status: { flex: 1 },
});
