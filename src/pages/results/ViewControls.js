import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countsProducts } from '../../domain/tagEncoding';
import { useFormatters } from '../../hooks';
import { ROLL_UP_FIELDS } from '../../queries/rollUps';
import { Chip, Dropdown, SearchField } from '../../widgets';
import { VIEW_MODE } from './useResultView';

const listRollUpModes = ({ countedLocations }, { products }) =>
  ROLL_UP_FIELDS.map(field =>
    field === 'location' && products?.hasJoinedLocations
      ? countedLocations.length > 0 && VIEW_MODE.FOUND_LOCATION
      : field
  );

/** The search field, the choice of view, and a chip for the roll-up row that is open. */
export const ViewControls = ({
  session,
  view,
  query,
  totals,
  hasRemovedRows,
  onOpenView,
  onChangeQuery,
}) => {
  const { t } = useTranslation('results');
  const { formatFilterValue } = useFormatters();
  const modes = [
    countsProducts(session) && VIEW_MODE.PRODUCT,
    VIEW_MODE.TAG,
    ...listRollUpModes(session, totals),
    countsProducts(session) && session.countedLocations?.length > 1 && VIEW_MODE.REFILL,
    totals.summary.misplacedCount > 0 && VIEW_MODE.MISPLACED,
    hasRemovedRows && VIEW_MODE.REMOVED,
  ];
  const options = modes.filter(Boolean).map(value => ({ value, label: t(`views.${value}`) }));

  const selectMode = mode => onOpenView({ mode });

  return (
    <>
      <View style={styles.controls}>
        <SearchField value={query} onChangeText={onChangeQuery} style={styles.search} />
        <Dropdown
          label={t('views.title')}
          options={options}
          value={view.mode}
          onChange={selectMode}
          style={styles.dropdown}
        />
      </View>
      {view.scope ? (
        <Chip
          isSelected
          label={t(`scope.${view.scope.field}`, { value: formatFilterValue(view.scope.value) })}
          trailingIcon="close"
          onPress={() =>
            selectMode(view.scope.field === VIEW_MODE.PRODUCT ? VIEW_MODE.PRODUCT : VIEW_MODE.TAG)
          }
          style={styles.scope}
        />
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: 8 },
  search: { flex: 1 },
  dropdown: { maxWidth: '55%' },
  scope: { alignSelf: 'flex-start', maxWidth: '100%', marginVertical: -7 },
});
