import { ITEM_FIELDS, listFieldNames } from '../domain/fields';
import { forEachInBatches, StepRunner } from '../tasks';

const FIELD_NAMES = listFieldNames(ITEM_FIELDS);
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
export const diffItems = async (previousItems, items, options) => {
  const unmatchedByEpc = new Map();
  const indexItem = item => unmatchedByEpc.set(item.epc, item);
  const steps = new StepRunner(2, options);
  await steps.runNext(step => forEachInBatches(previousItems, indexItem, step));

  const added = [];
  const changed = [];
  const compareItem = item => {
    const previousItem = unmatchedByEpc.get(item.epc);
    if (!previousItem) {
      added.push(item);
      return;
    }
    unmatchedByEpc.delete(item.epc);
    const fields = FIELD_NAMES.filter(field => item[field] !== previousItem[field]);
    if (fields.length > 0) changed.push({ item, previousItem, fields });
  };
  await steps.runNext(step => forEachInBatches(items, compareItem, step));

  const removed = [...unmatchedByEpc.values()];
  const isLargeRemoval = removed.length / previousItems.length > LARGE_REMOVAL_FRACTION;
  return { added, removed, changed, isLargeRemoval };
};
