import { forEachInBatches, scaleProgress } from '../tasks';
import { FIELDS } from './guessMapping';

const LARGE_REMOVAL_FRACTION = 1 / 5;

/**
 * @typedef {object} ItemDiff
 * @property {import('../domain/records').StockItem[]} added
 * @property {import('../domain/records').StockItem[]} removed
 * @property {{ item: object, previousItem: object, fields: string[] }[]} changed
 * @property {boolean} isLargeRemoval Over a fifth of the previous items are removed.
 */

/**
 * Compares two versions of a list by EPC. The order of the items does not count as a change.
 *
 * @returns {Promise<ItemDiff>}
 */
export const diffItems = async (previousItems, items, task) => {
  const unmatchedByEpc = new Map();
  await forEachInBatches(
    previousItems,
    item => unmatchedByEpc.set(item.epc, item),
    scaleProgress(task, 0, 0.3)
  );

  const added = [];
  const changed = [];
  const compareItem = item => {
    const previousItem = unmatchedByEpc.get(item.epc);
    if (!previousItem) {
      added.push(item);
      return;
    }
    unmatchedByEpc.delete(item.epc);
    const fields = FIELDS.filter(field => item[field] !== previousItem[field]);
    if (fields.length > 0) changed.push({ item, previousItem, fields });
  };
  await forEachInBatches(items, compareItem, scaleProgress(task, 0.3, 1));

  const removed = [...unmatchedByEpc.values()];
  const isLargeRemoval = removed.length / previousItems.length > LARGE_REMOVAL_FRACTION;
  return { added, removed, changed, isLargeRemoval };
};
