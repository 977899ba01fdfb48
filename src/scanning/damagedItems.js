import { canCountByLocation } from '../domain/locationProgress';
import { forEachInBatches, StepRunner } from '../tasks';
import { buildTagIndex, getListFields, requireList } from './sessionLoading';
import { getLiveSession } from './snapshot';
import { deleteRead } from './tagChanges';

/** A manual find of an item that has left the list would otherwise count as an unknown tag. */
const deleteOrphanFinds = (tags, options) => {
  const { tagIndex } = tags;
  const deleteIfOrphan = epc => {
    if (tagIndex.getRead(epc).readCount === 0 && !tagIndex.getItem(epc)) deleteRead(tags, epc);
  };
  return forEachInBatches(tagIndex.listReadEpcs(), deleteIfOrphan, options);
};

/**
 * Stores `damagedSession` with the current items of its list instead of its own, and resolves to
 * `{ session, tags }` with its reads classified anew.
 */
export const switchToCurrentItems = async (database, damagedSession, options) => {
  const { id, listId, filter, isByLocation } = damagedSession;
  const list = requireList(database, listId);

  const steps = new StepRunner(4, options);
  const items = await steps.runNext(step => database.readItems(list.snapshotId, step));
  const journal = await steps.runNext(step => database.openJournal(id, step));
  const switchedSession = {
    ...damagedSession,
    ...getListFields(list),
    isByLocation: isByLocation && canCountByLocation(items, filter),
  };
  const tagIndex = await steps.runNext(step =>
    buildTagIndex(switchedSession, items, journal.listStoredReads(), step)
  );
  const tags = { tagIndex, journal };
  await steps.runNext(step => deleteOrphanFinds(tags, step));
  const session = getLiveSession(switchedSession, tagIndex);
  await database.replaceSessionItems(session, journal);
  return { session, tags };
};
