import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';

import { useCurrentTime, useFormatters, useIsNarrowScreen } from '../../hooks';

/** Returns a line such as "3,214 items · refreshed today 8:05". An earlier day has no time. */
export const useListSummary = ({ rowCount, lastRefreshedAt }) => {
  const { t } = useTranslation('lists');
  const { formatDateTime, formatDay } = useFormatters();
  const isNarrowScreen = useIsNarrowScreen();
  const isToday = isSameDay(lastRefreshedAt, useCurrentTime());
  const formatRefreshTime = isToday ? formatDateTime : formatDay;
  const time = formatRefreshTime(lastRefreshedAt, { isInline: true });

  return [
    t('common:itemCount', { count: rowCount }),
    isNarrowScreen ? time : t('refreshed', { time }),
  ].join(' · ');
};
