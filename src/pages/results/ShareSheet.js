import { useTranslation } from 'react-i18next';

import { BottomSheet, Card, IconTile, ListRow } from '../../widgets';

/** Offers the ways to share the results of a finished session. */
export const ShareSheet = ({ isOpen, onClose, onShareReport }) => {
  const { t } = useTranslation('results');
  const commands = [
    { name: 'report', icon: 'file-table-outline', tone: 'extra', run: onShareReport },
  ];

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={t('share.title')}>
      <Card hasRows>
        {commands.map(({ name, icon, tone, run }) => (
          <ListRow
            key={name}
            aria-label={t(`share.${name}.label`)}
            leading={<IconTile name={icon} tone={tone} />}
            title={t(`share.${name}.label`)}
            subtitle={t(`share.${name}.description`)}
            onPress={() => {
              onClose();
              run();
            }}
          />
        ))}
      </Card>
    </BottomSheet>
  );
};
