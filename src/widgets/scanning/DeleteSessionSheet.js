import { useTranslation } from 'react-i18next';

import { useFormatters, useListName, useServices, useToast } from '../../hooks';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

/** Confirms and deletes a finished session. `session` may be absent while the sheet is closed. */
export const DeleteSessionSheet = ({ session, isOpen, onClose, onDeleted }) => {
  const { t } = useTranslation('sessions');
  const { resultRepository } = useServices();
  const showToast = useToast();
  const { formatAuditLabel, formatDateTime } = useFormatters();
  const listName = useListName(session);

  const deleteSession = async () => {
    await resultRepository.deleteSession(session.id);
    showToast(t('delete.done'));
    onDeleted?.();
  };

  const message =
    session &&
    t('delete.message', {
      listName,
      label: formatAuditLabel(session.filter),
      time: formatDateTime(session.finishedAt, { isInline: true }),
    });

  return (
    <ConfirmSheet
      isDestructive
      isOpen={isOpen}
      onClose={onClose}
      onConfirm={deleteSession}
      icon="trash-can-outline"
      title={t('delete.title')}
      message={message}
      confirmLabel={t('delete.confirm')}
    />
  );
};
