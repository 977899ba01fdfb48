import { sumBy } from './sumBy';

/*
 * A check of a barcode list has two kinds of result. A tag's row stands for one unit. Each product
 * inside the filter also has a product row, with its GTIN in `epc` and its shortfall in `qty`. That
 * row is missing while the product is short, and otherwise has no category.
 */

/** Joins the groups, and the locations, of the list rows that a product row stands for. */
export const VALUE_SEPARATOR = ', ';

/**
 * Tells whether the `location` of a product joins several. Its units then cannot be totalled by the
 * list's locations, because a tag does not tell which of them it belongs to.
 */
export const hasJoinedLocations = ({ location }) => Boolean(location?.includes(VALUE_SEPARATOR));

export const isProductRow = row => row.gtin === row.epc;

/** Returns what `row` adds to the count of its category. */
export const getRowCount = row => (row.gtin === row.epc ? row.qty : 1);

export const sumQuantities = rows => sumBy(rows, row => row.qty);

/** Returns the EPC that a file shows for `row`. */
export const getTagEpc = row => (isProductRow(row) ? null : row.epc);

/**
 * Returns the highest of the `epcs` of a product that is matched. The lowest `expectedCount` are, so
 * that its surplus is the same in any order of reads and on every phone.
 */
export const findLastMatchedEpc = (epcs, expectedCount) =>
  [...epcs].sort().slice(0, expectedCount).at(-1) ?? '';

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
