import { getExpectedCount } from './classification';

/**
 * @typedef {object} LocationProgress
 * @property {string} location In its first spelling; `''` for the items that have none.
 * @property {import('./records').ScanSession['counts']} counts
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

/** Returns the named locations in which no tag was read, not even an extra. */
export const listSkippedLocations = locations =>
  locations.filter(
    ({ location, counts }) =>
      location !== '' && counts.missing > 0 && counts.matched + counts.extra === 0
  );
