/**
 * @typedef {object} ProductTotals
 * @property {number} productCount
 * @property {number} unitCount
 */

/** @returns {ProductTotals} Of the items of a barcode list. */
export const calculateProductTotals = items => {
  const gtins = new Set();
  let unitCount = 0;
  for (let index = 0; index < items.length; index += 1) {
    gtins.add(items[index].epc);
    unitCount += items[index].qty;
  }
  return { productCount: gtins.size, unitCount };
};
