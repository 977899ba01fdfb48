import { ITEM_FIELDS, listFieldNames } from '../domain/fields';
import { countsProducts } from '../domain/tagEncoding';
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

const getEpc = item => item.epc;

// A product can have many rows. Equal rows pair first, then those of one location, then the rest.
const PRODUCT_KEY_GETTERS = [
  item => JSON.stringify(FIELD_NAMES.map(name => item[name])),
  item => item.epc + item.location,
  getEpc,
];

/** Calls `onPair` for items with the same key, and resolves to those that have no counterpart. */
const pairItems = async ({ added, removed }, getKey, onPair, options) => {
  // The previous items with one key form a linked list of indexes.
  const firstIndexesByKey = new Map();
  const nextIndexes = [];
  const indexItem = (item, index) => {
    const key = getKey(item);
    nextIndexes[index] = firstIndexesByKey.get(key);
    firstIndexesByKey.set(key, index);
  };
  const steps = new StepRunner(2, options);
  await steps.runNext(step => forEachInBatches(removed, indexItem, step));

  const unpaired = { added: [], removed: [...removed] };
  const pairItem = item => {
    const key = getKey(item);
    const index = firstIndexesByKey.get(key);
    if (index === undefined) {
      unpaired.added.push(item);
      return;
    }
    firstIndexesByKey.set(key, nextIndexes[index]);
    unpaired.removed[index] = null;
    onPair(item, removed[index]);
  };
  await steps.runNext(step => forEachInBatches(added, pairItem, step));
  return { added: unpaired.added, removed: unpaired.removed.filter(Boolean) };
};

/**
 * Compares two versions of a list by EPC. The order of the items does not count as a change.
 *
 * @param {import('./importChoices').ImportChoices} choices
 * @returns {Promise<ItemDiff>}
 */
export const diffItems = async (previousItems, items, choices, options) => {
  const changed = [];
  const comparePair = (item, previousItem) => {
    const fields = FIELD_NAMES.filter(field => item[field] !== previousItem[field]);
    if (fields.length > 0) changed.push({ item, previousItem, fields });
  };

  const keyGetters = countsProducts(choices) ? PRODUCT_KEY_GETTERS : [getEpc];
  const steps = new StepRunner(keyGetters.length, options);
  const diff = { added: items, removed: previousItems, changed };
  for (const getKey of keyGetters) {
    Object.assign(diff, await steps.runNext(step => pairItems(diff, getKey, comparePair, step)));
  }
  return {
    ...diff,
    isLargeRemoval: diff.removed.length / previousItems.length > LARGE_REMOVAL_FRACTION,
  };
};
