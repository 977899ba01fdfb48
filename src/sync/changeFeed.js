import limits from '../domain/limits.json';

/**
 * Resolves to a page of the change feed, and stores the clock offset that it reports.
 *
 * @param {import('./SyncEngine').SyncContext} context
 * @param {{ cursor: number, limit?: number, skipRemovedNotes?: boolean }} query
 * @returns {Promise<import('../api/schema').ChangePage>}
 */
export const fetchPage = async ({ syncApi, pageSizer, database, clock }, query) => {
  const { getSyncState, saveSyncState } = database.remoteChanges;
  const { clockOffsetMs } = getSyncState();
  const page = await pageSizer.transferChunk(query.limit ?? limits.maxChunkRowCount, limit =>
    syncApi.fetchChanges({ ...query, limit, deviceTime: clock.getTime(), clockOffsetMs })
  );
  await saveSyncState({ clockOffsetMs: page.clockOffsetMs });
  return page;
};

/**
 * Compares everything on this phone with the server, if either of them has lost data.
 *
 * @param {import('./SyncEngine').SyncContext} context
 */
export const reconcileIfNeeded = async context => {
  const { remoteChanges } = context.database;
  if (!remoteChanges.getSyncState().needsReconciliation) return;

  const pages = [await fetchPage(context, { cursor: 0 })];
  while (pages.at(-1).hasMore)
    pages.push(await fetchPage(context, { cursor: pages.at(-1).cursor }));
  await remoteChanges.reconcile(pages);
};
