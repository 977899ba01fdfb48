import { TEST_TIME, buildReminder } from '../../dev/testing/builders';
import { REPEAT } from './records';
import { deriveTriggers } from './reminderTriggers';

const getOccurrence = day => new Date(2027, 0, day, 9, 30).getTime();

const deriveSchedule = (reminderFields, { handledUntil = 0, maxTriggerCount = 50 } = {}) =>
  deriveTriggers(
    reminderFields.map(fields => ({ reminder: buildReminder(fields), handledUntil })),
    { now: TEST_TIME, maxTriggerCount }
  ).map(({ repeat, timestamp }) => [repeat, timestamp]);

it('gives a daily reminder one repeating trigger', () => {
  expect(deriveSchedule([{}])).toEqual([[REPEAT.DAILY, getOccurrence(10)]]);
});

it('gives a weekly reminder one trigger per weekday', () => {
  expect(deriveSchedule([{ repeat: REPEAT.WEEKLY, weekdays: [0, 5] }])).toEqual([
    [REPEAT.WEEKLY, getOccurrence(10)],
    [REPEAT.WEEKLY, getOccurrence(15)],
  ]);
});

it('gives a reminder that has passed no trigger', () => {
  expect(deriveSchedule([{ repeat: REPEAT.ONCE, date: '2027-01-09' }])).toEqual([]);
});

it('gives a handled single occurrence no trigger', () => {
  expect(
    deriveSchedule([{ repeat: REPEAT.ONCE, date: '2027-01-10' }], {
      handledUntil: getOccurrence(10),
    })
  ).toEqual([]);
});

it.each([
  [{ repeat: REPEAT.DAILY }, [11]],
  [{ repeat: REPEAT.WEEKLY, weekdays: [0, 5] }, [15, 17]],
])('starts the triggers of %j after a handled occurrence', (fields, expectedDays) => {
  const schedule = deriveSchedule([fields], { handledUntil: getOccurrence(10) });

  expect(schedule).toEqual(expectedDays.map(day => [fields.repeat, getOccurrence(day)]));
});

it('keeps the soonest triggers when there are more than the platform allows', () => {
  const reminders = ['2027-01-20', '2027-01-12'].map(date => ({ repeat: REPEAT.ONCE, date }));

  expect(deriveSchedule(reminders, { maxTriggerCount: 1 })).toEqual([
    [REPEAT.ONCE, getOccurrence(12)],
  ]);
});
