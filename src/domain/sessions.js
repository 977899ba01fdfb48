import { millisecondsInDay } from 'date-fns/constants';

import { SESSION_STATUS } from './records';

const EDIT_PERIOD_MS = millisecondsInDay;

export const isFinished = session => session?.status === SESSION_STATUS.FINISHED;

export const isScanning = session => session?.status === SESSION_STATUS.SCANNING;

/** Most recently finished first. */
export const listFinishedSessions = sessions =>
  sessions.filter(isFinished).sort((first, second) => second.finishedAt - first.finishedAt);

/** Tells whether this phone can mark items as found and set notes in the results of `session`. */
export const canEditResults = (session, now) =>
  session.isStartedOnDevice && now - session.finishedAt <= EDIT_PERIOD_MS;
