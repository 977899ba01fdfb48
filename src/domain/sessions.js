import { millisecondsInDay } from 'date-fns/constants';

import { countReadTags } from './classification';
import { shiftReadPeriod } from './readPeriod';
import { SESSION_STATUS } from './records';

export const EDIT_PERIOD_MS = millisecondsInDay;

export const isFinished = session => session?.status === SESSION_STATUS.FINISHED;

export const isScanning = session => session?.status === SESSION_STATUS.SCANNING;

/** A session without reads did not look for its items, so its misses say nothing about them. */
export const hasReads = session => countReadTags(session.counts) > 0;

/** Tells whether a finished `session` has items that are missing, or were until a manual find. */
export const hasMisses = ({ counts, summary }) =>
  counts.missing > 0 || summary?.manualFindCount > 0;

/** Most recently finished first. */
export const listFinishedSessions = sessions =>
  sessions.filter(isFinished).sort((first, second) => second.finishedAt - first.finishedAt);

/**
 * Returns a finished `session` with its times on this phone's clock, so that they compare with the
 * current time and with other sessions. Its `clockShiftMs`, if any, converts the times in its rows.
 *
 * @param {number} clockOffsetMs Converts this phone's time to server time.
 */
export const alignSession = (session, clockOffsetMs) => {
  if (!session?.deviceClock) return session;
  const { offsetMs, latestTime } = session.deviceClock;
  const clockShiftMs = Math.min(offsetMs, latestTime - session.finishedAt) - clockOffsetMs;
  if (clockShiftMs === 0) return session;

  return {
    ...session,
    clockShiftMs,
    startedAt: session.startedAt + clockShiftMs,
    finishedAt: session.finishedAt + clockShiftMs,
    readPeriod: shiftReadPeriod(session.readPeriod, clockShiftMs),
    sourceSessions: session.sourceSessions.map(source => ({
      ...source,
      finishedAt: source.finishedAt + clockShiftMs,
    })),
  };
};

/** Converts a `time` in the rows of an aligned `session` to this phone's clock. */
export const alignRowTime = (session, time) => time + (session.clockShiftMs ?? 0);

/** Returns the finished ones of `sessions`, aligned, most recently finished first. */
export const listAlignedSessions = (sessions, clockOffsetMs) =>
  listFinishedSessions(sessions.map(session => alignSession(session, clockOffsetMs)));

/** Tells whether this phone can mark items as found and set notes in the results of `session`. */
export const canEditResults = (session, { now, isSuperseded }) =>
  session.isStartedOnDevice && now - session.finishedAt <= EDIT_PERIOD_MS && !isSuperseded;
