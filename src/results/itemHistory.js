import { CATEGORY } from '../domain/classification';
import { sortNewestFirst } from '../domain/sessionHistory';
import { hasReads } from '../domain/sessions';
import { createScopePredicate } from '../domain/sessionScope';
import { countProducts } from '../queries/productCounts';
import { scanResults } from './scanResults';

const HISTORY_LENGTH = 10;

/**
 * @typedef {object} HistoryEntry What one session found of an item.
 * @property {import('../domain/records').SessionResult} row For a product, its `ProductCount`.
 * @property {import('../domain/records').SessionResult[]} tagRows The tags that were found.
 */

/**
 * Returns the latest aligned `sessions` of a list that had reads and whose scope covers one of
 * `itemRows`, newest first. The session `sessionId` needs neither.
 */
export const listCoveringSessions = (sessions, { listId, itemRows, sessionId }) => {
  const coversItem = session => hasReads(session) && itemRows.some(createScopePredicate(session));
  const coveringSessions = sessions.filter(
    session => session.listId === listId && (session.id === sessionId || coversItem(session))
  );
  return sortNewestFirst(coveringSessions).slice(0, HISTORY_LENGTH);
};

/**
 * @param {string} itemEpc The EPC of an item, or the GTIN of a product.
 * @returns {Promise<?HistoryEntry>} `null` if the session's list did not have the item.
 */
export const loadHistoryEntry = async (services, sessionId, itemEpc, { signal } = {}) => {
  const rows = [];
  await scanResults(services, sessionId, chunk => rows.push(...chunk), { itemEpc, signal });
  const listedRows = rows.filter(({ category }) => category !== CATEGORY.UNKNOWN);
  if (listedRows.length === 0) return null;

  const tagRows = listedRows.filter(({ lastReadAt }) => lastReadAt !== null);
  if (listedRows[0].gtin !== itemEpc) return { row: listedRows[0], tagRows };
  // A product outside the filter has only the rows of its tags.
  const [product = { ...listedRows[0], epc: itemEpc, expectedCount: 0, difference: 0 }] =
    await countProducts(listedRows);
  return { row: product, tagRows };
};
