import { useTranslation } from 'react-i18next';

import { READER_ERROR } from '../../../bluetooth';
import { useAsyncAction, useFormatters, useServices } from '../../../hooks';
import { Button, EmptyState, ErrorBanner, Page } from '../../../widgets';

// The errors that a page of the system's settings can remove.
const REMEDIES = {
  [READER_ERROR.PERMISSION_DENIED]: {
    icon: 'shield-lock-outline',
    openSettings: permissions => permissions.openAppSettings(),
  },
  [READER_ERROR.BLUETOOTH_OFF]: {
    icon: 'bluetooth-off',
    openSettings: permissions => permissions.openBluetoothSettings(),
  },
  [READER_ERROR.LOCATION_OFF]: {
    icon: 'map-marker-off-outline',
    openSettings: permissions => permissions.openLocationSettings(),
  },
};

/** The Reader page when the phone cannot search for readers. */
export const DiscoveryError = ({ header, error, onRetry }) => {
  const { t } = useTranslation('reader');
  const { formatError } = useFormatters();
  const { permissions } = useServices();
  const opening = useAsyncAction();
  const remedy = REMEDIES[error.code];

  return (
    <Page header={header}>
      <EmptyState
        icon={remedy?.icon ?? 'bluetooth-off'}
        tone="warning"
        title={t([`discoveryError.${error.code}`, 'discoveryError.other'])}
        message={formatError(error)}
      >
        {remedy ? (
          <Button
            icon="cog-outline"
            label={t('common:actions.openSettings')}
            onPress={() => opening.run(() => remedy.openSettings(permissions))}
          />
        ) : null}
        {error.code === READER_ERROR.BLUETOOTH_UNSUPPORTED ? null : (
          <Button
            variant={remedy ? 'text' : 'primary'}
            label={t('common:actions.retry')}
            onPress={onRetry}
          />
        )}
        <ErrorBanner error={opening.error} />
      </EmptyState>
    </Page>
  );
};
