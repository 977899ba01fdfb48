import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useAsyncAction, useFormatters, useToast } from '../../hooks';

/** Returns a `useAsyncAction` result whose `shareFile(shareResults)` runs one export thunk. */
export const useResultExport = (session, results) => {
  const { t } = useTranslation('results');
  const { formatAuditLabel, formatError } = useFormatters();
  const dispatch = useDispatch();
  const showToast = useToast();
  const action = useAsyncAction();
  const { error, clearError } = action;

  useEffect(() => {
    if (!error) return;
    showToast(formatError(error), { isError: true });
    clearError();
  }, [error, clearError, formatError, showToast]);

  const shareFile = shareResults =>
    action.run(async task => {
      const label = formatAuditLabel(session.filter);
      const isShared = await dispatch(shareResults({ session, results, label }, task));
      if (isShared) showToast(t('export.done'));
    });

  return { ...action, shareFile };
};
