import { buildScanSession } from '../../dev/testing/builders';
import { WHOLE_FILE_FILTER } from './filter';
import { findSupersedingSession, listEarlierSessions, listOperatorNames } from './sessionHistory';
import { SESSION_STATUS } from './records';

const LIST_ID = 'list-1';

const buildCheck = (finishedAt, overrides) =>
  buildScanSession({ listId: LIST_ID, finishedAt, ...overrides });

const buildRecount = (finishedAt, source) =>
  buildCheck(finishedAt, { sourceSessions: [{ id: source.id, finishedAt: source.finishedAt }] });

const NO_READS = { counts: { matched: 0, missing: 1, extra: 0, unknown: 0 } };

describe('findSupersedingSession', () => {
  const RINGS = { group: 'Rings', location: null };
  const buildSweep = (firstReadAt, lastReadAt, overrides) =>
    buildCheck(lastReadAt, {
      readPeriod: { firstReadAt, lastReadAt },
      filter: RINGS,
      ...overrides,
    });
  const session = buildSweep(10, 20);

  it.each([
    [true, 'a later check with the same filter', buildSweep(30, 40)],
    [true, 'a later whole-file check', buildSweep(30, 40, { filter: WHOLE_FILE_FILTER })],
    [true, 'its recount', buildSweep(10, 20, { sourceSessions: [{ id: session.id }] })],
    [false, 'itself', session],
    [false, 'a check that ran at the same time', buildSweep(15, 25)],
    [
      false,
      'a later check of a part',
      buildSweep(30, 40, { filter: { ...RINGS, location: 'L1' } }),
    ],
    [false, 'a later check without reads', buildCheck(40, NO_READS)],
    [false, 'a later check of another list', buildSweep(30, 40, { listId: 'list-2' })],
    [false, 'a later combination of older reads', buildSweep(1, 5, { finishedAt: 40 })],
  ])('finds one (%s) in %s', (expected, _, other) => {
    expect(findSupersedingSession(session, [other]) === other).toBe(expected);
  });
});

describe('listEarlierSessions', () => {
  it('returns earlier checks newest first', () => {
    const sessions = [buildCheck(1), buildCheck(2), buildCheck(3)];

    expect(listEarlierSessions(sessions[2], sessions)).toEqual([sessions[1], sessions[0]]);
  });

  it.each([
    ['a later check', buildCheck(9)],
    ['a check of another list', buildCheck(1, { listId: 'list-2' })],
    ['a check without reads', buildCheck(1, NO_READS)],
    ['an open check', buildCheck(null, { status: SESSION_STATUS.PAUSED })],
  ])('omits %s', (_, other) => {
    const session = buildCheck(5);

    expect(listEarlierSessions(session, [session, other])).toEqual([]);
  });

  it('omits another recount of the same check', () => {
    const firstSweep = buildCheck(1);
    const sessions = [firstSweep, buildRecount(2, firstSweep), buildRecount(3, firstSweep)];

    expect(listEarlierSessions(sessions[2], sessions)).toEqual([]);
  });

  it('omits the whole chain of sessions that a recount started from', () => {
    const yesterday = buildCheck(1);
    const firstSweep = buildCheck(2);
    const secondSweep = buildRecount(3, firstSweep);
    const thirdSweep = buildRecount(4, secondSweep);

    const checks = listEarlierSessions(thirdSweep, [
      yesterday,
      firstSweep,
      secondSweep,
      thirdSweep,
    ]);

    expect(checks).toEqual([yesterday]);
  });
});

describe('listOperatorNames', () => {
  it('names each person behind the sources of a session once, and nobody else', () => {
    const source = buildCheck(10, { countedBy: 'Night shift' });
    const unnamedRecount = buildRecount(20, source);
    const namedRecount = { ...buildRecount(30, unnamedRecount), countedBy: 'Day shift' };
    const otherCheck = buildCheck(5, { countedBy: 'Owner' });

    const sessions = [namedRecount, unnamedRecount, source, otherCheck];

    expect(listOperatorNames(namedRecount, sessions)).toEqual(['Day shift', 'Night shift']);
  });
});
