import { FILTER_FIELDS, isWholeFile } from '../domain/filter';

export const formatFilterValue = (value, t) => value || t('common:filter.noValue');

/** "Whole file" or "Filtered: group Rings / location Safe" */
export const formatAuditLabel = (filter, t) => {
  if (isWholeFile(filter)) return t('common:filter.wholeFile');
  const conditions = FILTER_FIELDS.filter(field => filter[field] !== null).map(field =>
    t(`common:filter.condition.${field}`, { value: formatFilterValue(filter[field], t) })
  );
  return t('common:filter.filtered', { conditions: conditions.join(' / ') });
};
