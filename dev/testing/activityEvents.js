import { v4 as createUuid } from 'uuid';

import { ACTIVITY_TYPE, sortEvents } from '../../src/domain/activity';
import { RECORD_TYPE } from '../../src/domain/records';
import { TAG_ENCODING } from '../../src/domain/tagEncoding';
import { TEST_TIME } from './builders';

const SHARED_FIELDS = {
  type: ACTIVITY_TYPE.LIST_IMPORTED,
  tagEncoding: TAG_ENCODING.HEX,
  amountUnits: {},
  listChange: { rowCount: 3, addedCount: 0, removedCount: 0, changedCount: 0, isCompared: true },
  total: { count: 0, value: null, weight: null },
  itemCode: null,
  items: [],
};

export const buildActivityItem = overrides => ({
  epc: '3034257BF400B78000000000',
  gtin: null,
  stockCode: 'RG-0',
  name: 'Ruby ring',
  location: null,
  qty: 1,
  value: null,
  weight: null,
  noteReason: null,
  ...overrides,
});

export const buildActivityDraft = overrides => ({
  ...SHARED_FIELDS,
  deviceTime: TEST_TIME,
  ...overrides,
});

/** Returns an event as the server sends it. */
export const buildActivityEvent = overrides => ({
  ...SHARED_FIELDS,
  id: createUuid(),
  occurredAt: TEST_TIME,
  loggedAt: overrides?.occurredAt ?? TEST_TIME,
  operatorName: null,
  listId: createUuid(),
  listName: 'Gold showroom',
  session: null,
  note: null,
  wasRead: null,
  unexplainedCount: 0,
  ...overrides,
});

/** Stores `activityEvents` as a pull does. */
export const receiveEvents = (database, activityEvents) =>
  database.remoteChanges.completePage({
    scanSessions: [],
    reminders: [],
    deletions: [],
    activityEvents,
    cursor: 1,
  });

/** Resolves to the events that `database` holds, newest first, with their items. */
export const readEvents = database =>
  Promise.all(
    sortEvents(database.getRecords(RECORD_TYPE.ACTIVITY_EVENT)).map(
      async ({ chunkIds, ...event }) => ({
        ...event,
        items: await database.activity.readItems({ chunkIds }),
      })
    )
  );
