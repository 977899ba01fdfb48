import { buildScanSession, TEST_TIME } from '../../dev/testing/builders';
import { canCarryOver, getSourceRelation, listCombinableSessions } from './carryOver';
import { SESSION_STATUS } from './records';

const DAY_MS = 24 * 60 * 60 * 1000;

describe('canCarryOver', () => {
  it.each([
    [30 * DAY_MS, true],
    [30 * DAY_MS + 1, false],
  ])('%d ms after the oldest read is %s', (ageMs, expected) => {
    const readPeriod = { firstReadAt: TEST_TIME - ageMs, lastReadAt: TEST_TIME };

    expect(canCarryOver(buildScanSession({ readPeriod }), TEST_TIME)).toBe(expected);
  });

  it('is false for an open session', () => {
    const session = buildScanSession({ status: SESSION_STATUS.PAUSED, finishedAt: null });

    expect(canCarryOver(session, TEST_TIME)).toBe(false);
  });
});

describe('listCombinableSessions', () => {
  it('keeps only recent sessions that share their list with another', () => {
    const pair = [buildScanSession({ listId: 'gold' }), buildScanSession({ listId: 'gold' })];
    const recent = buildScanSession({ listId: 'silver' });
    const expired = buildScanSession({ listId: 'silver', finishedAt: TEST_TIME - 31 * DAY_MS });

    expect(listCombinableSessions([...pair, recent, expired], TEST_TIME)).toEqual(pair);
  });
});

it.each([
  ['repeat', 'two sweeps of everything', [97, 2, 1]],
  ['repeat', 'just over half in common', [51, 50, 50]],
  ['parts', 'exactly half in common', [50, 50, 50]],
  ['parts', 'halves that overlap by 15%', [15, 43, 42]],
  ['unclear', 'a later sweep that finds a tenth', [10, 90, 0]],
  ['unclear', 'a later sweep that finds nothing', [0, 100, 0]],
])(
  'getSourceRelation is "%s" for %s',
  (expected, _, [sharedCount, earlierOnlyCount, laterOnlyCount]) => {
    expect(getSourceRelation({ sharedCount, earlierOnlyCount, laterOnlyCount })).toBe(expected);
  }
);
