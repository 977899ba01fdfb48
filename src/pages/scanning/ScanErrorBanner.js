import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { flushScanReads } from '../../actions/scanActions';
import { ErrorBanner } from '../../widgets';

/** Says which failure paused the scan. It renders nothing without `errorCode`. */
export const ScanErrorBanner = ({ errorCode }) => {
  const { t } = useTranslation('scanning');
  const dispatch = useDispatch();
  if (!errorCode) return null;

  const error = { code: errorCode };
  return errorCode === 'storage_write_failed' ? (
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
