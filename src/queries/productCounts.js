import { CATEGORY } from '../domain/classification';
import { isProductRow } from '../domain/products';
import { createTextNormalizer } from '../domain/text';
import { forEachInBatches, StepRunner } from '../tasks';
import { compareText, sortInBatches } from './sorting';

/** The field by which the view of products groups results. */
export const PRODUCT_FIELD = 'gtin';

/**
 * @typedef {object} ProductCount A product row, with its units.
 * @property {number} expectedCount
 * @property {number} countedCount
 * @property {number} difference Negative for a shortfall.
 * @property {{ key: string, value: string, count: number }[]} locationCounts The counted units by
 *   the location in which they were read, if the check went by location.
 */

const addLocationUnit = ({ locationCounts }, key, value) => {
  const entry = locationCounts.find(candidate => candidate.key === key);
  if (entry) {
    entry.count += 1;
    return;
  }
  locationCounts.push({ key, value, count: 1 });
  locationCounts.sort((first, second) => compareText(first.key, second.key));
};

/** @returns {Promise<ProductCount[]>} For each product inside the filter, in source order. */
export const countProducts = async (results, options) => {
  const productsByGtin = new Map();
  const getLocationKey = createTextNormalizer();
  // The product rows come first.
  const addResult = result => {
    const { gtin, category, qty, foundLocation } = result;
    if (isProductRow(result)) {
      const counts = { expectedCount: qty, countedCount: 0, difference: 0 - qty };
      productsByGtin.set(gtin, { ...result, ...counts, locationCounts: [] });
      return;
    }
    const product = productsByGtin.get(gtin);
    if (!product || category === null) return;
    product.countedCount += 1;
    if (category === CATEGORY.MATCHED) product.expectedCount += 1;
    else product.difference += 1;
    if (foundLocation !== null)
      addLocationUnit(product, getLocationKey(foundLocation), foundLocation);
  };
  await forEachInBatches(results, addResult, options);
  return [...productsByGtin.values()];
};

const compareDifferences = (first, second) =>
  Math.abs(second.difference) - Math.abs(first.difference) ||
  first.difference - second.difference ||
  compareText(first.stockCode, second.stockCode) ||
  compareText(first.gtin, second.gtin);

/** Like `countProducts`, with the largest difference first. */
export const listProductCounts = async (results, options) => {
  const steps = new StepRunner(2, options);
  const products = await steps.runNext(step => countProducts(results, step));
  return steps.runNext(step => sortInBatches(products, compareDifferences, step));
};
