import { createYieldFunction, StepRunner } from '../../tasks';
import { countProduct, UNCHANGED_REASON } from './countProduct';
import { readCountRows } from './countRows';

/**
 * @typedef {object} CountChange A cell of the user's file that gets a count.
 * @property {number} rowNumber
 * @property {number} count
 * @property {?number} presentCount
 * @property {?string} location If the count is that of one location.
 * @property {import('../../domain/records').SessionResult} result Names the product.
 */

/**
 * @typedef {object} CountPlan
 * @property {CountChange[]} changes
 * @property {CountChange[]} zeroChanges Those to 0 of the products of which no tag was found.
 * @property {{ reason: string, rowCount: number }[]} unchangedGroups
 * @property {boolean} isByLocation The file names locations of the list. Any other location is
 *   the till's name for the whole shop.
 */

/**
 * Decides which rows of the user's `table` get a count.
 *
 * @param {import('./countColumns').CountColumns} columns With a product and a count column.
 * @param {import('./indexCheck').CheckIndex} check
 * @returns {Promise<CountPlan>}
 */
export const planCounts = async (table, columns, check, options) => {
  if (table.sheet.error) throw table.sheet.error;
  const { locationKeys, getLocationKey } = check;
  const steps = new StepRunner(2, options);
  const { rowsByProduct, locations, headerLocations, isListSource } = await steps.runNext(step =>
    readCountRows(table, columns, check, step)
  );
  const isByLocation = [...locations].some(name => locationKeys.has(getLocationKey(name)));
  const layout = {
    isByLocation,
    isListSource,
    headerLocationKeys: headerLocations.map(getLocationKey),
  };

  const changes = [];
  const zeroChanges = [];
  const rowCountsByReason = Object.fromEntries(
    Object.values(UNCHANGED_REASON).map(key => [key, 0])
  );
  rowCountsByReason[UNCHANGED_REASON.NOT_LISTED] = table.rows.length;

  const addProduct = product => {
    const rows = rowsByProduct.get(product);
    rowCountsByReason[UNCHANGED_REASON.NOT_LISTED] -= rows.length;
    const hasFoundTag = product.results.some(({ lastReadAt }) => lastReadAt !== null);
    countProduct(product, rows, layout, check).forEach(({ reason, count }, index) => {
      if (reason) {
        rowCountsByReason[reason] += 1;
        return;
      }
      const { rowNumber, presentCount } = rows[index];
      const location = isByLocation ? rows[index].location : null;
      const change = { rowNumber, count, presentCount, location, result: product.results[0] };
      changes.push(change);
      if (count === 0 && presentCount !== 0 && !hasFoundTag) zeroChanges.push(change);
    });
  };
  // One product can have thousands of tags, so a fixed batch of products could block.
  await steps.runNext(async step => {
    const yieldIfDue = createYieldFunction(step);
    const products = [...rowsByProduct.keys()];
    for (let index = 0; index < products.length; index += 1) {
      await yieldIfDue(index / products.length);
      addProduct(products[index]);
    }
  });

  return {
    changes,
    zeroChanges,
    unchangedGroups: Object.entries(rowCountsByReason)
      .filter(([, rowCount]) => rowCount > 0)
      .map(([reason, rowCount]) => ({ reason, rowCount })),
    isByLocation,
  };
};
