import { useTranslation } from 'react-i18next';

import { ErrorState, LoadingState, Page } from '../../widgets';
import { ResultSummary } from './ResultSummary';

/** The page while its rows load, download or fail to. The summary needs only the session. */
export const PendingResults = ({ session, header, loader }) => {
  const { t } = useTranslation('results');
  const offlineProps = loader.isOffline && { icon: 'cloud-off-outline', title: t('offlineTitle') };

  return (
    <Page header={header}>
      <ResultSummary session={session} />
      {loader.error ? (
        <ErrorState error={loader.error} onRetry={loader.reload} {...offlineProps} />
      ) : (
        <LoadingState
          message={t(loader.isDownloading ? 'downloading' : 'loading')}
          progress={loader.progress}
        />
      )}
    </Page>
  );
};
