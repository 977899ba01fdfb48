import { createSelector } from '@reduxjs/toolkit';

import { alignSession, listAlignedSessions } from '../domain/sessions';

export const selectStockList = (state, listId) => state.stockLists[listId];

export const selectClockOffsetMs = state => state.sync.clockOffsetMs;

/** Aligned to this phone's clock. */
export const selectScanSession = createSelector(
  [(state, sessionId) => state.scanSessions[sessionId], selectClockOffsetMs],
  alignSession,
  // A session that needs no shift is returned as it is.
  { devModeChecks: { identityFunctionCheck: 'never' } }
);

/** Most recently refreshed first. */
export const selectStockLists = createSelector([state => state.stockLists], listsById =>
  Object.values(listsById).sort((first, second) => second.lastRefreshedAt - first.lastRefreshedAt)
);

/** Aligned to this phone's clock, most recently finished first. */
export const selectFinishedSessions = createSelector(
  [state => state.scanSessions, selectClockOffsetMs],
  (sessionsById, clockOffsetMs) => listAlignedSessions(Object.values(sessionsById), clockOffsetMs)
);
