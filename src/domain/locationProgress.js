import { getExpectedCount } from './classification';
import { createFilterPredicate } from './filter';

/**
 * @typedef {object} LocationProgress
 * @property {string} location In its first spelling; `''` for the items that have none.
 * @property {import('./records').ScanSession['counts']} counts
 */

/**
 * @typedef {object} LocationStep One location of a check that goes location by location.
 * @property {string} location In its first spelling; `''` for the items that have none.
 * @property {number} expectedCount Its items or, for a barcode list, its units.
 * @property {number} foundCount Those of them that were found there.
 * @property {boolean} isCounted The reader has run there, in this check or a source.
 */

const hasExpectedItems = ({ counts }) => getExpectedCount(counts) > 0;

/** Tells whether the expected items are in more than one of `locations`. */
export const hasSeveralLocations = locations =>
  locations.find(hasExpectedItems) !== locations.findLast(hasExpectedItems);

/** Returns the locations that hold expected items, incomplete ones first. */
export const listExpectedLocations = locations => [
  ...locations.filter(({ counts }) => counts.missing > 0),
  ...locations.filter(({ counts }) => counts.missing === 0 && counts.matched > 0),
];

/**
 * Returns `{ location, expectedCount }` of the named locations in which no tag was read, not even an
 * extra. A check that goes location by location also sees through a neighbour's stray reads.
 */
export const listSkippedLocations = ({ locations, locationSteps }) => {
  const unreadLocations = locationSteps
    ? locationSteps.filter(step => !step.isCounted && step.foundCount === 0)
    : locations
        .filter(({ counts }) => counts.matched + counts.extra === 0)
        .map(({ location, counts }) => ({ location, expectedCount: counts.missing }));
  return unreadLocations.filter(({ location, expectedCount }) => location && expectedCount > 0);
};

/** Tells whether a check of the `items` inside `filter` has locations to go through. */
export const canCountByLocation = (items, filter) => {
  const isInFilter = createFilterPredicate(filter);
  return filter.location === null && items.some(item => item.location && isInFilter(item));
};

export const isStepDone = step => step.isCounted && step.foundCount === step.expectedCount;

export const getStepPercent = step =>
  step.expectedCount > 0
    ? Math.floor((step.foundCount * 100) / step.expectedCount)
    : 100 * Number(step.isCounted);

export const findCurrentStep = ({ session, locationSteps }) =>
  locationSteps.find(({ location }) => location === session.currentLocation);

/** Returns where Next leads: the first location after the current one that is not done. */
export const findNextStep = snapshot => {
  const currentIndex = snapshot.locationSteps.indexOf(findCurrentStep(snapshot));
  return snapshot.locationSteps.find((step, index) => index > currentIndex && !isStepDone(step));
};
