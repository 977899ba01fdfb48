import { useTranslation } from 'react-i18next';

import { FILTER_FIELDS } from '../../domain/filter';
import { REPEAT } from '../../domain/records';
import { listOccurrences } from '../../domain/reminderSchedule';
import { useFormatters, useServices } from '../../hooks';

/** Returns a line such as "Every day at 9:30 · Front counter". */
export const useScheduleText = reminder => {
  const { t } = useTranslation('reminders');
  const { clock } = useServices();
  const { formatDay, formatFilterValue, formatTime } = useFormatters();
  const { repeat, weekdays, filter } = reminder;
  const [occurrence] = listOccurrences(reminder, clock.getTime());
  const weekdayKey = weekdays.length === 1 ? 'common:date.weekdays' : 'common:date.shortWeekdays';

  const days =
    repeat === REPEAT.ONCE
      ? formatDay(occurrence)
      : weekdays.map(weekday => t(`${weekdayKey}.${weekday}`)).join(t('weekdaySeparator'));
  const filterValues = FILTER_FIELDS.map(field => filter[field]).filter(value => value !== null);

  return [
    t(`schedule.${repeat}`, { days, time: formatTime(occurrence) }),
    ...filterValues.map(formatFilterValue),
  ].join(' · ');
};
