import { isResumable } from '../domain/openSession';
import { SESSION_STATUS } from '../domain/records';

/** Returns the live progress of `sessionId`, or `null` unless the scanner holds that session. */
export const selectScanProgress = ({ scan: { progress } }, sessionId) =>
  progress?.sessionId === sessionId ? progress : null;

export const selectIsScanning = state => state.scan.progress?.status === SESSION_STATUS.SCANNING;

/** Returns the stored record of the session that can be resumed, if there is one. */
export const selectResumableSession = state => Object.values(state.scanSessions).find(isResumable);
