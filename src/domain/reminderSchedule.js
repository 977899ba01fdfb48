import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';

import { coversFilter } from './filter';
import { REPEAT } from './records';
import { hasReads } from './sessions';

const DAY_OFFSETS = [-7, -6, -5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5, 6, 7];

// A check that finishes this long before an occurrence, or later, completes it.
const EARLY_CHECK_WINDOW_MS = 60 * 60 * 1000;

/** Returns the epoch time at which the local clock shows `time` (`HH:mm`) on `day`. */
export const getTimeOnDay = (day, time) => {
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(day).setHours(hours, minutes, 0, 0);
};

/** Returns a single occurrence, or the repeated ones within a week of `now`, in order. */
export const listOccurrences = ({ repeat, date, weekdays, time }, now) => {
  if (repeat === REPEAT.ONCE) return [getTimeOnDay(parseISO(date), time)];

  return DAY_OFFSETS.map(dayOffset => addDays(now, dayOffset))
    .filter(day => repeat === REPEAT.DAILY || weekdays.includes(day.getDay()))
    .map(day => getTimeOnDay(day, time));
};

export const getNextOccurrence = (reminder, now) =>
  listOccurrences(reminder, now).find(time => time > now) ?? null;

const coversReminder = ({ listId, filter }, reminder) =>
  listId === reminder.listId && coversFilter(filter, reminder.filter);

/** An edit of `reminder` cancels its `dismissal`. */
export const isDismissed = (reminder, dismissal) => dismissal?.scheduledAt === reminder.scheduledAt;

/**
 * Returns the time up to which the occurrences of `reminder` are dismissed or done.
 * An edit of the reminder cancels both. `finishedSessions` is sorted with the latest first.
 */
export const getHandledUntil = (reminder, { dismissal, finishedSessions }) => {
  const session = finishedSessions.find(
    candidate => hasReads(candidate) && coversReminder(candidate, reminder)
  );
  const isChecked = session?.finishedAt > reminder.scheduledAt;
  return Math.max(
    isDismissed(reminder, dismissal) ? dismissal.time : 0,
    isChecked ? session.finishedAt + EARLY_CHECK_WINDOW_MS : 0
  );
};

/**
 * Returns the occurrence that Home shows, or `null`: the latest one that is due, or else one today
 * or tomorrow. After today's is handled, tomorrow's waits until midnight.
 *
 * @returns {?{ time: number, isDue: boolean }}
 */
export const getVisibleOccurrence = (reminder, { now, handledUntil }) => {
  const lastTime = listOccurrences(reminder, now).findLast(
    time => time <= now && time > reminder.scheduledAt
  );
  if (lastTime > handledUntil) return { time: lastTime, isDue: true };
  if (lastTime && isSameDay(lastTime, now)) return null;

  const nextTime = getNextOccurrence(reminder, now);
  const isUpcoming = nextTime > handledUntil && differenceInCalendarDays(nextTime, now) <= 1;
  return isUpcoming ? { time: nextTime, isDue: false } : null;
};
