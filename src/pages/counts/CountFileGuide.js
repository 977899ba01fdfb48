import { useTranslation } from 'react-i18next';

import { Card, EmptyState, IconTile, ListRow } from '../../widgets';

const STEP_ICONS = { export: 'tray-arrow-down', confirm: 'table-check', load: 'tray-arrow-up' };

export const CountFileGuide = () => {
  const { t } = useTranslation('counts');

  return (
    <>
      <EmptyState
        icon="file-replace-outline"
        title={t('guide.title')}
        message={t('guide.message')}
      />
      <Card hasRows>
        {Object.entries(STEP_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            leading={<IconTile name={icon} tone="accent" />}
            title={t(`guide.${name}.title`)}
            subtitle={t(`guide.${name}.hint`)}
          />
        ))}
      </Card>
    </>
  );
};
