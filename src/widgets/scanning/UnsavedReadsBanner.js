import { useTranslation } from 'react-i18next';

import { useScanSnapshot, useServices } from '../../hooks';
import { ErrorBanner } from '../feedback/ErrorBanner';

/** Warns while the open session has changes that could not be written. */
export const UnsavedReadsBanner = bannerProps => {
  const { t } = useTranslation('scanning');
  const { scanner } = useServices();
  const error = useScanSnapshot(snapshot => snapshot.writeError);
  const count = useScanSnapshot(snapshot => snapshot.writeError && snapshot.unsavedTagCount);

  return (
    <ErrorBanner
      error={error}
      title={count > 0 ? t('writeFailure.tagCount', { count }) : t('writeFailure.title')}
      message={t('writeFailure.message')}
      action={{ label: t('common:actions.retry'), onPress: () => scanner.flush() }}
      {...bannerProps}
    />
  );
};
