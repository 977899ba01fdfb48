import { CATEGORY } from '../../domain/classification';
import { getLatestObservationTime } from '../../domain/listState';
import { getObservationPeriod } from '../../domain/sessionHistory';
import { createScopePredicate, createUncountedPredicate } from '../../domain/sessionScope';
import { countsProducts } from '../../domain/tagEncoding';
import { forEachInBatches } from '../../tasks';
import { scanResults } from '../scanResults';
import { ProductObservations } from './ProductObservations';
import { StateTotal } from './StateTotal';
import { TagObservations } from './TagObservations';

/**
 * Adds the results of `sessions`, newest first. It passes over a session that is older than what is
 * known of every item, so the cost follows the size of the list and not the length of its history.
 */
const addSessions = async (services, { observations, items, sessions }, options) => {
  // For an item that a covering session did not list, that session's time stands in.
  const knownTimes = new Float64Array(items.length).fill(-Infinity);
  let oldestKnownTime = -Infinity;

  const addSession = async session => {
    const isUncounted = createUncountedPredicate(session);
    const isObserved = row => row.category !== CATEGORY.MISSING || !isUncounted(row);
    const addRows = rows =>
      rows.filter(isObserved).forEach(row => observations.addResult(session, row));
    await scanResults(services, session.id, addRows, options);
    if (session === sessions.at(-1)) return;

    const isCovered = createScopePredicate(session);
    const { firstReadAt } = getObservationPeriod(session);
    const updateKnownTime = (item, index) => {
      const coveredTime = isCovered(item) ? firstReadAt : -Infinity;
      knownTimes[index] = Math.max(knownTimes[index], observations.getTime(item), coveredTime);
      oldestKnownTime = Math.min(oldestKnownTime, knownTimes[index]);
    };
    oldestKnownTime = Infinity;
    await forEachInBatches(items, updateKnownTime, options);
  };

  for (const session of sessions) {
    if (getLatestObservationTime(session) > oldestKnownTime) await addSession(session);
  }
};

/**
 * @param {object[]} sessions The result of `listDecidingSessions`.
 * @returns {Promise<StateTotal>}
 */
export const sumObservations = async (services, list, sessions, options) => {
  const { database } = services;
  const items = await database.readItems(list.snapshotId, options);
  const observations = countsProducts(list.importOptions)
    ? new ProductObservations()
    : new TagObservations(await database.readTagNotes(list.id));
  await forEachInBatches(items, item => observations.addItem(item), options);
  await addSessions(services, { observations, items, sessions }, options);

  const total = new StateTotal();
  const addToTotal = epc => observations.addToTotal(epc, total);
  await forEachInBatches(observations.listEpcs(), addToTotal, options);
  return total;
};

/** @returns {Promise<import('../../domain/listState').ListState>} */
export const computeListState = async (services, list, sessions, options) =>
  (await sumObservations(services, list, sessions, options)).getState(options);
