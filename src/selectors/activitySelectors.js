import { createSelector } from '@reduxjs/toolkit';

import { hidesLoss, listRecentEvents, sortEvents } from '../domain/activity';
import { selectClockOffsetMs } from './recordSelectors';

const selectEventsById = state => state.activityEvents;

/** Newest first. */
export const selectRecentEvents = createSelector([selectEventsById], eventsById =>
  listRecentEvents(Object.values(eventsById))
);

/**
 * Returns the events of a list that took an unexplained loss out of sight, newest first. Their
 * `occurredAt` is on this phone's clock.
 */
export const selectHiddenLosses = createSelector(
  [selectEventsById, selectClockOffsetMs, (state, listId) => listId],
  (eventsById, clockOffsetMs, listId) =>
    sortEvents(
      Object.values(eventsById).filter(event => event.listId === listId && hidesLoss(event))
    ).map(({ id, type, occurredAt, unexplainedCount }) => ({
      id,
      type,
      occurredAt: occurredAt - clockOffsetMs,
      unexplainedCount,
    }))
);
