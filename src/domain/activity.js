import limits from './limits.json';

export const ACTIVITY_TYPE = {
  CHECK_FINISHED: 'checkFinished',
  CHECK_DISCARDED: 'checkDiscarded',
  CHECK_DELETED: 'checkDeleted',
  ITEM_FOUND: 'itemFound',
  FIND_UNDONE: 'findUndone',
  NOTES_SET: 'notesSet',
  NOTES_REMOVED: 'notesRemoved',
  LIST_IMPORTED: 'listImported',
  LIST_REFRESHED: 'listRefreshed',
  LIST_CORRECTED: 'listCorrected',
  LIST_DELETED: 'listDeleted',
};

/**
 * @typedef {object} ActivityEvent One entry of the append-only log. Its times are in server time.
 * @property {string} id
 * @property {string} type An `ACTIVITY_TYPE` value.
 * @property {number} occurredAt Later than everything that its phone had seen.
 * @property {?number} loggedAt When the server received it.
 * @property {?string} operatorName
 * @property {string} listId
 * @property {string} listName
 * @property {string} tagEncoding
 * @property {{ value?: string, weight?: string }} amountUnits
 * @property {?object} session The `id`, `filter`, `countedBy`, `counts` and `summary` of its check.
 * @property {?ListChange} listChange
 * @property {?{ reason: string, text: ?string }} note
 * @property {?boolean} wasRead Of a manual find: Find read the tag.
 * @property {number} unexplainedCount The unexplained losses that the change took out of sight.
 * @property {import('./verdict').Total} total Of all its items, listed or not.
 * @property {?string} itemCode The stock code, if it has one item.
 * @property {string[]} [chunkIds] Hold the `ActivityItem`s of a stored event.
 * @property {ActivityItem[]} [items] Of any other event. The most valuable come first.
 */

/**
 * @typedef {object} ListChange
 * @property {number} rowCount
 * @property {number} addedCount
 * @property {number} removedCount
 * @property {number} changedCount
 * @property {boolean} isCompared The phone had the results that tell which items were missing.
 */

/** @typedef {import('../api/schema').ActivityItem} ActivityItem */

/**
 * @typedef {object} ActivityDraft The fields of an event that the database does not fill in. It is
 *   stored in the transaction of the change that it describes.
 * @property {number} deviceTime
 */

/** @returns {ActivityDraft} For a layout that gave `changedCount` items of `list` another EPC. */
export const createCorrectionDraft = (list, changedCount, deviceTime) => ({
  type: ACTIVITY_TYPE.LIST_CORRECTED,
  deviceTime,
  tagEncoding: list.importOptions.tagEncoding,
  amountUnits: list.amountUnits,
  listChange: {
    rowCount: list.rowCount,
    addedCount: 0,
    removedCount: 0,
    changedCount,
    isCompared: true,
  },
  total: { count: 0, value: null, weight: null },
  itemCode: null,
  items: [],
});

/** The server's time of arrival decides, so that a phone's clock cannot bury an event. */
export const getLogTime = event => event.loggedAt ?? event.occurredAt;

export const hidesLoss = event => event.unexplainedCount > 0;

/** Newest first, in the server's order. */
export const sortEvents = events =>
  [...events].sort(
    (first, second) => getLogTime(second) - getLogTime(first) || (first.id < second.id ? 1 : -1)
  );

/** Returns the newest part of the log that is complete on every phone, and the unsent events. */
export const listRecentEvents = events => {
  const loggedEvents = sortEvents(events.filter(event => event.loggedAt !== null));
  const unsentEvents = events.filter(event => event.loggedAt === null);
  return sortEvents([...unsentEvents, ...loggedEvents.slice(0, limits.recentActivityCount)]);
};
