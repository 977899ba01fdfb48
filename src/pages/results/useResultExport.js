import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useAsyncAction,
  useErrorToast,
  useFormatters,
  useListName,
  useServices,
  useToast,
} from '../../hooks';

/**
 * Returns `shareFile(buildFile)`, which builds a file of the session and opens the share sheet,
 * and `writing`, the action for a `ProgressSheet`, which ends when the share sheet opens.
 */
export const useResultExport = (session, results) => {
  const { t } = useTranslation('results');
  const { share } = useServices();
  const formatters = useFormatters();
  const listName = useListName(session);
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
      const source = { session: { ...session, listName }, results, t, formatters };
      setIsWriting(true);
      const file = await buildFile(source, options).finally(() => setIsWriting(false));
      if (await share.shareFile(file)) showToast(t('export.done'));
    });

  return { shareFile, writing: { ...action, isRunning: isWriting } };
};
