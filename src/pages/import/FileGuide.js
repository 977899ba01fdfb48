import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { shareTemplateFile } from '../../actions/importActions';
import { useAsyncAction } from '../../hooks';
import { STATED_LIMITS } from '../../importer';
import { Button, Card, EmptyState, ErrorBanner, IconTile, ListRow } from '../../widgets';

const COLUMN_GUIDES = [
  { name: 'epc', icon: 'tag-outline', tone: 'accent' },
  { name: 'stockCode', icon: 'barcode', tone: 'accent' },
  { name: 'optional', icon: 'table-column-plus-after' },
];

export const FileGuide = () => {
  const { t } = useTranslation('import');
  const dispatch = useDispatch();
  const sharing = useAsyncAction();

  return (
    <>
      <EmptyState
        icon="file-table-outline"
        title={t('file.title')}
        message={t('file.formats', { megabytes: STATED_LIMITS.megabytes })}
      />
      <Card hasRows>
        {COLUMN_GUIDES.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconTile name={icon} tone={tone} />}
            title={t(`file.columns.${name}.title`)}
            subtitle={t(`file.columns.${name}.hint`)}
          />
        ))}
      </Card>
      <ErrorBanner error={sharing.error} />
      <Button
        isCompact
        variant="text"
        label={t('home:firstImport.template')}
        isLoading={sharing.isRunning}
        onPress={() => sharing.run(() => dispatch(shareTemplateFile()))}
      />
    </>
  );
};
