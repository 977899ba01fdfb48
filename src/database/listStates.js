import { isFinished } from '../domain/sessions';
import { COLLECTION } from './format';
import { FULL_DISK_POLICY } from './Transaction';

const isStateInput = ({ collection, document }) =>
  collection === COLLECTION.SCAN_SESSION
    ? !document || isFinished(document)
    : [COLLECTION.STOCK_LIST, COLLECTION.TAG_NOTES].includes(collection);

/** A list's state is derived on each phone and never synced. `inputKey` names what it came from. */
export const createListStateOperations = store => ({
  /** @returns {?{ inputKey: string, state: import('../domain/listState').ListState }} */
  getListState: listId => store.get(COLLECTION.LIST_STATE, listId),

  saveListState: (listId, inputKey, state) =>
    store.runTransaction(transaction => {
      if (!transaction.get(COLLECTION.STOCK_LIST, listId)) return;
      transaction.put(COLLECTION.LIST_STATE, { id: listId, inputKey, state });
    }, FULL_DISK_POLICY.DEFER),

  /** Returns a value that changes whenever the notes of the list do. */
  getNotesVersion: listId => store.get(COLLECTION.TAG_NOTES, listId)?.chunkIds.join() ?? '',

  /** Calls `listener` after each change to a list, a finished session or a note. */
  onStateInputChange: listener =>
    store.onCommit(changes => changes.some(isStateInput) && listener()),
});
