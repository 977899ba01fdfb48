import { useTranslation } from 'react-i18next';

import { ITEM_FIELDS } from '../../domain/fields';
import { Card } from '../../widgets';
import { DropdownRow } from './DropdownRow';

export const MappingFields = ({ table, mapping, onChange }) => {
  const { t } = useTranslation('import');
  const columnOptions = table.columns.map(({ header, sample }) => ({
    value: header,
    label: header,
    description: sample || t('mapping.emptyColumn'),
  }));
  const optionalOptions = [{ value: null, label: t('mapping.notUsed') }, ...columnOptions];

  const renderField = ({ name: field, isRequired }) => {
    const selectedOption = columnOptions.find(option => option.value === mapping[field]);
    const unmappedHint = t(isRequired ? 'mapping.required' : 'mapping.optional', {
      context: field,
    });
    return (
      <DropdownRow
        key={field}
        label={t(`fields.${field}`)}
        hint={selectedOption?.description ?? unmappedHint}
        placeholder={t('mapping.choose')}
        options={isRequired ? columnOptions : optionalOptions}
        value={mapping[field] ?? null}
        isInvalid={isRequired ? !selectedOption : false}
        onChange={header => onChange(field, header)}
      />
    );
  };

  return <Card hasRows>{ITEM_FIELDS.map(renderField)}</Card>;
};
