import { forEachInBatches, StepRunner } from '../tasks';
import { CATEGORY } from '../domain/classification';
import { FILTER_FIELDS } from '../domain/filter';
import { getRowCount } from '../domain/products';
import { compareText, sortInBatches } from './sorting';
import { createTextNormalizer } from '../domain/text';

/**
 * @typedef {object} RollUp The expected items that share one stock code, group or location.
 * @property {string} key
 * @property {string} value `''` for items that have none.
 * @property {?string} name The name of one of its items.
 * @property {number} foundTagCount
 * @property {number} missingTagCount
 * @property {number} foundUnitCount
 * @property {number} missingUnitCount
 */

const EMPTY_COUNTS = {
  foundTagCount: 0,
  missingTagCount: 0,
  foundUnitCount: 0,
  missingUnitCount: 0,
};

export const ROLL_UP_FIELDS = ['stockCode', 'group', 'location'];

/**
 * Returns a function that gives a result's roll-up key. Groups and locations match as they do in
 * a filter. A stock code or a GTIN is an identifier, so it matches exactly.
 */
export const createRollUpKeyGetter = field => {
  if (!FILTER_FIELDS.includes(field)) return result => result[field];
  const getKey = createTextNormalizer();
  return result => getKey(result[field]);
};

/** Returns the results of the roll-up `{ field, key }`, or all of them without a `scope`. */
export const filterByScope = (results, scope) => {
  if (!scope) return results;
  const getKey = createRollUpKeyGetter(scope.field);
  return results.filter(result => getKey(result) === scope.key);
};

// Choosing the lowest spelling makes a roll-up independent of the order of the results.
const getMinimumText = (current, candidate) =>
  candidate && (!current || candidate < current) ? candidate : current;

const compareByMissingDescending = (first, second) =>
  second.missingUnitCount - first.missingUnitCount ||
  second.missingTagCount - first.missingTagCount ||
  compareText(first.key, second.key);

/**
 * Totals the matched and missing results by `field`, with the largest shortage first.
 *
 * @returns {Promise<RollUp[]>}
 */
export const rollUpResults = async (results, field, options) => {
  const getKey = createRollUpKeyGetter(field);
  const rollUpsByKey = new Map();

  const addResult = result => {
    const isFound = result.category === CATEGORY.MATCHED;
    if (!isFound && result.category !== CATEGORY.MISSING) return;

    const key = getKey(result);
    let rollUp = rollUpsByKey.get(key);
    if (!rollUp) {
      rollUp = { key, value: '', name: null, ...EMPTY_COUNTS };
      rollUpsByKey.set(key, rollUp);
    }
    rollUp.value = getMinimumText(rollUp.value, result[field]);
    rollUp.name = getMinimumText(rollUp.name, result.name);
    if (isFound) {
      rollUp.foundTagCount += 1;
      rollUp.foundUnitCount += result.qty;
    } else {
      rollUp.missingTagCount += getRowCount(result);
      rollUp.missingUnitCount += result.qty;
    }
  };

  const steps = new StepRunner(2, options);
  await steps.runNext(step => forEachInBatches(results, addResult, step));
  return steps.runNext(step =>
    sortInBatches([...rollUpsByKey.values()], compareByMissingDescending, step)
  );
};
