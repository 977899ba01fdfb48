import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFilterPredicate } from '../../domain/filter';
import { countExpected, getTextContext } from '../../domain/tagEncoding';
import { useAsyncData, useFormatters, useServices } from '../../hooks';
import { FilterChips, FormField } from '../../widgets';

/** The filter chips of `list`, with the number of items that the filter selects. */
export const FilterField = ({ list, filter, onChange }) => {
  const { t } = useTranslation('reminders');
  const { formatError } = useFormatters();
  const { listRepository } = useServices();
  const { data: items, error } = useAsyncData(
    useCallback(
      options => listRepository.loadItems(list.snapshotId, options),
      [listRepository, list.snapshotId]
    )
  );
  const { importOptions } = list;
  const filteredItems = useMemo(
    () => items?.filter(createFilterPredicate(filter)),
    [items, filter]
  );

  if (!items)
    return (
      <FormField
        label={t('form.filter')}
        hint={t('common:loading')}
        error={error && formatError(error)}
      />
    );

  return (
    <FormField
      label={t('form.filter')}
      hint={t('form.itemCount', {
        count: countExpected(filteredItems, importOptions),
        context: getTextContext(importOptions),
      })}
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
