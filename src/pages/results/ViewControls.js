import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countsProducts } from '../../domain/tagEncoding';
import { PRODUCT_FIELD } from '../../queries/productCounts';
import { ROLL_UP_FIELDS } from '../../queries/rollUps';
import { useFormatters } from '../../hooks';
import { Chip, Dropdown, SearchField } from '../../widgets';

const TAG_VIEW = 'tag';

/** The search field, the choice of view, and a chip for the roll-up row that is open. */
export const ViewControls = ({ session, view, query, onChangeView, onChangeQuery }) => {
  const { t } = useTranslation('results');
  const { formatFilterValue } = useFormatters();
  const productViews = countsProducts(session) ? [PRODUCT_FIELD] : [];
  const options = [...productViews, TAG_VIEW, ...ROLL_UP_FIELDS].map(value => ({
    value,
    label: t(`views.${value}`),
  }));

  const selectView = value =>
    onChangeView({ rollUpField: value === TAG_VIEW ? null : value, scope: null });

  return (
    <>
      <View style={styles.controls}>
        <SearchField value={query} onChangeText={onChangeQuery} style={styles.search} />
        <Dropdown
          label={t('views.title')}
          options={options}
          value={view.rollUpField ?? TAG_VIEW}
          onChange={selectView}
          style={styles.dropdown}
        />
      </View>
      {view.scope ? (
        <Chip
          isSelected
          label={t(`scope.${view.scope.field}`, { value: formatFilterValue(view.scope.value) })}
          trailingIcon="close"
          onPress={() => selectView(view.scope.field === PRODUCT_FIELD ? PRODUCT_FIELD : TAG_VIEW)}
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
