import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useServices } from '../../hooks';
import { selectPendingChangeCount } from '../../selectors/syncSelectors';
import { Banner, ConfirmSheet } from '../../widgets';

export const SignOutSheet = ({ isOpen, onClose }) => {
  const { t } = useTranslation('settings');
  const { account } = useServices();
  const pendingChangeCount = useSelector(selectPendingChangeCount);
  const hasUnsyncedWork = pendingChangeCount > 0;

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      onConfirm={() => account.changeCredentials(null)}
      icon="logout"
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t(hasUnsyncedWork ? 'signOut.anyway' : 'signOut.action')}
    >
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
