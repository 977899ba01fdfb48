import { coversFilter } from '../../domain/filter';
import { memoize } from '../../domain/memoize';
import { hasReads } from '../../domain/sessions';
import { normalizeText } from '../../domain/text';

/** A deleted source left only its filter, and its locations among those of `session`. */
const inferSource = (session, { filter }) => ({
  filter,
  counts: session.counts,
  countedLocations: filter.location === null ? session.countedLocations : [],
  sourceSessions: [],
});

/** Returns the filters of the areas in which the reader ran for `session` or for its sources. */
const listCountedAreas = (session, getSourceAreas) => {
  const carriedAreas = session.sourceSessions.flatMap(source => getSourceAreas(session, source));
  const locations = session.countedLocations ?? [];
  if (carriedAreas.length + locations.length === 0) {
    return hasReads(session) ? [session.filter] : [];
  }

  const carriedLocations = new Set(
    carriedAreas.filter(area => area.location !== null).map(area => normalizeText(area.location))
  );
  const ownAreas = locations
    .filter(location => !carriedLocations.has(normalizeText(location)))
    .map(location => ({ group: session.filter.group, location }));
  return [...new Set([...carriedAreas, ...ownAreas])];
};

/**
 * Returns a function that tells whether `session` looked for the items with a group and location.
 * Its filter does not say so: it can end before its last location, or combine parts of the list.
 *
 * @param {import('../../domain/records').ScanSession[]} sessions Those that can be its sources.
 * @returns {(group: ?string, location: ?string) => boolean}
 */
export const createCoveragePredicate = (session, sessions) => {
  const areasById = new Map();
  const getSourceAreas = (owner, source) => {
    if (!areasById.has(source.id)) {
      const record =
        sessions.find(({ id }) => id === source.id) ??
        (source.filter && inferSource(owner, source));
      areasById.set(source.id, record ? listCountedAreas(record, getSourceAreas) : []);
    }
    return areasById.get(source.id);
  };
  const areas = listCountedAreas(session, getSourceAreas);

  const getGroupPredicate = memoize(group =>
    memoize(location => areas.some(area => coversFilter(area, { group, location })))
  );
  return (group, location) => getGroupPredicate(group ?? '')(location ?? '');
};
