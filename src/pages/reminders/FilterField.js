import { useTranslation } from 'react-i18next';

import { getTextContext } from '../../domain/tagEncoding';
import { useFormatters } from '../../hooks';
import { FilterChips, FormField } from '../../widgets';
import { useFilteredItems } from '../../widgets/lists';

/** The filter chips of `list`, with the number of items that the filter selects. */
export const FilterField = ({ list, filter, onChange }) => {
  const { t } = useTranslation('reminders');
  const { formatError } = useFormatters();
  const { items, filteredItems, expectedCount, loading } = useFilteredItems(list, filter);
  const { importOptions } = list;

  if (!items)
    return (
      <FormField
        label={t('form.filter')}
        hint={t('common:loading')}
        error={loading.error && formatError(loading.error)}
      />
    );

  return (
    <FormField
      label={t('form.filter')}
      hint={t('form.itemCount', { count: expectedCount, context: getTextContext(importOptions) })}
      error={filteredItems.length === 0 ? t('form.emptyFilter') : null}
    >
      <FilterChips
        items={items}
        importOptions={importOptions}
        filter={filter}
        onChange={onChange}
      />
    </FormField>
  );
};
