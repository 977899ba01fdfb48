import { COLLECTION } from './format';
import { getEntryListName } from './outbox';

export const OPEN_SESSION_OPERATION = 'openSession';

/**
 * @typedef {object} UnsyncedWork An outbox entry, or an open session that has reads. It is stored
 *   apart from the pages, so that it can name what a damaged page held.
 * @property {string} id That of the entry or the session.
 * @property {string} operation An `OPERATION` value, or `OPEN_SESSION_OPERATION`.
 * @property {string} recordType
 * @property {string} recordId
 * @property {?string} listName
 */

/** @returns {UnsyncedWork[]} */
export const listUnsyncedWork = source => [
  ...source.getAll(COLLECTION.JOURNAL).map(({ id }) => ({
    id,
    operation: OPEN_SESSION_OPERATION,
    recordType: COLLECTION.SCAN_SESSION,
    recordId: id,
    listName: source.get(COLLECTION.SCAN_SESSION, id)?.listName ?? null,
  })),
  ...source.getAll(COLLECTION.OUTBOX).map(entry => {
    const { id, operation, recordType, recordId } = entry;
    return { id, operation, recordType, recordId, listName: getEntryListName(source, entry) };
  }),
];
