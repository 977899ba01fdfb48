import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ErrorBanner, Page } from '../../../widgets';
import { ReaderIllustration } from '../illustrations/ReaderIllustration';
import { DiscoveryError } from './DiscoveryError';
import { NearbyReaderList } from './NearbyReaderList';
import { PowerSection } from './PowerSection';
import { ReaderActivity } from './ReaderActivity';
import { useNearbyReaders } from './useNearbyReaders';

/** The Reader page while no reader is connected. */
export const ReaderDiscovery = ({ header, connectionError, onConnect, onSearchAgain }) => {
  const { t } = useTranslation('reader');
  const { readers, error, isSearching, searchAgain } = useNearbyReaders();

  // The page for `error` names the cause, and `connectionError` would outlast its remedy.
  useEffect(() => {
    if (error) onSearchAgain();
  }, [error, onSearchAgain]);

  const restartSearch = () => {
    onSearchAgain();
    searchAgain();
  };

  if (error) return <DiscoveryError header={header} error={error} onRetry={restartSearch} />;

  const renderContent = () => {
    if (readers.length > 0) {
      return (
        <>
          <NearbyReaderList readers={readers} isSearching={isSearching} onConnect={onConnect} />
          <PowerSection />
        </>
      );
    }
    return isSearching ? (
      <ReaderActivity title={t('searching.title')} message={t('searching.message')} />
    ) : (
      <EmptyState
        illustration={<ReaderIllustration />}
        title={t('noneFound.title')}
        message={t('noneFound.message')}
      />
    );
  };

  const searchButton = (
    <Button
      variant={readers.length > 0 ? 'secondary' : 'primary'}
      icon="refresh"
      label={t('searchAgain')}
      onPress={restartSearch}
    />
  );

  return (
    <Page header={header} primaryAction={isSearching && readers.length === 0 ? null : searchButton}>
      <ErrorBanner error={connectionError} />
      {renderContent()}
    </Page>
  );
};
