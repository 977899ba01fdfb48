import { AppError } from '../../src/domain/AppError';
import { buildItems, buildScanSession, buildStockList } from './builders';
import { createTestStore } from './testStore';

/** Returns a test store's services with one list, and helpers that store lists and results. */
export const setUpFinishedSessions = async () => {
  const syncEngine = {};
  const { persistor, services } = await createTestStore({ syncEngine });
  // An injected storage fault must not hit the store's own first write.
  await persistor.flush();
  const { database } = services;
  const offlineSessionIds = new Set();

  syncEngine.downloadResults = async sessionId => {
    if (!offlineSessionIds.has(sessionId)) return;
    throw new AppError('results_unavailable_offline', `Session ${sessionId} is offline`);
  };

  const createList = (items, overrides) => {
    const { id, snapshotId, ...fields } = buildStockList(overrides);
    return database.createStockList(fields, items);
  };
  const list = await createList(buildItems(3));

  const finishSession = (results, overrides) =>
    database.finishScanSession(
      buildScanSession({ listId: list.id, snapshotId: list.snapshotId, ...overrides }),
      results
    );

  return {
    ...services,
    list,
    offlineSessionIds,
    createList,
    finishSession,
  };
};
