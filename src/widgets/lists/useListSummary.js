import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';

import { useCurrentTime, useFormatters, useIsNarrowScreen } from '../../hooks';

/** Returns a line such as "3,214 items · refreshed today 8:05". An earlier day has no time. */
export const useListSummary = list => {
  const { lastRefreshedAt } = list;
  const { t } = useTranslation('lists');
  const { formatDateTime, formatDay, formatListSize } = useFormatters();
  const isNarrowScreen = useIsNarrowScreen();
  const isToday = isSameDay(lastRefreshedAt, useCurrentTime());
  const formatRefreshTime = isToday ? formatDateTime : formatDay;
  const time = formatRefreshTime(lastRefreshedAt, { isInline: true });

  return [formatListSize(list), isNarrowScreen ? time : t('refreshed', { time })].join(' · ');
};
