import { getExpectedCount } from '../domain/classification';
import limits from '../domain/limits.json';
import { countsProducts } from '../domain/tagEncoding';
import { getSourceTag, parseHexDigits, STANDARD_EPC_LENGTH } from '../domain/tagLayout';
import { forEachInBatches, StepRunner } from '../tasks';
import { findLayoutCandidate } from './layoutCandidates';
import { convertItems } from './layoutItems';

const MIN_OFFER_TAG_COUNT = 3;

/**
 * @typedef {object} CheckTags What a check knows about its tags at one moment.
 * @property {string} tagEncoding
 * @property {import('../domain/records').StockItem[]} items All of the list's.
 * @property {import('../domain/records').StockItem[]} missingItems Expected, and not read.
 * @property {import('../domain/records').StockItem[]} readItems A tag matches them exactly.
 * @property {string[]} unknownEpcs
 */

/**
 * @typedef {object} LayoutOffer
 * @property {import('../domain/tagLayout').TagLayout} tagLayout
 * @property {number} matchCount The unknown tags that belong to an item under `tagLayout`.
 * @property {number} unknownCount
 * @property {{ sourceTag: string, epc: string }} example
 */

/** Tells from its counts alone whether another layout could help `session`. */
export const canOfferLayout = session =>
  !countsProducts(session) &&
  Math.min(session.counts.unknown, getExpectedCount(session.counts)) >= MIN_OFFER_TAG_COUNT;

/**
 * A list can mix whole EPCs with short values. A layout leaves the longer values alone if the tags
 * show that they are whole, or if they have 96 bits and no tag shows that they are not.
 */
const findMaxDigitCount = async ({ longestDigitCount }, readItems, options) => {
  let maxDigitCount =
    longestDigitCount < STANDARD_EPC_LENGTH ? STANDARD_EPC_LENGTH - 1 : limits.maxEpcLength;
  const excludeWholeEpc = item => {
    const { length } = item.epc;
    const isWhole = length > longestDigitCount && parseHexDigits(getSourceTag(item)) === item.epc;
    if (isWhole) maxDigitCount = Math.min(maxDigitCount, length - 1);
  };
  await forEachInBatches(readItems, excludeWholeEpc, options);
  return maxDigitCount;
};

/** Resolves to the offer of `tagLayout`, or to `null` if it is unsafe or matches too few tags. */
const verifyLayout = async (tagLayout, tags, options) => {
  const { tagEncoding, items, missingItems, readItems, unknownEpcs } = tags;
  const steps = new StepRunner(5, options);
  const converted = await steps.runNext(step =>
    convertItems(items, { tagEncoding, tagLayout }, step)
  );
  if (!converted) return null;

  const { epcsByPreviousEpc } = converted;
  const runLoop = (elements, callback) =>
    steps.runNext(step => forEachInBatches(elements, callback, step));
  let changesReadItem = false;
  await runLoop(readItems, ({ epc }) => {
    changesReadItem ||= epcsByPreviousEpc.has(epc);
  });
  if (changesReadItem) return null;

  const unknownEpcSet = new Set();
  const foundItems = [];
  let matchCount = 0;
  await runLoop(unknownEpcs, epc => unknownEpcSet.add(epc));
  await runLoop(missingItems, item => {
    if (unknownEpcSet.has(epcsByPreviousEpc.get(item.epc))) foundItems.push(item);
  });
  await runLoop(converted.items, ({ epc }) => {
    if (unknownEpcSet.has(epc)) matchCount += 1;
  });
  if (foundItems.length < MIN_OFFER_TAG_COUNT) return null;

  const [item] = foundItems;
  const example = { sourceTag: getSourceTag(item), epc: epcsByPreviousEpc.get(item.epc) };
  return { tagLayout, matchCount, unknownCount: unknownEpcs.length, example };
};

/**
 * Finds the layout under which unknown tags are the tags of missing items. It changes nothing, and
 * its result depends only on `tags`.
 *
 * @param {CheckTags} tags
 * @returns {Promise<?LayoutOffer>}
 */
export const detectLayout = async (tags, options) => {
  const { missingItems, readItems, unknownEpcs } = tags;
  const steps = new StepRunner(3, options);
  const candidate = await steps.runNext(step =>
    findLayoutCandidate(missingItems, unknownEpcs, step)
  );
  if (!candidate || candidate.voteCount < MIN_OFFER_TAG_COUNT) return null;

  const maxDigitCount = await steps.runNext(step => findMaxDigitCount(candidate, readItems, step));
  return steps.runNext(async step => {
    const lengthSteps = new StepRunner(candidate.lengths.size, step);
    let bestOffer = null;
    for (const length of [...candidate.lengths].sort((first, second) => first - second)) {
      const tagLayout = { ...candidate.layout, length, maxDigitCount };
      const offer = await lengthSteps.runNext(lengthStep =>
        verifyLayout(tagLayout, tags, lengthStep)
      );
      if (offer?.matchCount > (bestOffer?.matchCount ?? 0)) bestOffer = offer;
    }
    return bestOffer;
  });
};
