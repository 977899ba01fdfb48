import { useTranslation } from 'react-i18next';

import { countReadTags } from '../../domain/openSession';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

/** Asks before `onConfirm` discards the open `session`. */
export const DiscardSessionSheet = ({ session: { counts, listName }, ...sheetProps }) => {
  const { t } = useTranslation('scanning');
  const count = countReadTags(counts);

  return (
    <ConfirmSheet
      isDestructive
      icon="trash-can-outline"
      title={t('discard.title')}
      message={t(count > 0 ? 'discard.message' : 'discard.messageWithoutTags', { count, listName })}
      confirmLabel={t('discard.confirm')}
      {...sheetProps}
    />
  );
};
