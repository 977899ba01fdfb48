import { buildScanSession, TEST_TIME } from '../../dev/testing/builders';
import { canCarryOver, getSharedFilter, listCombinableSessions } from './carryOver';
import { WHOLE_FILE_FILTER } from './filter';
import { SESSION_STATUS } from './records';

const DAY_MS = 24 * 60 * 60 * 1000;

describe('canCarryOver', () => {
  it.each([
    [DAY_MS, true],
    [DAY_MS + 1, false],
  ])('%d ms after Finish is %s', (ageMs, expected) => {
    expect(canCarryOver(buildScanSession(), TEST_TIME + ageMs)).toBe(expected);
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
    const expired = buildScanSession({ listId: 'silver', finishedAt: TEST_TIME - 2 * DAY_MS });

    expect(listCombinableSessions([...pair, recent, expired], TEST_TIME)).toEqual(pair);
  });
});

describe('getSharedFilter', () => {
  const filter = { group: 'Rings', location: null };

  it.each([
    ['the same filter', { group: 'Rings', location: null }, filter],
    ['another spelling', { group: ' RINGS', location: null }, filter],
    ['another value', { group: 'Chains', location: null }, WHOLE_FILE_FILTER],
    ['a filter on items without a location', { group: 'Rings', location: '' }, WHOLE_FILE_FILTER],
  ])('handles %s', (_, otherFilter, expected) => {
    const sessions = [buildScanSession({ filter }), buildScanSession({ filter: otherFilter })];

    expect(getSharedFilter(sessions)).toEqual(expected);
  });
});
