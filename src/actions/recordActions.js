import { RECORD_TYPE } from '../domain/records';
import { recordsChanged } from '../reducers/recordReducers';

/** Mirrors the database's records into the store, whether this phone or another changed them. */
export const watchRecords =
  () =>
  (dispatch, getState, { database }) => {
    for (const recordType of Object.values(RECORD_TYPE)) {
      const savedRecords = database.getRecords(recordType);
      dispatch(recordsChanged({ recordType, savedRecords, deletedIds: [] }));
    }
    return database.onChange(change => dispatch(recordsChanged(change)));
  };
