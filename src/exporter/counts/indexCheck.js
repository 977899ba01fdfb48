import { isExpectedRow } from '../../domain/classification';
import { isScientificNotation } from '../../domain/epc';
import { createFilterPredicate } from '../../domain/filter';
import { isProductRow, VALUE_SEPARATOR } from '../../domain/products';
import { countsProducts } from '../../domain/tagEncoding';
import { createTextNormalizer } from '../../domain/text';
import { forEachInBatches, StepRunner } from '../../tasks';
import { createCoveragePredicate } from './coverage';

/**
 * @typedef {object} Product Everything with one barcode, or with one stock code.
 * @property {import('../../domain/records').StockItem[]} items Its rows in the list.
 * @property {import('../../domain/records').SessionResult[]} results
 */

/**
 * @typedef {object} CheckIndex
 * @property {import('../../domain/records').ScanSession} session
 * @property {?import('../../domain/records').StockList} list As it is now. `null` once deleted.
 * @property {Map<string, Product>} productsByBarcode Empty for a tag list.
 * @property {Map<string, Product>} productsByCode
 * @property {Set<string>} locationKeys The locations of the list.
 * @property {?Set<string>} skippedCodes Stock codes and barcodes of the rows that the import left
 *   out, or `null` if they are not all known.
 * @property {(group: ?string, location: ?string) => boolean} isCovered
 * @property {(item: object) => boolean} isInFilter
 * @property {(location: ?string) => string} getLocationKey
 */

/** Returns `null` for a code that a spreadsheet has rounded, because several products share it. */
export const getCodeKey = stockCode =>
  isScientificNotation(stockCode) ? null : stockCode.replace(/^'/, '');

/** Returns the rows that a deleted list had inside the filter. A product row joins several. */
const inferItems = result => {
  if (!isProductRow(result)) return !result.gtin && isExpectedRow(result) ? [result] : [];
  const locations = (result.location ?? '').split(VALUE_SEPARATOR);
  return locations.map(location => ({ ...result, location, qty: 0 }));
};

const getSkippedCodes = (session, list) => {
  if (!list) return session.skippedRowCount === 0 ? new Set() : null;
  const { skippedRows, skippedRowCount } = list;
  // In a row with shifted cells, any text can stand in the column of the stock code.
  const hasShiftedRow = skippedRows.some(({ reason }) => reason === 'cells_shifted');
  if (hasShiftedRow || skippedRows.length < skippedRowCount) return null;
  const stockedRows = skippedRows.filter(({ reason }) => reason !== 'qty_zero');
  return new Set(stockedRows.map(({ stockCode, value }) => stockCode ?? value));
};

/**
 * Groups the results of a finished session, and the current `items` of its list, by product.
 *
 * @returns {Promise<CheckIndex>}
 */
export const indexCheck = async ({ session, sessions, results, list, items }, options) => {
  const getLocationKey = createTextNormalizer();
  const check = {
    session,
    list,
    productsByBarcode: new Map(),
    productsByCode: new Map(),
    locationKeys: new Set(),
    skippedCodes: getSkippedCodes(session, list),
    isCovered: createCoveragePredicate(session, sessions),
    isInFilter: list ? createFilterPredicate(session.filter) : () => true,
    getLocationKey,
  };

  const addToProduct = (productsByKey, key, property, row) => {
    if (!key) return;
    if (!productsByKey.has(key)) productsByKey.set(key, { items: [], results: [] });
    productsByKey.get(key)[property].push(row);
  };
  const addItem = item => {
    if (item.location) check.locationKeys.add(getLocationKey(item.location));
    addToProduct(check.productsByCode, getCodeKey(item.stockCode), 'items', item);
    if (countsProducts(session)) addToProduct(check.productsByBarcode, item.epc, 'items', item);
  };
  const addResult = result => {
    if (result.stockCode === null) return;
    addToProduct(check.productsByCode, getCodeKey(result.stockCode), 'results', result);
    addToProduct(check.productsByBarcode, result.gtin, 'results', result);
    if (!list) inferItems(result).forEach(addItem);
  };

  const steps = new StepRunner(2, options);
  await steps.runNext(step => forEachInBatches(list ? items : [], addItem, step));
  await steps.runNext(step => forEachInBatches(results, addResult, step));
  return check;
};
