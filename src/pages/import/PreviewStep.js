import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SOURCE_TYPE } from '../../domain/records';
import { joinParts } from '../../domain/text';
import { createTable, getCellText, HEADER_SEARCH_ROW_COUNT, NO_HEADER_ROW } from '../../importer';
import { ROUTE } from '../../navigation/routes';
import { Banner, Button, Card, IconTile, ListRow, Page, PageHeader } from '../../widgets';
import { DropdownRow } from '../../widgets/lists';
import { PreviewGrid } from './PreviewGrid';

const TableContent = ({ table }) => {
  const { t } = useTranslation('import');
  const { error } = table.sheet;
  if (error)
    return (
      <Banner tone="missing" message={t('preview.sheetTooLarge', { replace: error.details })} />
    );
  if (table.rows.length > 0) return <PreviewGrid table={table} />;
  return <Banner title={t('preview.noRows.title')} message={t('preview.noRows.message')} />;
};

export const PreviewStep = ({ listId, source, table, onChangeTable, onChangeSource }) => {
  const { t } = useTranslation('import');
  const navigation = useNavigation();
  const { sheets } = source;
  const { sheet } = table;
  const otherSheetNames = sheets.filter(other => other !== sheet).map(({ name }) => `“${name}”`);
  const isLink = source.sourceType === SOURCE_TYPE.SHEET;

  const describeSize = (rows, error) =>
    error ? t('preview.tooLarge') : t('preview.rowCount', { count: rows.length });

  const sheetOptions = sheets.map(({ name, rows, error }, index) => ({
    value: index,
    label: name,
    description: describeSize(rows, error),
  }));
  const headerRowOptions = [
    ...sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ rowNumber, cells }) => ({
      value: rowNumber,
      label: t('row', { rowNumber }),
      description: joinParts(cells.map(getCellText)),
    })),
    { value: NO_HEADER_ROW, label: t('preview.noHeaderRow') },
  ];

  return (
    <Page
      header={<PageHeader title={t('preview.title')} subtitle={t('steps.source')} />}
      primaryAction={
        <Button
          label={t('common:actions.continue')}
          isDisabled={table.rows.length === 0 || Boolean(sheet.error)}
          onPress={() => navigation.navigate(ROUTE.COLUMN_MAPPING, { listId })}
        />
      }
    >
      <Card hasRows>
        <ListRow
          leading={<IconTile name={isLink ? 'link-variant' : 'file-table-outline'} tone="accent" />}
          title={source.fileName}
          subtitle={describeSize(table.rows, sheet.error)}
          trailing={
            <Button isCompact variant="text" label={t('preview.change')} onPress={onChangeSource} />
          }
        />
        {sheet.name ? (
          <DropdownRow
            label={t('preview.sheet')}
            hint={t('preview.sheetCount', { count: sheets.length })}
            options={sheetOptions}
            value={sheets.indexOf(sheet)}
            onChange={index => onChangeTable(createTable(sheets[index]))}
          />
        ) : null}
        {sheet.error ? null : (
          <DropdownRow
            label={t('preview.headerRow')}
            hint={t('preview.columnCount', { count: table.columns.length })}
            options={headerRowOptions}
            value={table.headerRowNumber}
            onChange={rowNumber => onChangeTable(createTable(sheet, rowNumber))}
          />
        )}
      </Card>
      {otherSheetNames.length > 0 ? (
        <Banner
          tone="extra"
          message={t('preview.otherSheets', {
            count: otherSheetNames.length,
            names: otherSheetNames.join(', '),
          })}
        />
      ) : null}
      <TableContent table={table} />
    </Page>
  );
};
