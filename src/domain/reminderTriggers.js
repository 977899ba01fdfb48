import { REPEAT } from './records';
import { listOccurrences } from './reminderSchedule';

const buildTriggers = ({ reminder, handledUntil }, now) => {
  const { repeat } = reminder;
  // A weekly trigger repeats on one weekday only.
  const triggerCount = repeat === REPEAT.WEEKLY ? reminder.weekdays.length : 1;
  const startTime = Math.max(now, handledUntil);

  return listOccurrences(reminder, startTime)
    .filter(time => time > startTime)
    .slice(0, triggerCount)
    .map(timestamp => ({ repeat, timestamp }));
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
