import { useTranslation } from 'react-i18next';

import { countReadTags } from '../../domain/classification';
import { isScanning } from '../../domain/sessions';
import { useListName, useScanSnapshot } from '../../hooks';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

/** Asks before `onConfirm` discards the open session, which must be paused by then. */
export const DiscardSessionSheet = sheetProps => {
  const { t } = useTranslation('scanning');
  const session = useScanSnapshot(snapshot =>
    isScanning(snapshot.session) ? null : snapshot.session
  );
  const listName = useListName(session);
  const count = session ? countReadTags(session.counts) : 0;

  return (
    <ConfirmSheet
      isDestructive
      icon="trash-can-outline"
      title={t('discard.title')}
      message={t(count > 0 ? 'discard.message' : 'discard.messageWithoutTags', {
        count,
        listName,
      })}
      confirmLabel={t('discard.confirm')}
      {...sheetProps}
    />
  );
};
