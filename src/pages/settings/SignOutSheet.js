import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useScanSnapshot, useServices } from '../../hooks';
import { selectPendingChangeCount } from '../../selectors/syncSelectors';
import { Banner, ConfirmSheet } from '../../widgets';
import { UnsavedReadsBanner } from '../../widgets/scanning';

export const SignOutSheet = ({ isOpen, onClose }) => {
  const { t } = useTranslation('settings');
  const { account } = useServices();
  const pendingChangeCount = useSelector(selectPendingChangeCount);
  const hasUnsyncedWork = pendingChangeCount > 0;
  const hasUnsavedReads = useScanSnapshot(({ writeError }) => Boolean(writeError));

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      onConfirm={() => account.changeCredentials(null)}
      icon="logout"
      title={t('signOut.title')}
      message={t(hasUnsavedReads ? 'scanning:writeFailure.signOut' : 'signOut.message')}
      confirmLabel={t(hasUnsyncedWork || hasUnsavedReads ? 'signOut.anyway' : 'signOut.action')}
    >
      <UnsavedReadsBanner />
      {hasUnsyncedWork ? (
        <Banner
          icon="cloud-alert-outline"
          title={t('signOut.unsyncedTitle', { count: pendingChangeCount })}
          message={t('signOut.unsyncedMessage')}
        />
      ) : null}
    </ConfirmSheet>
  );
};
