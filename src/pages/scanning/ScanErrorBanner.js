import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks';
import { ErrorBanner } from '../../widgets';

/** Says which failure paused the scan. It renders nothing without `error`. */
export const ScanErrorBanner = ({ error }) => {
  const { t } = useTranslation('scanning');
  const { scanner } = useServices();
  if (!error) return null;

  return error.code === 'storage_write_failed' ? (
    <ErrorBanner
      error={error}
      title={t('writeFailure.title')}
      message={t('writeFailure.message')}
      action={{ label: t('common:actions.retry'), onPress: () => scanner.flush() }}
    />
  ) : (
    <ErrorBanner error={error} title={t('pausedByError')} />
  );
};
