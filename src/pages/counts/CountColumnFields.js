import { useTranslation } from 'react-i18next';

import { getHeaderLocation } from '../../exporter/counts';
import { Button, Card, IconTile, ListRow } from '../../widgets';
import { DropdownRow } from '../../widgets/lists';

/** The picked file, and the columns of it that the user confirms. `form` is a `useCountPlan` result. */
export const CountColumnFields = ({ source, check, form, onPickFile }) => {
  const { t } = useTranslation('import');
  const { table, columns } = form;
  const columnOptions = table.columns.map(({ header, sample }) => ({
    value: header,
    label: header,
    description: sample || t('mapping.emptyColumn'),
  }));
  const hasLocationField =
    check.locationKeys.size > 0 && !(columns.count && getHeaderLocation(columns.count, check));

  const renderField = (role, isRequired) => {
    const selectedOption = columnOptions.find(({ value }) => value === columns[role]);
    const noneOptions = isRequired ? [] : [{ value: null, label: t('mapping.notUsed') }];
    return (
      <DropdownRow
        label={t(`counts:columns.${role}`, { context: check.session.tagEncoding })}
        hint={
          selectedOption?.description ?? t(isRequired ? 'mapping.required' : 'mapping.optional')
        }
        placeholder={t('mapping.choose')}
        options={[...noneOptions, ...columnOptions]}
        value={columns[role]}
        isInvalid={isRequired ? !selectedOption : false}
        onChange={header => form.chooseColumn(role, header)}
      />
    );
  };

  return (
    <Card hasRows>
      <ListRow
        leading={<IconTile name="file-table-outline" tone="accent" />}
        title={source.fileName}
        subtitle={t('preview.rowCount', { count: table.rows.length })}
        trailing={
          <Button isCompact variant="text" label={t('preview.change')} onPress={onPickFile} />
        }
      />
      {source.sheets.length > 1 ? (
        <DropdownRow
          label={t('preview.sheet')}
          hint={t('preview.sheetCount', { count: source.sheets.length })}
          options={source.sheets.map(({ name }, index) => ({
            value: index,
            label: name ?? `${index + 1}`,
          }))}
          value={source.sheets.indexOf(table.sheet)}
          onChange={index => form.chooseSheet(source.sheets[index])}
        />
      ) : null}
      {renderField('product', true)}
      {renderField('count', true)}
      {hasLocationField ? renderField('location', false) : null}
    </Card>
  );
};
