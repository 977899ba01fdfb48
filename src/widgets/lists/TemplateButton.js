import { useTranslation } from 'react-i18next';

import { buildTemplateFile } from '../../exporter';
import { useAsyncAction, useErrorToast, useServices } from '../../hooks';
import { Button } from '../controls/Button';

export const TemplateButton = () => {
  const { t } = useTranslation('import');
  const { share } = useServices();
  const showError = useErrorToast();
  const sharing = useAsyncAction();

  return (
    <Button
      isCompact
      variant="text"
      label={t('template.get')}
      isLoading={sharing.isRunning}
      onPress={() => sharing.run(() => buildTemplateFile(t).then(share.shareFile).catch(showError))}
    />
  );
};
