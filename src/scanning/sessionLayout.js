import { AppError } from '../domain/AppError';
import { createReadTombstone } from '../domain/tagReads';
import { canOfferLayout, detectLayout } from '../queries/layoutDetection';
import { convertItems } from '../queries/layoutItems';
import { forEachInBatches, StepRunner } from '../tasks';
import { buildTagIndex } from './sessionLoading';
import { getLiveSession } from './snapshot';

/** @returns {Promise<import('../queries/layoutDetection').CheckTags>} */
const collectTags = async ({ tagEncoding }, tagIndex, options) => {
  const tags = { tagEncoding, items: [], missingItems: [], readItems: [], unknownEpcs: [] };
  const addTag = epc => {
    const item = tagIndex.getItem(epc);
    if (!item) {
      tags.unknownEpcs.push(epc);
      return;
    }
    tags.items.push(item);
    // An item that was marked as found without a read shows nothing about its tag.
    if (tagIndex.getRead(epc)?.readCount > 0) tags.readItems.push(item);
    else if (tagIndex.isInFilter(item)) tags.missingItems.push(item);
  };
  await forEachInBatches(tagIndex.listEpcs(), addTag, options);
  return tags;
};

/** @returns {Promise<?import('../queries/layoutDetection').LayoutOffer>} */
export const findLayoutOffer = async (session, tagIndex, options) => {
  if (!canOfferLayout(session)) return null;
  const steps = new StepRunner(2, options);
  const tags = await steps.runNext(step => collectTags(session, tagIndex, step));
  return steps.runNext(step => detectLayout(tags, step));
};

/**
 * Moves manual finds and tombstones to the new EPCs of their items, unless those have a read.
 * Resolves to all of the session's `reads`, and to the `changedReads` that the journal lacks.
 */
const moveReads = async (storedReads, tagIndex, epcsByPreviousEpc, options) => {
  const reads = [];
  const tombstones = [];
  const movedReads = [];
  const moveRead = read => {
    const epc = epcsByPreviousEpc.get(read.epc);
    if (!epc) {
      reads.push(read);
      return;
    }
    tombstones.push(createReadTombstone(read.epc));
    if (!tagIndex.getRead(epc)) movedReads.push({ ...read, epc });
  };
  await forEachInBatches(storedReads, moveRead, options);
  return { reads: reads.concat(movedReads), changedReads: tombstones.concat(movedReads) };
};

/**
 * Stores `tagLayout` for the paused `session` and its list, and resolves to the session with its
 * tags classified anew. The journal must hold every read.
 */
export const correctSessionLayout = async (database, correction, options) => {
  const { session, tagIndex, journal, tagLayout, deviceTime } = correction;
  const steps = new StepRunner(5, options);
  const { items, readItems } = await steps.runNext(step => collectTags(session, tagIndex, step));
  const converted = await steps.runNext(step =>
    convertItems(items, { tagEncoding: session.tagEncoding, tagLayout }, step)
  );
  const changedEpcs = converted?.epcsByPreviousEpc;
  if (!changedEpcs?.size || readItems.some(({ epc }) => changedEpcs.has(epc))) {
    const message = `tagLayout ${JSON.stringify(tagLayout)} does not fit session ${session.id}`;
    throw new AppError('layout_offer_outdated', message);
  }

  const { reads, changedReads } = await steps.runNext(step =>
    moveReads(journal.listStoredReads(), tagIndex, changedEpcs, step)
  );
  const correctedIndex = await steps.runNext(step =>
    buildTagIndex(session, converted.items, reads, step)
  );
  const countedSession = getLiveSession(session, correctedIndex);
  const correctedSession = await steps.runNext(step =>
    database.correctLayout(
      { session: countedSession, tagLayout, converted, journal, changedReads, deviceTime },
      step
    )
  );
  return { session: correctedSession, tags: { tagIndex: correctedIndex, journal } };
};
