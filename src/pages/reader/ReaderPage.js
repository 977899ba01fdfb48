import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { connectReader, disconnectReader } from '../../actions/readerActions';
import { useAsyncAction } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { selectReaderState } from '../../selectors/readerSelectors';
import { Button, Chip, Page, PageHeader } from '../../widgets';
import { ConnectedReader } from './connection/ConnectedReader';
import { ReaderActivity } from './connection/ReaderActivity';
import { ReaderDiscovery } from './connection/ReaderDiscovery';

export const ReaderPage = () => {
  const { t } = useTranslation('reader');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { isConnected, pendingConnection } = useSelector(selectReaderState);
  const connection = useAsyncAction();

  const guideChip = (
    <Chip
      icon="book-open-page-variant-outline"
      label={t('guide')}
      onPress={() => navigation.navigate(ROUTE.GUIDE)}
    />
  );
  const header = <PageHeader title={t('title')} status={guideChip} />;

  if (isConnected) return <ConnectedReader header={header} />;

  if (pendingConnection) {
    const cancelButton = (
      <Button
        variant="secondary"
        label={t('common:actions.cancel')}
        onPress={() => dispatch(disconnectReader())}
      />
    );
    return (
      <Page header={header} primaryAction={cancelButton}>
        <ReaderActivity
          title={t('connecting.title')}
          message={t('connecting.message', { name: pendingConnection.name })}
        />
      </Page>
    );
  }

  return (
    <ReaderDiscovery
      header={header}
      connectionError={connection.error}
      onSearchAgain={connection.clearError}
      onConnect={nearbyReader => connection.run(() => dispatch(connectReader(nearbyReader)))}
    />
  );
};
