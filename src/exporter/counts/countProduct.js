import { isWholeFile } from '../../domain/filter';
import limits from '../../domain/limits.json';
import { sumQuantities } from '../../domain/products';
import { truncateText } from '../../importer';
import { countExpectedUnits, countTotalUnits, countUnitsByLocation } from './productUnits';

/** Why a row of the user's file stays as it is, in the order in which the user reads them. */
export const UNCHANGED_REASON = {
  EQUAL: 'equal',
  NOT_LISTED: 'notListed',
  NOT_COVERED: 'notCovered',
  REPEATED: 'repeated',
  LOCATION_UNKNOWN: 'locationUnknown',
  LIST_CHANGED: 'listChanged',
  FILE_CHANGED: 'fileChanged',
  SKIPPED_ROWS: 'skippedRows',
  NOT_UNITS: 'notUnits',
  SHIFTED: 'shifted',
};

/** @typedef {{ count: number, expectedCount: number } | { reason: string }} Outcome */

const NOT_COVERED = { reason: UNCHANGED_REASON.NOT_COVERED };
const REPEATED = { reason: UNCHANGED_REASON.REPEATED };

/** Returns the reason that keeps every row of `product` unchanged, or `null`. */
const findProductFault = (product, { list, isInFilter, skippedCodes }) => {
  const { items, results } = product;
  const expectedItems = items.filter(isInFilter);
  if (results.length === 0 && expectedItems.length === 0) return UNCHANGED_REASON.NOT_COVERED;

  // After a sale or a delivery, the count no longer describes the stock.
  const isUnchanged =
    results.length > 0 &&
    items.length > 0 &&
    sumQuantities(expectedItems) === countExpectedUnits(product);
  if (list && !isUnchanged) return UNCHANGED_REASON.LIST_CHANGED;

  const isSkipped = ({ stockCode, epc }) =>
    skippedCodes.has(truncateText(stockCode, limits.maxEpcLength)) || skippedCodes.has(epc);
  return skippedCodes?.size && items.some(isSkipped) ? UNCHANGED_REASON.SKIPPED_ROWS : null;
};

/** @returns {Outcome} For a row that stands for all of `product`. */
const countTotal = (product, { session, list, isCovered }) => {
  // A deleted list no longer tells what it had outside the filter.
  const isComplete =
    (list || isWholeFile(session.filter)) &&
    product.items.every(({ group, location }) => isCovered(group, location));
  if (!isComplete) return NOT_COVERED;
  return { count: countTotalUnits(product), expectedCount: countExpectedUnits(product) };
};

/** Returns the function that gives the `Outcome` for the row of `product` at a location. */
const createLocationCounter = (product, fileLocationKeys, check) => {
  const { session, list, locationKeys, getLocationKey, isCovered } = check;
  const { items } = product;
  const countsByKey = countUnitsByLocation(product, fileLocationKeys, check);
  const groups = [...new Set(items.map(({ group }) => group))];
  const areGroupsKnown = groups.length > 0 && (list || session.filter.group === null);

  const expectedCountsByKey = new Map();
  for (const { location, qty } of items) {
    const key = getLocationKey(location);
    expectedCountsByKey.set(key, (expectedCountsByKey.get(key) ?? 0) + qty);
  }
  const hasEveryLocation = [...expectedCountsByKey.keys()].every(key => fileLocationKeys.has(key));

  const listedCount = sumQuantities(items);

  return (key, { presentCount }) => {
    const isCounted = locationKeys.has(key) && groups.every(group => isCovered(group, key));
    if (!isCounted || !areGroupsKnown) return NOT_COVERED;
    if (!countsByKey) return { reason: UNCHANGED_REASON.LOCATION_UNKNOWN };

    // The till can have moved the product since the import. Its units then have no other row.
    const isKnownLocation =
      expectedCountsByKey.has(key) || countsByKey.has(key) || hasEveryLocation;
    // Some tills name one shelf beside the quantity in the whole shop.
    const expectedCount = expectedCountsByKey.get(key) ?? 0;
    const isTotal =
      !hasEveryLocation && presentCount > expectedCount && presentCount >= listedCount;
    return isKnownLocation && !isTotal
      ? { count: countsByKey.get(key) ?? 0, expectedCount }
      : NOT_COVERED;
  };
};

const countRows = (product, rows, { isByLocation, headerLocationKeys }, check) => {
  const fault = findProductFault(product, check);
  if (fault) return rows.map(() => ({ reason: fault }));

  const hasLocations = isByLocation && rows.some(row => row.location);
  if (!hasLocations)
    return rows.map(() => (rows.length > 1 ? REPEATED : countTotal(product, check)));

  const rowCountsByKey = new Map();
  const keys = rows.map(row => check.getLocationKey(row.location));
  keys.forEach(key => rowCountsByKey.set(key, (rowCountsByKey.get(key) ?? 0) + 1));
  const fileLocationKeys = new Set([...keys, ...headerLocationKeys]);
  const countLocation = createLocationCounter(product, fileLocationKeys, check);
  return keys.map((key, index) =>
    rowCountsByKey.get(key) > 1 ? REPEATED : countLocation(key, rows[index])
  );
};

/** Returns the reason that keeps `row` unchanged although the check has a count for it, or `null`. */
const findRowFault = (row, { count, expectedCount }, { isListSource }, { skippedCodes }) => {
  const { cellCount, presentCount, isStocked, isShifted } = row;
  if (isShifted) return UNCHANGED_REASON.SHIFTED;
  if (presentCount !== null && !Number.isInteger(presentCount)) return UNCHANGED_REASON.NOT_UNITS;
  if (cellCount === count || (!isStocked && count === 0)) return UNCHANGED_REASON.EQUAL;
  // Where it is not known which rows were left out, only the till's own quantity rules them out.
  const canHaveSkippedRows = !skippedCodes && (presentCount ?? Infinity) > expectedCount;
  if (canHaveSkippedRows && isStocked) return UNCHANGED_REASON.SKIPPED_ROWS;

  // The count would undo a sale or a delivery that the till has booked since the import.
  const hasQuantityChanged =
    isListSource &&
    presentCount !== null &&
    ![expectedCount, count].includes(Math.max(0, presentCount));
  return hasQuantityChanged ? UNCHANGED_REASON.FILE_CHANGED : null;
};

/**
 * Returns the `Outcome` for each of the `rows` that the user's file has for `product`.
 *
 * @param {import('./indexCheck').Product} product
 * @param {import('./countRows').CountRow[]} rows
 * @param {{ isByLocation: boolean, isListSource: boolean, headerLocationKeys: string[] }} layout
 * @param {import('./indexCheck').CheckIndex} check
 */
export const countProduct = (product, rows, layout, check) =>
  countRows(product, rows, layout, check).map((outcome, index) => {
    const reason = outcome.reason ?? findRowFault(rows[index], outcome, layout, check);
    return reason ? { reason } : outcome;
  });
