import { COLLECTION } from './format';

export const LOSS_KIND = {
  /** The server lost a session or a revision of it, and this device does not hold its results. */
  RESULTS: 'results',
  /** A pending change of a list's notes was damaged. */
  NOTES: 'notes',
};

/**
 * @typedef {object} Loss Reported until the user dismisses it, or the data comes back.
 * @property {string} id That of the session or the list.
 * @property {string} kind A `LOSS_KIND` value.
 * @property {?string} listName
 * @property {number} [finishedAt]
 * @property {number} [revision]
 */

export const createLossOperations = store => ({
  /** @returns {Loss[]} */
  listLosses: () => store.getAll(COLLECTION.LOSS),
  dismissLosses: () =>
    store.runTransaction(transaction =>
      transaction
        .getAll(COLLECTION.LOSS)
        .forEach(({ id }) => transaction.delete(COLLECTION.LOSS, id))
    ),
});
