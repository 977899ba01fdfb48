import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

/** Replaces content that failed to load. */
export const ErrorState = ({ error, title, icon = 'alert-circle-outline', onRetry }) => {
  const { t } = useTranslation();
  const { formatError } = useFormatters();

  return (
    <EmptyState
      icon={icon}
      tone="missing"
      title={title ?? t('errorTitle')}
      message={formatError(error)}
    >
      {onRetry ? <Button icon="refresh" label={t('actions.retry')} onPress={onRetry} /> : null}
    </EmptyState>
  );
};
