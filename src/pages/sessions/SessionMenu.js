import { useTranslation } from 'react-i18next';

import { useDisclosure, useFormatters, useListName } from '../../hooks';
import { MenuSheet } from '../../widgets';
import { DeleteSessionSheet } from '../../widgets/scanning';

/** The commands of one row. `session` stays set while the sheets close. */
export const SessionMenu = ({ session, isOpen, onClose, onOpenResults }) => {
  const { t } = useTranslation('sessions');
  const { formatDateTime } = useFormatters();
  const listName = useListName(session);
  const deleteSheet = useDisclosure();

  const commands = [
    {
      icon: 'clipboard-check-outline',
      label: t('menu.open'),
      onPress: () => onOpenResults(session),
    },
    {
      icon: 'trash-can-outline',
      label: t('common:actions.delete'),
      isDestructive: true,
      onPress: deleteSheet.open,
    },
  ];

  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        onClose={onClose}
        title={session && `${listName} · ${formatDateTime(session.finishedAt)}`}
        commands={commands}
      />
      <DeleteSessionSheet
        session={session}
        isOpen={deleteSheet.isOpen}
        onClose={deleteSheet.close}
      />
    </>
  );
};
