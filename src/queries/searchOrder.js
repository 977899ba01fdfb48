import { forEachInBatches } from '../tasks';
import { createRollUpKeyGetter } from './rollUps';

/**
 * Orders missing `items` for a walk through the shop: the item `epc`, the rest of its location, then
 * one location after another. Resolves to none if `epc` is not among them.
 */
export const orderForSearch = async (items, epc, options) => {
  const startIndex = items.findIndex(item => item.epc === epc);
  if (startIndex === -1) return [];

  const getLocationKey = createRollUpKeyGetter('location');
  const itemsByLocation = new Map();
  const addItem = item => {
    const key = getLocationKey(item);
    if (!itemsByLocation.has(key)) itemsByLocation.set(key, []);
    itemsByLocation.get(key).push(item);
  };
  const rotatedItems = items.slice(startIndex).concat(items.slice(0, startIndex));
  await forEachInBatches(rotatedItems, addItem, options);
  return [...itemsByLocation.values()].flat();
};
