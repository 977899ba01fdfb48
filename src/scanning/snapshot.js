import { countReadTags } from '../domain/classification';
import { buildResult } from './buildResults';

/**
 * @typedef {object} ScanSnapshot It never changes: each change publishes a new one.
 * @property {?import('../domain/records').ScanSession} session With its live status and counts.
 * @property {boolean} isLoaded Its tags are in memory. The properties below exist only then.
 * @property {import('../domain/records').SessionResult[]} recentResults Newest first.
 * @property {import('../domain/locationProgress').LocationProgress[]} locations
 * @property {?import('../domain/locationProgress').LocationStep[]} locationSteps In natural order,
 *   if the check goes location by location.
 * @property {number} locationChangeCount Raised whenever the rows of a location may have changed.
 * @property {number} readRate
 * @property {number} unsavedTagCount Tags that were found since the last successful write.
 * @property {?import('../domain/AppError').AppError} writeError Set while the last write has failed.
 */

/** Returns `session` with the fields that follow from its reads. */
export const getLiveSession = (session, { counter, locations }) => ({
  ...session,
  counts: counter.getCounts(),
  ...locations?.getSessionFields(),
});

/** @returns {ScanSnapshot} */
export const buildSnapshot = (session, tagIndex, { readRate, savedTagCount, writeError }) => {
  if (!tagIndex) return { session, isLoaded: false };
  const liveSession = getLiveSession(session, tagIndex);
  return {
    session: liveSession,
    isLoaded: true,
    recentResults: tagIndex.listRecentEpcs().map(epc => buildResult(tagIndex, epc)),
    locations: tagIndex.counter.listLocations(),
    locationSteps: tagIndex.locations?.listSteps() ?? null,
    locationChangeCount: tagIndex.locations?.changeCount ?? 0,
    readRate,
    unsavedTagCount: Math.max(0, countReadTags(liveSession.counts) - savedTagCount),
    writeError,
  };
};
