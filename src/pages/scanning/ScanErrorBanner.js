import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { flushScanReads } from '../../actions/scanActions';
import { ErrorBanner } from '../../widgets';

/** Says which failure paused the scan. It renders nothing without `error`. */
export const ScanErrorBanner = ({ error }) => {
  const { t } = useTranslation('scanning');
  const dispatch = useDispatch();
  if (!error) return null;

  return error.code === 'storage_write_failed' ? (
    <ErrorBanner
      error={error}
      title={t('writeFailure.title')}
      message={t('writeFailure.message')}
      action={{ label: t('common:actions.retry'), onPress: () => dispatch(flushScanReads()) }}
    />
  ) : (
    <ErrorBanner error={error} title={t('pausedByError')} />
  );
};
