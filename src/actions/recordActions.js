import { RECORD_TYPE } from '../domain/records';
import { isFinished } from '../domain/sessions';
import { recordsChanged } from '../reducers/recordReducers';

/**
 * Mirrors the database's records into the store, whether this phone or another changed them. The
 * open session is left out, because the scanner publishes it.
 */
export const watchRecords =
  () =>
  (dispatch, getState, { database }) => {
    const mirrorChange = ({ recordType, savedRecords: records, deletedIds = [] }) => {
      const savedRecords =
        recordType === RECORD_TYPE.SCAN_SESSION ? records.filter(isFinished) : records;
      if (savedRecords.length + deletedIds.length === 0) return;
      dispatch(recordsChanged({ recordType, savedRecords, deletedIds }));
    };
    for (const recordType of Object.values(RECORD_TYPE)) {
      mirrorChange({ recordType, savedRecords: database.getRecords(recordType) });
    }
    return database.onChange(mirrorChange);
  };
