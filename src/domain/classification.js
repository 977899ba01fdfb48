import { getRowCount } from './products';

export const CATEGORY = {
  MATCHED: 'matched',
  MISSING: 'missing',
  EXTRA: 'extra',
  UNKNOWN: 'unknown',
};

export const CATEGORIES = Object.values(CATEGORY);

/**
 * Returns the category of one tag, or `null` for an unread tag that the check does not expect.
 * A tag is expected when its item is inside the filter, and it is no surplus of a product.
 *
 * @param {{ isListed: boolean, isExpected: boolean, isRead: boolean }} tag
 */
export const classifyTag = ({ isListed, isExpected, isRead }) => {
  if (isExpected) return isRead ? CATEGORY.MATCHED : CATEGORY.MISSING;
  if (!isRead) return null;
  return isListed ? CATEGORY.EXTRA : CATEGORY.UNKNOWN;
};

export const countCategories = results => {
  const counts = { matched: 0, missing: 0, extra: 0, unknown: 0 };
  for (const result of results) {
    if (result.category !== null) counts[result.category] += getRowCount(result);
  }
  return counts;
};

export const isExpectedRow = ({ category }) =>
  category === CATEGORY.MATCHED || category === CATEGORY.MISSING;

export const getExpectedCount = counts => counts.matched + counts.missing;

/** Returns the number of distinct tags that a session with `counts` has found. */
export const countReadTags = counts => counts.matched + counts.extra + counts.unknown;

/** Rounds down, so that 100 means that nothing is missing. */
export const getFoundPercent = counts =>
  counts.missing === 0 ? 100 : Math.floor((counts.matched * 100) / getExpectedCount(counts));
