import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  FILTER_FIELDS,
  isWholeFile,
  createFilterPredicate,
  listFilterValues,
} from '../../domain/filter';
import { createItemCounter, getTextContext } from '../../domain/tagEncoding';
import { useDisclosure, useFormatters } from '../../hooks';
import { Chip } from '../controls/Chip';
import { BottomSheet } from '../sheets/BottomSheet';
import { OptionList } from '../sheets/OptionList';

/** Offers only values that have items under the other field's filter. */
const FilterOptions = ({ items, importOptions, filter, field, onSelect }) => {
  const { t } = useTranslation();
  const { formatFilterValue } = useFormatters();

  const options = useMemo(() => {
    const otherFilter = { ...filter, [field]: null };
    const candidates = isWholeFile(otherFilter)
      ? items
      : items.filter(createFilterPredicate(otherFilter));
    const valueOptions = listFilterValues(candidates, field, createItemCounter(importOptions)).map(
      ({ value, itemCount }) => ({
        value,
        label: formatFilterValue(value),
        itemCount,
      })
    );
    const allOption = {
      value: null,
      label: t(`filter.${field}.all`),
      itemCount: valueOptions.reduce((sum, { itemCount }) => sum + itemCount, 0),
    };
    return [allOption, ...valueOptions];
  }, [items, importOptions, filter, field, formatFilterValue, t]);

  // A list can have thousands of locations, so only the rendered ones are translated.
  const getDescription = ({ itemCount }) =>
    t('itemCount', { count: itemCount, context: getTextContext(importOptions) });

  return (
    <OptionList
      options={options}
      getDescription={getDescription}
      value={filter[field]}
      onSelect={onSelect}
    />
  );
};

const FilterChip = ({ items, importOptions, filter, field, onChange }) => {
  const { t } = useTranslation();
  const { formatFilterValue } = useFormatters();
  const sheet = useDisclosure();
  const hasValues = useMemo(() => items.some(item => item[field]), [items, field]);
  const isSelected = filter[field] !== null;

  const selectValue = value => {
    sheet.close();
    onChange({ ...filter, [field]: value });
  };

  if (!hasValues && !isSelected) return null;

  return (
    <>
      {isSelected ? (
        <Chip
          isSelected
          label={t(`filter.${field}.selected`, { value: formatFilterValue(filter[field]) })}
          clearAction={{ label: t(`filter.${field}.clear`), onPress: () => selectValue(null) }}
          onPress={sheet.open}
        />
      ) : (
        <Chip label={t(`filter.${field}.all`)} trailingIcon="chevron-down" onPress={sheet.open} />
      )}
      <BottomSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t(`filter.${field}.title`)}
        isScrollable={false}
      >
        <FilterOptions
          items={items}
          importOptions={importOptions}
          filter={filter}
          field={field}
          onSelect={selectValue}
        />
      </BottomSheet>
    </>
  );
};

/**
 * The group and location chips. A field that none of `items` fills has no chip.
 *
 * @param {{ items: object[], importOptions: object, filter: object, onChange: Function }} props
 */
export const FilterChips = props => (
  <View style={styles.chips}>
    {FILTER_FIELDS.map(field => (
      <FilterChip key={field} field={field} {...props} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  // The chips' touch targets extend into the gaps above and below the row.
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -4 },
});
