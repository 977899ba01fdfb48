import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { SESSION_STATUS } from '../domain/records';

export const selectStockList = (state, listId) => state.stockLists[listId];

export const selectScanSession = (state, sessionId) => state.scanSessions[sessionId];

/** Most recently refreshed first. */
export const selectStockLists = createSelector([state => state.stockLists], listsById =>
  Object.values(listsById).sort((first, second) => second.lastRefreshedAt - first.lastRefreshedAt)
);

/** Most recently finished first. The array stays the same while only the open session changes. */
export const selectFinishedSessions = createSelector(
  [state => state.scanSessions],
  sessionsById =>
    Object.values(sessionsById)
      .filter(session => session.status === SESSION_STATUS.FINISHED)
      .sort((first, second) => second.finishedAt - first.finishedAt),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } }
);
