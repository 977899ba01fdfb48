import { coversFilter, createFilterPredicate, WHOLE_FILE_FILTER } from './filter';
import { memoize } from './memoize';
import { hasReads } from './sessions';
import { countsProducts } from './tagEncoding';
import { normalizeText } from './text';

/*
 * The scope of a finished session is its filter without its `uncountedLocations`. Its results call
 * the items of those locations missing, but are no evidence against another session's finds.
 */

const createLocationPredicate = locations => {
  const keys = new Set(locations.map(normalizeText));
  return memoize(location => keys.has(normalizeText(location)));
};

/** Returns a predicate that tells whether a row belongs in a location that `session` left out. */
export const createUncountedPredicate = session => {
  const isUncounted = createLocationPredicate(session.uncountedLocations);
  return row => isUncounted(row.location);
};

/** Returns a predicate that tells whether an item is inside the scope of `session`. */
export const createScopePredicate = session => {
  const isInFilter = createFilterPredicate(session.filter);
  const isUncounted = createUncountedPredicate(session);
  return item => isInFilter(item) && !isUncounted(item);
};

/** Returns a predicate that tells whether the scope of a session reaches into a location. */
const createReachPredicate = session => {
  const isInScope = createScopePredicate(session);
  return location => isInScope({ group: session.filter.group, location });
};

/** Tells whether every item inside the scope of `otherSession` is inside that of `session`. */
export const coversScope = (session, otherSession) =>
  coversFilter(session.filter, otherSession.filter) &&
  !session.uncountedLocations.some(createReachPredicate(otherSession));

export const coversWholeFile = session =>
  coversScope(session, { filter: WHOLE_FILE_FILTER, uncountedLocations: [] });

/** Units that were read without Next have no part in a step, so the whole shortfall limits it. */
const convertProductStep = ({ location, expectedCount, foundCount }, { counts }) => {
  const missing = Math.min(expectedCount - foundCount, counts.missing);
  return { location, counts: { matched: expectedCount - missing, missing } };
};

/**
 * Returns the `uncountedLocations` of an open `session`: where the reader has not run, in it or in a
 * source, and most items are unread. A product's tags do not tell which location's row they fill,
 * so a barcode list has them only when it goes location by location.
 *
 * @param {object} progress
 * @param {import('./locationProgress').LocationProgress[]} progress.locations
 * @param {?import('./locationProgress').LocationStep[]} progress.locationSteps
 * @param {import('./records').ScanSession[]} sessions Those that can be its sources.
 */
export const listUncountedLocations = (session, { locations, locationSteps }, sessions) => {
  const { countedLocations, isByLocation, sourceSessions } = session;
  if (!isByLocation && (countsProducts(session) || sourceSessions.length === 0)) return [];

  const sourcePredicates = sourceSessions.flatMap(({ id, filter }) => {
    const source = sessions.find(candidate => candidate.id === id);
    if (source) return hasReads(source) ? createReachPredicate(source) : [];
    return createReachPredicate({ filter: filter ?? WHOLE_FILE_FILTER, uncountedLocations: [] });
  });
  const predicates = [createLocationPredicate(countedLocations), ...sourcePredicates];
  const progress = countsProducts(session)
    ? locationSteps.map(step => convertProductStep(step, session))
    : locations;
  return progress
    .filter(({ counts }) => counts.missing > counts.matched)
    .map(({ location }) => location)
    .filter(location => !predicates.some(isCounted => isCounted(location)));
};
