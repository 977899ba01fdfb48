import { NOT_FOUND_CODE } from '../database';
import { AppError } from '../domain/AppError';
import { RECORD_TYPE, SESSION_STATUS } from '../domain/records';
import { scaleProgress } from '../tasks';
import { OFFLINE_CODE } from './syncStatus';

const DOWNLOAD_PROGRESS_SHARE = 0.9;
// Results opens the previous check as well as its own.
const SESSION_IN_USE_COUNT = 3;

export const createResultLoader = ({ database, downloader }, requestSync) => {
  let loadedSessionIds = [];

  const getRevision = sessionId => {
    const session = database.getRecord(RECORD_TYPE.SCAN_SESSION, sessionId);
    if (session?.status === SESSION_STATUS.FINISHED) return session.revision;
    throw new AppError(NOT_FOUND_CODE, `There is no finished session ${sessionId}`);
  };

  /** Downloads the known revision, or pulls the session if the server no longer has that one. */
  const downloadCurrentRevision = async (sessionId, task) => {
    const revision = getRevision(sessionId);
    if (await downloader.downloadResults(sessionId, task)) return;

    const syncError = await requestSync();
    if (getRevision(sessionId) === revision) {
      throw syncError ?? new AppError(NOT_FOUND_CODE, `The server has no session ${sessionId}`);
    }
  };

  const readOrDownloadResults = async (sessionId, task) => {
    let results = await database.readResults(sessionId, task);
    while (!results) {
      await downloadCurrentRevision(sessionId, scaleProgress(task, 0, DOWNLOAD_PROGRESS_SHARE));
      results = await database.readResults(
        sessionId,
        scaleProgress(task, DOWNLOAD_PROGRESS_SHARE, 1)
      );
    }
    return results;
  };

  return {
    isSessionInUse: sessionId => loadedSessionIds.includes(sessionId),

    /** Returns the results of a finished session, from this device if it has them. */
    loadResults: async (sessionId, task) => {
      loadedSessionIds = [...new Set([sessionId, ...loadedSessionIds])].slice(
        0,
        SESSION_IN_USE_COUNT
      );
      try {
        return await readOrDownloadResults(sessionId, task);
      } catch (error) {
        if (error.code !== OFFLINE_CODE) throw error;
        throw new AppError(
          'results_unavailable_offline',
          `The results of session ${sessionId} are not on this device`,
          { cause: error }
        );
      }
    },
  };
};
