import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { Button, EmptyState, ErrorState } from '../../widgets';

// The failures that a retry cannot fix.
const ICONS_BY_CODE = {
  scan_filter_empty: 'filter-off-outline',
  scan_list_deleted: 'file-remove-outline',
  scan_session_closed: 'flag-checkered',
  scan_sources_unavailable: 'clock-alert-outline',
};

/** Explains why a session did not open, and offers the next step. */
export const SessionError = ({ error, onRetry }) => {
  const { t } = useTranslation('scanning');
  const navigation = useNavigation();
  const { formatError } = useFormatters();
  const icon = ICONS_BY_CODE[error.code];

  if (!icon) return <ErrorState error={error} onRetry={onRetry} />;

  const { listId } = error.details;
  return (
    <EmptyState icon={icon} title={t(`errorTitles.${error.code}`)} message={formatError(error)}>
      {listId ? (
        <Button
          label={t('actions.openList')}
          onPress={() => navigation.popTo(ROUTE.LIST_DETAIL, { listId })}
        />
      ) : (
        <Button
          label={t('actions.goHome')}
          onPress={() => navigation.popTo(ROUTE.TABS, { screen: ROUTE.HOME })}
        />
      )}
    </EmptyState>
  );
};
