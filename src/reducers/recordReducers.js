import { createAction, createReducer } from '@reduxjs/toolkit';

import { RECORD_TYPE } from '../domain/records';

/** Payload: `{ recordType, savedRecords, deletedIds }`, as the database reports a change. */
export const recordsChanged = createAction('records/changed');

/** The state is the database's records of one type, by ID. */
const createRecordReducer = recordType =>
  createReducer({}, builder => {
    builder.addCase(recordsChanged, (state, { payload }) => {
      if (payload.recordType !== recordType) return;
      for (const record of payload.savedRecords) state[record.id] = record;
      for (const id of payload.deletedIds) delete state[id];
    });
  });

export const stockListsReducer = createRecordReducer(RECORD_TYPE.STOCK_LIST);
export const scanSessionsReducer = createRecordReducer(RECORD_TYPE.SCAN_SESSION);
export const remindersReducer = createRecordReducer(RECORD_TYPE.REMINDER);
export const activityEventsReducer = createRecordReducer(RECORD_TYPE.ACTIVITY_EVENT);
