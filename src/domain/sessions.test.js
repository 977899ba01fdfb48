import { buildScanSession } from '../../dev/testing/builders';
import { alignSession } from './sessions';

const buildSession = deviceClock =>
  buildScanSession({
    startedAt: 100,
    finishedAt: 400,
    readPeriod: { firstReadAt: 200, lastReadAt: 300 },
    sourceSessions: [{ id: 'source-1', finishedAt: 50 }],
    deviceClock,
  });

describe('alignSession', () => {
  it('shifts every time of a session from a phone whose clock is behind', () => {
    const session = alignSession(buildSession({ offsetMs: 1000, latestTime: 9000 }), 0);

    expect(session).toMatchObject({
      clockShiftMs: 1000,
      startedAt: 1100,
      finishedAt: 1400,
      readPeriod: { firstReadAt: 1200, lastReadAt: 1300 },
      sourceSessions: [{ finishedAt: 1050 }],
    });
  });

  it.each([
    ['has not synced', null, 1000, 400],
    ['is on the same wrong clock as this phone', { offsetMs: 1000, latestTime: 9000 }, 1000, 400],
    ['is right while this phone is behind', { offsetMs: 0, latestTime: 9000 }, 100, 300],
    ['would finish after its arrival', { offsetMs: 0, latestTime: 250 }, 0, 250],
  ])('converts Finish of a session that %s', (_, deviceClock, clockOffsetMs, expectedTime) => {
    expect(alignSession(buildSession(deviceClock), clockOffsetMs).finishedAt).toBe(expectedTime);
  });
});
