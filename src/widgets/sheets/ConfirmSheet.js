import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks';
import { Button } from '../controls/Button';
import { Typography } from '../display/Typography';
import { ErrorBanner } from '../feedback/ErrorBanner';
import { BottomSheet } from './BottomSheet';

/**
 * Asks before an action. It awaits `onConfirm`, then closes; a failure is shown in the sheet.
 * A destructive `message` names what goes and what stays.
 */
export const ConfirmSheet = ({
  isOpen,
  onClose,
  onConfirm,
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  children,
}) => {
  const { t } = useTranslation();
  const confirmation = useAsyncAction();

  const closeSheet = () => {
    confirmation.clearError();
    onClose();
  };

  const confirmAndClose = () =>
    confirmation.run(async () => {
      await onConfirm();
      onClose();
    });

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={title}
      icon={icon}
      tone={isDestructive ? 'missing' : 'warning'}
      footer={
        <>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={confirmation.isRunning}
            onPress={confirmAndClose}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={closeSheet}
          />
        </>
      }
    >
      <Typography color="textMuted">{message}</Typography>
      {children}
      <ErrorBanner error={confirmation.error} />
    </BottomSheet>
  );
};
