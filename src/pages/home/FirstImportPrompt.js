import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ROUTE } from '../../navigation/routes';
import { selectSyncStatus } from '../../selectors/syncSelectors';
import { Button, EmptyState, LoadingState } from '../../widgets';
import { TemplateButton } from '../../widgets/lists';
import { StockListIllustration } from './StockListIllustration';

export const FirstImportPrompt = () => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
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
      <TemplateButton />
    </EmptyState>
  );
};
