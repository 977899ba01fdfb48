import { convertToEpc, getSourceTag } from '../domain/tagLayout';
import { forEachInBatches } from '../tasks';

/**
 * @typedef {object} LayoutItems
 * @property {import('../domain/records').StockItem[]} items With their EPCs under the new layout.
 * @property {Map<string, string>} epcsByPreviousEpc Of the items whose EPC changes.
 */

/**
 * Converts `items` to the `tagEncoding` and `tagLayout` of `importOptions`.
 *
 * @returns {Promise<?LayoutItems>} `null` if two items would have one EPC.
 */
export const convertItems = async (items, importOptions, options) => {
  const convertedItems = [];
  const epcs = new Set();
  const epcsByPreviousEpc = new Map();
  const convertItem = item => {
    const value = getSourceTag(item);
    const epc = convertToEpc(value, importOptions) ?? item.epc;
    epcs.add(epc);
    if (epc === item.epc) {
      convertedItems.push(item);
    } else {
      convertedItems.push({ ...item, epc, sourceTag: value === epc ? null : value });
      epcsByPreviousEpc.set(item.epc, epc);
    }
  };
  await forEachInBatches(items, convertItem, options);
  return epcs.size === items.length ? { items: convertedItems, epcsByPreviousEpc } : null;
};
