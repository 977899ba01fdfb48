import { useTranslation } from 'react-i18next';

import { STATED_LIMITS } from '../../importer';
import { Card, EmptyState, IconTile, ListRow } from '../../widgets';
import { TemplateButton } from '../../widgets/lists';

const COLUMN_GUIDES = [
  { name: 'epc', icon: 'tag-outline', tone: 'accent' },
  { name: 'stockCode', icon: 'barcode', tone: 'accent' },
  { name: 'optional', icon: 'table-column-plus-after' },
];

export const FileGuide = () => {
  const { t } = useTranslation('import');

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
      <TemplateButton />
    </>
  );
};
