import { ActivityLog } from '../../src/activity';
import { NOT_FOUND_CODE } from '../../src/database';
import { AppError } from '../../src/domain/AppError';
import { ListRepository, SourceReader } from '../../src/lists';
import { ListStateTracker, ResultRepository } from '../../src/results';
import { Scanner } from '../../src/scanning';

/** Adds the services over `baseServices.database`. By default, the server has no results. */
export const addDatabaseServices = baseServices => {
  const downloadResults = async sessionId => {
    if (baseServices.database.hasResults(sessionId)) return;
    throw new AppError(NOT_FOUND_CODE, `The server has no session ${sessionId}`);
  };
  const syncEngine = {
    downloadResults,
    getStatus: () => ({ lastSyncedAt: null }),
    onStatusChange: () => () => {},
  };
  const services = { syncEngine, ...baseServices };
  services.sourceReader = new SourceReader(services);
  services.activityLog = new ActivityLog(services);
  services.resultRepository = new ResultRepository(services);
  services.listRepository = new ListRepository(services);
  services.listStateTracker = new ListStateTracker(services);
  services.scanner = new Scanner(services);
  return services;
};
