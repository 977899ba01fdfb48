import { createTextNormalizer, normalizeText } from './text';

/**
 * @typedef {object} Filter `null` accepts every value, and `''` only items that have no value.
 * @property {?string} group
 * @property {?string} location
 */

export const FILTER_FIELDS = ['group', 'location'];

/** @type {Filter} */
export const WHOLE_FILE_FILTER = { group: null, location: null };

export const isWholeFile = filter => filter.group === null && filter.location === null;

const coversValue = (value, otherValue) =>
  value === null || (otherValue !== null && normalizeText(value) === normalizeText(otherValue));

/** Tells whether every item inside `otherFilter` is also inside `filter`. */
export const coversFilter = (filter, otherFilter) =>
  FILTER_FIELDS.every(field => coversValue(filter[field], otherFilter[field]));

/** Returns the narrowest filter that covers all of `filters`. */
export const getSharedFilter = filters =>
  Object.fromEntries(
    FILTER_FIELDS.map(field => {
      const value = filters[0][field];
      return [field, filters.every(filter => coversValue(value, filter[field])) ? value : null];
    })
  );

/** Returns a predicate that tells whether an item is inside `filter`. */
export const createFilterPredicate = ({ group, location }) => {
  const getKey = createTextNormalizer();
  const groupKey = getKey(group);
  const locationKey = getKey(location);
  return item =>
    (group === null || getKey(item.group) === groupKey) &&
    (location === null || getKey(item.location) === locationKey);
};

/** Returns a comparator for natural order, which has "Tray 2" before "Tray 10", and `''` last. */
export const createLabelComparator = () => {
  const collator = new Intl.Collator('en', { numeric: true });
  return (first, second) => Number(!first) - Number(!second) || collator.compare(first, second);
};

/**
 * Returns the distinct values of `field` in their first spelling, sorted, with `''` last.
 *
 * @returns {{ value: string, itemCount: number }[]}
 */
export const listFilterValues = (items, field, countItem = () => 1) => {
  const spellings = new Map();
  for (const item of items) {
    const spelling = spellings.get(item[field]);
    if (spelling) spelling.itemCount += countItem(item);
    else spellings.set(item[field], { value: item[field] ?? '', itemCount: countItem(item) });
  }

  const entriesByKey = new Map();
  for (const spelling of spellings.values()) {
    const key = normalizeText(spelling.value);
    if (entriesByKey.has(key)) entriesByKey.get(key).itemCount += spelling.itemCount;
    else entriesByKey.set(key, spelling);
  }

  const compareLabels = createLabelComparator();
  return [...entriesByKey.values()].sort((first, second) =>
    compareLabels(first.value, second.value)
  );
};
