import { addDays } from 'date-fns/addDays';

import { REPEAT } from './records';
import { listOccurrences } from './reminderSchedule';

const INTERVAL_DAYS = { [REPEAT.DAILY]: 1, [REPEAT.WEEKLY]: 7 };
const SUBSTITUTE_TRIGGER_COUNT = 7;

// iOS ignores the start date of a repeating trigger, so it cannot skip an occurrence. Single
// triggers cover the following ones until the app next runs.
const buildSubstituteTriggers = (repeat, skippedTime) =>
  Array.from({ length: SUBSTITUTE_TRIGGER_COUNT }, (_, index) => ({
    repeat: REPEAT.ONCE,
    timestamp: addDays(skippedTime, (index + 1) * INTERVAL_DAYS[repeat]).getTime(),
  }));

const buildTriggers = ({ reminder, handledUntil }, now) => {
  const { repeat } = reminder;
  // A weekly trigger repeats on one weekday only.
  const triggerCount = repeat === REPEAT.WEEKLY ? reminder.weekdays.length : 1;

  return listOccurrences(reminder, now)
    .filter(time => time > now)
    .slice(0, triggerCount)
    .flatMap(timestamp => {
      if (timestamp > handledUntil) return [{ repeat, timestamp }];
      return repeat === REPEAT.ONCE ? [] : buildSubstituteTriggers(repeat, timestamp);
    });
};

/**
 * Returns the notification triggers that should be pending. Past the platform's limit, the
 * soonest are kept.
 *
 * @param {{ reminder: import('./records').Reminder, handledUntil: number }[]} activeReminders
 * @returns {{ repeat: string, timestamp: number }[]} Each also has the fields of its entry.
 */
export const deriveTriggers = (activeReminders, { now, maxTriggerCount }) =>
  activeReminders
    .flatMap(entry => buildTriggers(entry, now).map(trigger => ({ ...entry, ...trigger })))
    .sort((first, second) => first.timestamp - second.timestamp)
    .slice(0, maxTriggerCount);
