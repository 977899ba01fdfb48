import { buildScanSession } from '../../dev/testing/builders';
import { listEarlierSessions, listTrendSessions } from './sessionHistory';
import { SESSION_STATUS } from './records';

const LIST_ID = 'list-1';

const buildCheck = (finishedAt, overrides) =>
  buildScanSession({ listId: LIST_ID, finishedAt, ...overrides });

const buildRecount = (finishedAt, source) =>
  buildCheck(finishedAt, { sourceSessions: [{ id: source.id, finishedAt: source.finishedAt }] });

describe('listEarlierSessions', () => {
  it('returns earlier checks newest first', () => {
    const sessions = [buildCheck(1), buildCheck(2), buildCheck(3)];

    expect(listEarlierSessions(sessions[2], sessions)).toEqual([sessions[1], sessions[0]]);
  });

  it.each([
    ['a later check', buildCheck(9)],
    ['a check of another list', buildCheck(1, { listId: 'list-2' })],
    ['an open check', buildCheck(null, { status: SESSION_STATUS.PAUSED })],
  ])('omits %s', (_, other) => {
    const session = buildCheck(5);

    expect(listEarlierSessions(session, [session, other])).toEqual([]);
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

describe('listTrendSessions', () => {
  it('returns the latest six checks oldest first', () => {
    const sessions = [8, 1, 7, 2, 6, 3, 5, 4].map(finishedAt => buildCheck(finishedAt));

    const times = listTrendSessions(sessions, LIST_ID).map(check => check.finishedAt);

    expect(times).toEqual([3, 4, 5, 6, 7, 8]);
  });

  it('omits a filtered check', () => {
    const filtered = buildCheck(1, { filter: { group: 'Rings', location: null } });

    expect(listTrendSessions([filtered], LIST_ID)).toEqual([]);
  });

  it('replaces a check with its recount', () => {
    const firstSweep = buildCheck(1);
    const recount = buildRecount(2, firstSweep);

    expect(listTrendSessions([firstSweep, recount], LIST_ID)).toEqual([recount]);
  });
});
