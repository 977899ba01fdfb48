import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export const NoMatchState = ({ query, isCompact, children }) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      isCompact={isCompact}
      title={t('noMatch.title')}
      message={t('noMatch.message', { query: query.trim() })}
    >
      {children}
    </EmptyState>
  );
};
