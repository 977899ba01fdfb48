import { countRowUnits } from '../../domain/amounts';
import { CATEGORY, isExpectedRow } from '../../domain/classification';
import { sumQuantities } from '../../domain/products';
import { NOTE_REASON } from '../../domain/records';
import { sumBy } from '../../domain/sumBy';
import { getNotedCount } from '../../domain/tagNotes';

/** The shop still owns what is away for these reasons. */
const AWAY_REASONS = [NOTE_REASON.REPAIR, NOTE_REASON.LOAN];

/** Returns the units that one result adds to the stock of its product. */
const countOwnedUnits = result => {
  if (result.category !== CATEGORY.MISSING) return result.category === null ? 0 : result.qty;
  const isAway = AWAY_REASONS.includes(result.note?.reason);
  return isAway ? countRowUnits(result, getNotedCount(result)) : 0;
};

export const countTotalUnits = ({ results }) => sumBy(results, countOwnedUnits);

export const countExpectedUnits = ({ results }) => sumQuantities(results.filter(isExpectedRow));

const getOnlyElement = elements => (new Set(elements).size === 1 ? elements[0] : null);

/**
 * Splits the units of a product between locations. A unit counts where it was read, if the list or
 * the file has a row of the product there, and otherwise where it belongs.
 *
 * @param {import('./indexCheck').Product} product
 * @param {Set<string>} fileLocationKeys Where the file has the product.
 * @param {import('./indexCheck').CheckIndex} check
 * @returns {?Map<string, number>} By location key, or `null` if the location of a unit is unknown.
 */
export const countUnitsByLocation = ({ items, results }, fileLocationKeys, check) => {
  const { session, getLocationKey, isCovered } = check;
  const listKeys = rows => rows.map(({ location }) => getLocationKey(location));
  const rowLocationKeys = new Set([...fileLocationKeys, ...listKeys(items)]);
  const coveredItems = items.filter(({ group, location }) => isCovered(group, location));
  const onlyKey = getOnlyElement(listKeys(items));
  const onlyCoveredKey = getOnlyElement(listKeys(coveredItems));

  // A tag that is not misplaced can still have been read from the next location.
  const locateItem = ({ isMisplaced, foundLocation, location }) => {
    const hasMoved = isMisplaced && rowLocationKeys.has(getLocationKey(foundLocation));
    return getLocationKey(hasMoved ? foundLocation : location);
  };
  const locateProductUnit = ({ foundLocation }) => {
    const location = foundLocation ?? session.filter.location;
    if (location === null) return onlyCoveredKey;
    return rowLocationKeys.has(getLocationKey(location)) ? getLocationKey(location) : onlyKey;
  };

  const countsByKey = new Map();
  const addUnits = (key, count) => countsByKey.set(key, (countsByKey.get(key) ?? 0) + count);
  let unscannedCount = 0;
  for (const result of results) {
    const count = countOwnedUnits(result);
    if (count === 0) continue;
    const key = result.gtin ? locateProductUnit(result) : locateItem(result);
    if (key !== null) addUnits(key, count);
    else if (result.foundManually || result.category === CATEGORY.MISSING) unscannedCount += count;
    else return null;
  }
  if (unscannedCount === 0) return countsByKey;

  // A note or a manual find has no location. It makes up for a shortfall, if there is only one.
  const isShort = key =>
    (countsByKey.get(key) ?? 0) <
    sumQuantities(coveredItems.filter(({ location }) => getLocationKey(location) === key));
  const shortKey = getOnlyElement([...new Set(listKeys(coveredItems))].filter(isShort));
  return shortKey === null ? null : addUnits(shortKey, unscannedCount);
};
