import { useTranslation } from 'react-i18next';

import { FIELD_TYPE, ITEM_FIELDS } from '../../domain/fields';
import { guessMapping, parseNumber } from '../../importer';
import { Card } from '../../widgets';
import { DropdownRow } from '../../widgets/lists';
import { TagEncodingRow } from './TagEncodingRow';

/** An amount is offered only when it is mapped, or a column that no field uses could hold it. */
const listOfferedFields = (table, mapping) => {
  const spareColumns = table.columns.filter(
    ({ header }) => !Object.values(mapping).includes(header)
  );
  const guessedMapping = guessMapping(spareColumns.map(column => column.header));
  const hasSpareNumbers = spareColumns.some(column => parseNumber(column.sample));
  return ITEM_FIELDS.filter(
    ({ name, type }) =>
      type !== FIELD_TYPE.AMOUNT || mapping[name] || guessedMapping[name] || hasSpareNumbers
  );
};

export const MappingFields = ({ table, choices, onChange, onChangeTagEncoding }) => {
  const { t } = useTranslation('import');
  const { mapping, tagEncoding } = choices;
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
        label={t(`fields.${field}`, { context: tagEncoding })}
        hint={selectedOption?.description ?? unmappedHint}
        placeholder={t('mapping.choose')}
        options={isRequired ? columnOptions : optionalOptions}
        value={mapping[field] ?? null}
        isInvalid={isRequired ? !selectedOption : false}
        onChange={header => onChange(field, header)}
      />
    );
  };

  const [epcField, ...otherFields] = listOfferedFields(table, mapping);
  return (
    <Card hasRows>
      {renderField(epcField)}
      <TagEncodingRow tagEncoding={tagEncoding} onChange={onChangeTagEncoding} />
      {otherFields.map(renderField)}
    </Card>
  );
};
