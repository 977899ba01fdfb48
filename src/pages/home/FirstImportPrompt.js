import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { shareTemplateFile } from '../../actions/importActions';
import { useAsyncAction } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { Button, EmptyState, ErrorBanner } from '../../widgets';
import { StockListIllustration } from './StockListIllustration';

export const FirstImportPrompt = () => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const sharing = useAsyncAction();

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
