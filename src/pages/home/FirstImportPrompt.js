import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { shareTemplateFile } from '../../actions/importActions';
import { useAsyncAction } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { selectSyncStatus } from '../../selectors/syncSelectors';
import { Button, EmptyState, ErrorBanner, LoadingState } from '../../widgets';
import { StockListIllustration } from './StockListIllustration';

export const FirstImportPrompt = () => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const sharing = useAsyncAction();
  const { transfer } = useSelector(selectSyncStatus);

  // On a new phone, the prompt would suggest that the account's lists are lost.
  if (transfer?.direction === 'download') {
    return (
      <LoadingState
        message={t('downloading', { listName: transfer.listName })}
        progress={transfer.fraction}
      />
    );
  }

  return (
    <EmptyState
      illustration={<StockListIllustration />}
      title={t('firstImport.title')}
      message={t('firstImport.message')}
    >
      <Button
        icon="tray-arrow-down"
        label={t('import')}
        onPress={() => navigation.navigate(ROUTE.IMPORT)}
      />
      <Button
        variant="text"
        label={t('firstImport.template')}
        isLoading={sharing.isRunning}
        onPress={() => sharing.run(() => dispatch(shareTemplateFile()))}
      />
      <ErrorBanner error={sharing.error} />
    </EmptyState>
  );
};
