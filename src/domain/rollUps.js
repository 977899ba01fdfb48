import { forEachInBatches, scaleProgress } from '../tasks';
import { CATEGORY } from './classification';
import { compareText, sortInBatches } from './sorting';
import { createTextNormalizer } from './text';

/**
 * @typedef {object} RollUp The expected items that share one stock code, group or location.
 * @property {string} key
 * @property {string} value `''` for items that have none.
 * @property {?string} name The name of one of its items.
 * @property {number} foundTags
 * @property {number} shortTags
 * @property {number} foundUnits
 * @property {number} shortUnits
 */

export const ROLL_UP_FIELDS = ['stockCode', 'group', 'location'];

/**
 * Returns a function that gives a result's roll-up key. Groups and locations match as they do in
 * a filter. A stock code is an identifier, so it matches exactly.
 */
export const createRollUpKeyGetter = field => {
  if (field === 'stockCode') return result => result.stockCode;
  const getKey = createTextNormalizer();
  return result => getKey(result[field]);
};

// Choosing the lowest spelling makes a roll-up independent of the order of the results.
const chooseSpelling = (current, candidate) =>
  candidate && (!current || candidate < current) ? candidate : current;

const compareWorstFirst = (first, second) =>
  second.shortUnits - first.shortUnits ||
  second.shortTags - first.shortTags ||
  compareText(first.key, second.key);

/**
 * Totals the matched and missing results by `field`, with the largest shortage first.
 *
 * @param {import('../tasks/batches').TaskOptions} [options]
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
      rollUp = {
        key,
        value: '',
        name: null,
        foundTags: 0,
        shortTags: 0,
        foundUnits: 0,
        shortUnits: 0,
      };
      rollUpsByKey.set(key, rollUp);
    }
    rollUp.value = chooseSpelling(rollUp.value, result[field]);
    rollUp.name = chooseSpelling(rollUp.name, result.name);
    if (isFound) {
      rollUp.foundTags += 1;
      rollUp.foundUnits += result.qty;
    } else {
      rollUp.shortTags += 1;
      rollUp.shortUnits += result.qty;
    }
  };

  await forEachInBatches(results, addResult, scaleProgress(options, 0, 0.5));
  return sortInBatches(
    [...rollUpsByKey.values()],
    compareWorstFirst,
    scaleProgress(options, 0.5, 1)
  );
};
