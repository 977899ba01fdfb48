import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

/** Asks before unsaved input is lost. A page gets its props from `useDiscardGuard`. */
export const DiscardChangesSheet = ({ isOpen, onClose, onDiscard }) => {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      isDestructive
      isOpen={isOpen}
      onClose={onClose}
      onConfirm={onDiscard}
      icon="pencil-off-outline"
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
    />
  );
};
