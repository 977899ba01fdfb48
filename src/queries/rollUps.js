import { forEachInBatches, StepRunner } from '../tasks';
import { CATEGORY, isExpectedRow } from '../domain/classification';
import { createLabelComparator, FILTER_FIELDS } from '../domain/filter';
import { listAmountFields, RowTotal } from './resultSummary';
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
 * @property {import('../domain/verdict').Total} found
 * @property {import('../domain/verdict').Total} missing
 */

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
  // An unknown tag has no group or location either, but it is no item that lacks one.
  return results.filter(
    result => getKey(result) === scope.key && result.category !== CATEGORY.UNKNOWN
  );
};

/** Tells whether a tag of `rollUp` stands for another number of units than one. */
export const hasOtherUnitCounts = rollUp =>
  rollUp.foundUnitCount !== rollUp.foundTagCount ||
  rollUp.missingUnitCount !== rollUp.missingTagCount;

// Choosing the lowest spelling makes a roll-up independent of the order of the results.
const getMinimumText = (current, candidate) =>
  candidate && (!current || candidate < current) ? candidate : current;

const createShortageComparator = field => {
  // There are too many stock codes for a collator.
  const compareKeys = FILTER_FIELDS.includes(field) ? createLabelComparator() : compareText;
  return (first, second) =>
    second.missingUnitCount - first.missingUnitCount ||
    second.missingTagCount - first.missingTagCount ||
    compareKeys(first.key, second.key);
};

/** Adds up the matched and missing results that share one key. */
class RollUpTotal {
  #key;
  #value = '';
  #name = null;
  #foundUnitCount = 0;
  #missingUnitCount = 0;
  #found;
  #missing;

  constructor(key, amountFields) {
    this.#key = key;
    this.#found = new RowTotal(amountFields);
    this.#missing = new RowTotal(amountFields);
  }

  add(result, value) {
    this.#value = getMinimumText(this.#value, value);
    this.#name = getMinimumText(this.#name, result.name);
    if (result.category === CATEGORY.MATCHED) {
      this.#found.add(result);
      this.#foundUnitCount += result.qty;
    } else {
      this.#missing.add(result);
      this.#missingUnitCount += result.qty;
    }
  }

  /** @returns {RollUp} */
  getRollUp() {
    const found = this.#found.getTotal();
    const missing = this.#missing.getTotal();
    return {
      key: this.#key,
      value: this.#value,
      name: this.#name,
      foundTagCount: found.count,
      missingTagCount: missing.count,
      foundUnitCount: this.#foundUnitCount,
      missingUnitCount: this.#missingUnitCount,
      found,
      missing,
    };
  }
}

/**
 * Totals the matched and missing results by `field`, with the largest shortage first.
 *
 * @returns {Promise<RollUp[]>}
 */
export const rollUpResults = async (results, field, options) => {
  const getKey = createRollUpKeyGetter(field);
  const amountFields = listAmountFields(results);
  const totalsByKey = new Map();
  const rollUps = [];

  const addResult = result => {
    if (!isExpectedRow(result)) return;
    const key = getKey(result);
    if (!totalsByKey.has(key)) totalsByKey.set(key, new RollUpTotal(key, amountFields));
    totalsByKey.get(key).add(result, result[field]);
  };
  const addRollUp = total => rollUps.push(total.getRollUp());

  const steps = new StepRunner(3, options);
  await steps.runNext(step => forEachInBatches(results, addResult, step));
  await steps.runNext(step => forEachInBatches([...totalsByKey.values()], addRollUp, step));
  return steps.runNext(step => sortInBatches(rollUps, createShortageComparator(field), step));
};
