import { addHours } from 'date-fns/addHours';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfHour } from 'date-fns/startOfHour';

import { WHOLE_FILE_FILTER } from '../../domain/filter';
import { REPEAT } from '../../domain/records';
import { getNextOccurrence } from '../../domain/reminderSchedule';

export const serializeDate = date => lightFormat(date, 'yyyy-MM-dd');

export const serializeTime = date => lightFormat(date, 'HH:mm');

/** A new reminder is daily at the next full hour. Fields that `reminder` lacks get defaults. */
export const buildInitialValues = ({ reminder, listId, now }) => {
  const nextHour = startOfHour(addHours(now, 1));
  return {
    listId,
    filter: WHOLE_FILE_FILTER,
    repeat: REPEAT.DAILY,
    time: serializeTime(nextHour),
    enabled: true,
    ...reminder,
    date: reminder?.date ?? serializeDate(nextHour),
    weekdays: reminder?.repeat === REPEAT.WEEKLY ? reminder.weekdays : [nextHour.getDay()],
  };
};

/** Returns translation keys by field name. */
export const validateValues = (values, now) => {
  if (values.repeat === REPEAT.WEEKLY && values.weekdays.length === 0)
    return { weekdays: 'form.noWeekday' };
  return getNextOccurrence(values, now) === null ? { time: 'form.timePassed' } : {};
};
