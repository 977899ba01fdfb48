import { SESSION_STATUS } from './records';

/** Tells whether `session` was started and not finished. An untouched draft is not resumable. */
export const isResumable = ({ status }) =>
  status === SESSION_STATUS.SCANNING || status === SESSION_STATUS.PAUSED;

/** Returns the number of distinct tags that a session with `counts` has found. */
export const countReadTags = counts => counts.matched + counts.extra + counts.unknown;
