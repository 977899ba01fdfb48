import { AppError } from '../domain/AppError';

export const createSyncEngine = ({ database }) => ({
  loadResults: async (sessionId, task) => {
    const results = await database.readResults(sessionId, task);
    if (results) return results;
    throw new AppError(
      'results_unavailable_offline',
      `The results of session ${sessionId} are not on this device`
    );
  },
});
