import { normalizeText } from '../domain/text';
import { StepRunner } from '../tasks';
import { sortItems } from './itemOrder';
import { countProducts } from './productCounts';

const STOCK_CODE_ORDER = { field: 'stockCode', isDescending: false };

/**
 * Resolves to the products that have no unit in `location` and some in another one, by stock code.
 *
 * @returns {Promise<import('./productCounts').ProductCount[]>}
 */
export const listRefills = async (results, location, options) => {
  const locationKey = normalizeText(location);
  const needsRefill = ({ locationCounts }) =>
    locationCounts.length > 0 && locationCounts.every(({ key }) => key !== locationKey);

  const steps = new StepRunner(2, options);
  const products = await steps.runNext(step => countProducts(results, step));
  return steps.runNext(step => sortItems(products.filter(needsRefill), STOCK_CODE_ORDER, step));
};
