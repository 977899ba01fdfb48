import { buildReminder, buildScanSession } from '../../dev/testing/builders';
import { REPEAT } from './records';
import { getHandledUntil, getNextOccurrence, getVisibleOccurrence } from './reminderSchedule';

// 10 January 2027 is a Sunday. The default reminder is daily at 9:30, saved at 9:00 on that day.
const getTime = (day, hours, minutes = 0) => new Date(2027, 0, day, hours, minutes).getTime();

describe('getNextOccurrence', () => {
  it.each([
    ['later today', {}, getTime(10, 9), getTime(10, 9, 30)],
    ['tomorrow once today has passed', {}, getTime(10, 9, 30), getTime(11, 9, 30)],
    [
      'the next chosen weekday',
      { repeat: REPEAT.WEEKLY, weekdays: [0, 3] },
      getTime(10, 10),
      getTime(13, 9, 30),
    ],
    [
      'the same weekday next week',
      { repeat: REPEAT.WEEKLY, weekdays: [0] },
      getTime(10, 10),
      getTime(17, 9, 30),
    ],
    [
      'a distant date',
      { repeat: REPEAT.ONCE, date: '2027-01-30' },
      getTime(10, 9),
      getTime(30, 9, 30),
    ],
    [
      'null after a single occurrence',
      { repeat: REPEAT.ONCE, date: '2027-01-10' },
      getTime(10, 10),
      null,
    ],
  ])('returns %s', (_, fields, now, expectedTime) => {
    expect(getNextOccurrence(buildReminder(fields), now)).toBe(expectedTime);
  });
});

describe('getVisibleOccurrence', () => {
  const getOccurrence = ({ now, handledUntil = 0, ...fields }) =>
    getVisibleOccurrence(buildReminder(fields), { now, handledUntil });

  it('shows an occurrence as due from its time', () => {
    expect(getOccurrence({ now: getTime(10, 9, 30) })).toEqual({
      time: getTime(10, 9, 30),
      isDue: true,
    });
  });

  it('does not treat an occurrence from before the last edit as due', () => {
    expect(getOccurrence({ now: getTime(10, 9, 10) })).toEqual({
      time: getTime(10, 9, 30),
      isDue: false,
    });
  });

  it('hides an occurrence that is later than tomorrow', () => {
    expect(
      getOccurrence({ now: getTime(10, 9), repeat: REPEAT.ONCE, date: '2027-01-12' })
    ).toBeNull();
  });

  it.each([
    ['before', getTime(10, 9, 10)],
    ['after', getTime(10, 23)],
  ])('hides a handled occurrence %s its time', (_, now) => {
    expect(getOccurrence({ now, handledUntil: getTime(10, 9, 30) })).toBeNull();
  });

  it('shows the occurrence that follows a handled one on the next day', () => {
    const occurrence = getOccurrence({ now: getTime(11, 0), handledUntil: getTime(10, 9, 30) });

    expect(occurrence).toEqual({ time: getTime(11, 9, 30), isDue: false });
  });
});

describe('getHandledUntil', () => {
  const reminder = buildReminder({ filter: { group: null, location: 'Safe' } });
  const buildSessions = fields => [
    buildScanSession({ listId: reminder.listId, finishedAt: getTime(10, 10), ...fields }),
  ];

  it.each([
    ['the whole file', {}],
    ['the same location in another spelling', { filter: { group: null, location: 'SAFE' } }],
  ])('extends an hour past a check of %s', (_, fields) => {
    expect(getHandledUntil(reminder, { finishedSessions: buildSessions(fields) })).toBe(
      getTime(10, 11)
    );
  });

  it.each([
    ['of another list', { listId: 'other-list' }],
    ['of only some of the items', { filter: { group: 'Rings', location: 'Safe' } }],
    ['with no reads', { counts: { matched: 0, missing: 3, extra: 0, unknown: 0 } }],
    ['from before the reminder was saved', { finishedAt: getTime(10, 8, 55) }],
  ])('ignores a check %s', (_, fields) => {
    expect(getHandledUntil(reminder, { finishedSessions: buildSessions(fields) })).toBe(0);
  });

  it('keeps a check with reads that a check without reads follows', () => {
    const counts = { matched: 0, missing: 3, extra: 0, unknown: 0 };
    const finishedSessions = [
      ...buildSessions({ counts, finishedAt: getTime(10, 12) }),
      ...buildSessions(),
    ];

    expect(getHandledUntil(reminder, { finishedSessions })).toBe(getTime(10, 11));
  });

  it('returns the time of the dismissed occurrence', () => {
    const dismissal = { time: getTime(10, 9, 30), scheduledAt: reminder.scheduledAt };

    expect(getHandledUntil(reminder, { dismissal, finishedSessions: [] })).toBe(dismissal.time);
  });

  it('ignores a dismissal from before the last edit', () => {
    const dismissal = { time: getTime(10, 18), scheduledAt: getTime(9, 9) };

    expect(getHandledUntil(reminder, { dismissal, finishedSessions: [] })).toBe(0);
  });
});
