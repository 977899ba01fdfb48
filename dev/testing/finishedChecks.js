import { AppError } from '../../src/domain/AppError';
import { buildItems, buildScanSession, buildStockList } from './builders';
import { createTestStore } from './testStore';

/** Returns a test store's services with one list, and helpers that store lists and results. */
export const setUpFinishedChecks = async () => {
  const syncEngine = {};
  const { store, persistor, services } = await createTestStore({ syncEngine });
  // An injected storage fault must not hit the store's own first write.
  await persistor.flush();
  const { database } = services;
  const offlineSessionIds = new Set();

  syncEngine.loadResults = async sessionId => {
    if (!offlineSessionIds.has(sessionId)) return database.readResults(sessionId);
    throw new AppError('results_unavailable_offline', `Session ${sessionId} is offline`);
  };

  const createList = (items, overrides) => {
    const { id, snapshotId, ...fields } = buildStockList(overrides);
    return database.createStockList(fields, items);
  };
  const list = await createList(buildItems(3));

  const finishCheck = (results, overrides) =>
    database.finishScanSession(
      buildScanSession({ listId: list.id, snapshotId: list.snapshotId, ...overrides }),
      results
    );

  return {
    ...services,
    dispatch: store.dispatch,
    list,
    offlineSessionIds,
    createList,
    finishCheck,
  };
};
