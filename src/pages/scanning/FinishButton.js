import { useTranslation } from 'react-i18next';

import {
  useAsyncAction,
  useDisclosure,
  useFormatters,
  useIsNarrowScreen,
  useServices,
} from '../../hooks';
import { Button, ConfirmSheet, ProgressSheet } from '../../widgets';
import { FinishSheet } from './FinishSheet';

/** Finishes at once when every item is found, and otherwise after a confirmation. */
export const FinishButton = ({ layoutOffer, snapshot, ...buttonProps }) => {
  const { session } = snapshot;
  const { t } = useTranslation('scanning');
  const { scanner } = useServices();
  const { formatError } = useFormatters();
  const isNarrowScreen = useIsNarrowScreen();
  const confirmSheet = useDisclosure();
  const finishing = useAsyncAction();

  // Returns no promise, so that a confirmation closes before the progress sheet opens.
  const finishSession = () => {
    finishing.run(options => scanner.finishSession(session.id, options));
  };

  const confirmOrFinish = () => {
    if (scanner.getSnapshot().session.counts.missing > 0) confirmSheet.open();
    else finishSession();
  };

  const requestFinish = () => {
    scanner.pause();
    layoutOffer.runAfterOffer(confirmOrFinish);
  };

  return (
    <>
      <Button
        variant="secondary"
        icon={isNarrowScreen || buttonProps.isCompact ? null : 'flag-checkered'}
        label={t('actions.finish')}
        isLoading={finishing.isRunning || layoutOffer.isWaiting}
        onPress={requestFinish}
        {...buttonProps}
      />
      <FinishSheet
        snapshot={snapshot}
        isOpen={confirmSheet.isOpen}
        onClose={confirmSheet.close}
        onConfirm={finishSession}
      />
      <ProgressSheet action={finishing} title={t('finish.running')} message={t('finish.saving')} />
      <ConfirmSheet
        isOpen={finishing.error !== null}
        onClose={finishing.clearError}
        onConfirm={finishSession}
        icon="alert"
        title={t('finish.failed')}
        message={finishing.error ? formatError(finishing.error) : null}
        confirmLabel={t('common:actions.retry')}
      />
    </>
  );
};
