import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction, useErrorToast, useServices, useToast } from '../../hooks';

/**
 * Returns `shareFile(buildFile)`, which builds a file of the session and opens the share sheet,
 * and `writing`, the action for a `ProgressSheet`, which ends when the share sheet opens.
 */
export const useResultExport = source => {
  const { t } = useTranslation('results');
  const { share } = useServices();
  const showToast = useToast();
  const showError = useErrorToast();
  const action = useAsyncAction();
  const [isWriting, setIsWriting] = useState(false);
  const { error, clearError } = action;

  useEffect(() => {
    if (!error) return;
    showError(error);
    clearError();
  }, [error, clearError, showError]);

  const shareFile = buildFile =>
    action.run(async options => {
      setIsWriting(true);
      const file = await buildFile(source, options).finally(() => setIsWriting(false));
      if (await share.shareFile(file)) showToast(t('export.done'));
    });

  return { shareFile, writing: { ...action, isRunning: isWriting } };
};
