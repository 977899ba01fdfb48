import { createSelector } from '@reduxjs/toolkit';

import { listFinishedSessions } from '../domain/sessions';

export const selectStockList = (state, listId) => state.stockLists[listId];

export const selectScanSession = (state, sessionId) => state.scanSessions[sessionId];

/** Most recently refreshed first. */
export const selectStockLists = createSelector([state => state.stockLists], listsById =>
  Object.values(listsById).sort((first, second) => second.lastRefreshedAt - first.lastRefreshedAt)
);

/** Most recently finished first. */
export const selectFinishedSessions = createSelector([state => state.scanSessions], sessionsById =>
  listFinishedSessions(Object.values(sessionsById))
);
