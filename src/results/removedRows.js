import { CATEGORY, isExpectedRow } from '../domain/classification';
import { countsProducts } from '../domain/tagEncoding';
import { countProducts } from '../queries/productCounts';
import { sortByValue } from '../queries/resultSummary';
import { forEachInBatches } from '../tasks';

const listRemovedTags = async (sourceResults, results, options) => {
  const listedEpcs = new Set();
  // A corrected tag layout changes an item's EPC, and keeps the earlier one in `sourceTag`.
  const addEpc = ({ category, epc, sourceTag }) =>
    category !== CATEGORY.UNKNOWN && listedEpcs.add(epc).add(sourceTag ?? epc);
  await forEachInBatches(results, addEpc, options);

  const removedRows = [];
  const addRow = row => {
    if (isExpectedRow(row) && !listedEpcs.has(row.epc))
      removedRows.push({ ...row, isRemoved: true });
  };
  await forEachInBatches(sourceResults, addRow, options);
  return removedRows;
};

/** Each is a product row whose `qty` is the decrease of its expected units. */
const listRemovedUnits = async (sourceResults, results, options) => {
  const products = await countProducts(results, options);
  const expectedCounts = new Map(products.map(({ gtin, expectedCount }) => [gtin, expectedCount]));

  const removedRows = [];
  const addRow = product => {
    const qty = product.expectedCount - (expectedCounts.get(product.gtin) ?? 0);
    if (qty > 0) removedRows.push({ ...product, qty, isRemoved: true });
  };
  await forEachInBatches(await countProducts(sourceResults, options), addRow, options);
  return removedRows;
};

/**
 * Resolves to the rows that the source of a recount expected and the recount no longer does, as the
 * source has them and with `isRemoved`: the missing ones first, and then by value.
 */
export const loadRemovedRows = async ({ resultRepository }, { session, results }, options) => {
  if (session.sourceSessions.length !== 1) return [];
  const source = resultRepository
    .listSessions()
    .find(({ id }) => id === session.sourceSessions[0].id);
  // Rows of different tag encodings have no common key.
  if (source?.tagEncoding !== session.tagEncoding || source.snapshotId === session.snapshotId)
    return [];

  const sourceResults = await resultRepository.loadResults(source.id, options);
  const listRows = countsProducts(session) ? listRemovedUnits : listRemovedTags;
  const rows = await sortByValue(await listRows(sourceResults, results, options), options);
  const wasMissing = row => row.category === CATEGORY.MISSING;
  return rows.filter(wasMissing).concat(rows.filter(row => !wasMissing(row)));
};
