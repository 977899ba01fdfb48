import { buildResult } from '../../dev/testing/builders';
import { CATEGORY, classifyTag, countCategories, getFoundPercent } from './classification';

it.each([
  [{ isListed: true, isExpected: true, isRead: true }, CATEGORY.MATCHED],
  [{ isListed: true, isExpected: true, isRead: false }, CATEGORY.MISSING],
  [{ isListed: true, isExpected: false, isRead: true }, CATEGORY.EXTRA],
  [{ isListed: false, isExpected: false, isRead: true }, CATEGORY.UNKNOWN],
  [{ isListed: true, isExpected: false, isRead: false }, null],
])('classifies %j as %s', (tag, expectedCategory) => {
  expect(classifyTag(tag)).toBe(expectedCategory);
});

it('counts the results of each category', () => {
  const results = ['matched', 'matched', 'unknown'].map(category => buildResult({ category }));

  expect(countCategories(results)).toEqual({ matched: 2, missing: 0, extra: 0, unknown: 1 });
});

it.each([
  [999, 1, 99],
  [29, 71, 29],
  [5, 0, 100],
])('rounds %i matched and %i missing down to %i%%', (matched, missing, expectedPercent) => {
  expect(getFoundPercent({ matched, missing })).toBe(expectedPercent);
});
