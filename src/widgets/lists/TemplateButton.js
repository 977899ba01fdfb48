import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { shareTemplateFile } from '../../actions/importActions';
import { useAsyncAction, useErrorToast } from '../../hooks';
import { Button } from '../controls/Button';

export const TemplateButton = () => {
  const { t } = useTranslation('import');
  const dispatch = useDispatch();
  const showError = useErrorToast();
  const sharing = useAsyncAction();

  return (
    <Button
      isCompact
      variant="text"
      label={t('template.get')}
      isLoading={sharing.isRunning}
      onPress={() => sharing.run(() => dispatch(shareTemplateFile()).catch(showError))}
    />
  );
};
