import { OUTCOME } from '../domain/carryOver';
import { CATEGORY } from '../domain/classification';
import { copyFields, READ_FIELDS } from '../domain/fields';
import { createFilterPredicate } from '../domain/filter';
import { memoize } from '../domain/memoize';
import { isProductRow } from '../domain/products';
import { getReadPeriod } from '../domain/readPeriod';
import { coversScope, createUncountedPredicate } from '../domain/sessionScope';
import { isNoteApplicable, isNoteExpired } from '../domain/tagNotes';
import { createReadTombstone } from '../domain/tagReads';
import { normalizeText } from '../domain/text';
import { forEachInBatches, StepRunner } from '../tasks';
import { ProductMerger } from './ProductMerger';
import { listLaterMisses, resolveConflicts } from './sourceConflicts';
import { mergeSourcePeaks } from './sourcePeaks';

/**
 * @typedef {object} MergeSummary
 * @property {?import('../domain/readPeriod').ReadPeriod} readPeriod
 * @property {number} missedCount Items that one source read and a later one missed.
 * @property {boolean} isRepeatLikely Two such sources look like counts of the same stock.
 * @property {number} notedCount Items with a note that is newer than their last read.
 * @property {number} removedCount Found items that have left the list.
 * @property {object[]} uncoveredItems Expected items that no source looked for or read.
 * @property {number} uncoveredCount Their number or, for a barcode list, their units.
 */

const convertToTagRead = ({ result, lastReadAt, locationPeaks }) => {
  const tagRead = copyFields({ epc: result.epc, firstSeen: lastReadAt }, result, READ_FIELDS);
  tagRead.lastReadAt = lastReadAt;
  if (locationPeaks) tagRead.locationPeaks = locationPeaks;
  return tagRead;
};

const shiftEarlierRead = ({ readAt, missedAt, foundManually }, shiftMs) => ({
  readAt: readAt + shiftMs,
  missedAt: missedAt && missedAt + shiftMs,
  foundManually,
});

/**
 * Merges the results of finished sessions into the reads that a new session starts with, in one
 * pass over each. Every find is carried, with its latest read at its original time, unless a newer
 * note or the user's choice of "counted again" overrules it. Read counts are not summed, because two
 * sources can hold the same carried read.
 *
 * Call `addSource` for each source, oldest first, then `summarize`, then `listReads`.
 */
export class SourceMerger {
  #tagIndex;
  #products;
  #sources = [];
  #tags = [];
  #tagsByEpc = new Map();
  #notedTags = new Set();
  /** The later source that decides, for each tag that it missed. */
  #missingSourcesByTag = new Map();

  /** @param {import('./TagIndex').TagIndex} tagIndex The new session's items, without reads. */
  constructor(tagIndex) {
    this.#tagIndex = tagIndex;
    this.#products = new ProductMerger(tagIndex);
  }

  /** `session` must be aligned. */
  addSource(session, results, options) {
    const source = {
      index: this.#sources.length,
      session,
      isInFilter: createFilterPredicate(session.filter),
      isUncounted: createUncountedPredicate(session),
      coversSource: memoize(other => coversScope(session, other.session)),
      hasMergedSource: session.sourceSessions.some(({ id }) =>
        this.#sources.some(other => other.session.id === id)
      ),
      locationKeys: session.countedLocations.map(normalizeText),
      // By the index of a tag. It is 0 where the source did not cover the tag.
      outcomes: new Uint8Array(this.#tags.length + results.length),
      relations: new Map(),
    };
    this.#sources.push(source);
    return forEachInBatches(results, result => this.#addResult(source, result), options);
  }

  /**
   * @param {Map<string, object>} notesByEpc The list's notes, with times on this phone's clock.
   * @returns {Promise<MergeSummary>}
   */
  async summarize(notesByEpc, options) {
    const foundTags = [];
    const conflicts = [];
    const uncoveredItems = [];
    let uncoveredCount = 0;
    let removedCount = 0;

    const inspectTag = tag => {
      if (tag.result === null) {
        if (tag.isRemoved) removedCount += 1;
        return;
      }
      foundTags.push(tag);
      const note = notesByEpc.get(tag.epc);
      if (!(note || tag.isMissed) || !this.#isExpected(tag.epc)) return;

      const explainsMiss = isNoteApplicable(note, CATEGORY.MISSING);
      if (explainsMiss && !isNoteExpired(note, tag.lastReadAt)) this.#notedTags.add(tag);
      const sources = listLaterMisses(this.#sources, tag);
      if (sources.length > 0) conflicts.push({ tag, sources });
    };
    const inspectItem = epc => {
      if (this.#tagsByEpc.has(epc) || !this.#isExpected(epc)) return;
      const item = this.#tagIndex.getItem(epc);
      const { rows, count } = isProductRow(item)
        ? this.#products.findUncoveredRows(item)
        : { rows: [item], count: 1 };
      uncoveredItems.push(...rows);
      uncoveredCount += count;
    };

    const steps = new StepRunner(4, options);
    const notedProductTags = await steps.runNext(step => this.#products.resolve(this.#tags, step));
    this.#notedTags = new Set(notedProductTags);
    await steps.runNext(step => forEachInBatches(this.#tags, inspectTag, step));
    await steps.runNext(step => forEachInBatches(this.#tagIndex.listEpcs(), inspectItem, step));
    const { sourcesByTag, isRepeatLikely } = await steps.runNext(step =>
      resolveConflicts(conflicts, step)
    );
    this.#missingSourcesByTag = sourcesByTag;
    return {
      readPeriod: getReadPeriod(foundTags),
      missedCount: this.#missingSourcesByTag.size,
      isRepeatLikely,
      notedCount: this.#notedTags.size,
      removedCount,
      uncoveredItems,
      uncoveredCount,
    };
  }

  /** Resolves to a `TagRead` for each find, and a tombstone for each that is overruled. */
  async listReads({ isCountedAgain }, options) {
    const tagReads = [];
    const addRead = tag => {
      const { epc, result, lastReadAt: readAt, earlierRead } = tag;
      const missingSource = isCountedAgain ? this.#missingSourcesByTag.get(tag) : undefined;
      if (missingSource || this.#notedTags.has(tag)) {
        const missedAt = missingSource?.session.finishedAt ?? null;
        const { foundManually } = result;
        tagReads.push(createReadTombstone(epc, { readAt, missedAt, foundManually }));
      } else if (result) {
        tagReads.push(convertToTagRead(tag));
      } else if (earlierRead) {
        tagReads.push(createReadTombstone(epc, earlierRead));
      }
    };
    await forEachInBatches(this.#tags, addRead, options);
    return this.#products.addTombstones(tagReads, options);
  }

  #isExpected(epc) {
    return this.#tagIndex.getCategory(epc) === CATEGORY.MISSING;
  }

  #getTag(epc) {
    let tag = this.#tagsByEpc.get(epc);
    if (!tag) {
      tag = {
        epc,
        index: this.#tags.length,
        isListed: this.#tagIndex.getItem(epc) !== undefined,
        // The row with the latest read, and that read's time on this phone's clock.
        result: null,
        lastReadAt: -Infinity,
        locationPeaks: null,
        // The last source that expected the tag and found it. A stray read makes no finder.
        finder: null,
        isMissed: false,
        isRemoved: false,
        earlierRead: null,
      };
      this.#tags.push(tag);
      this.#tagsByEpc.set(epc, tag);
    }
    return tag;
  }

  #addResult(source, result) {
    const { category, earlierRead, epc } = result;
    const { outcomes, session } = source;
    const shiftMs = session.clockShiftMs ?? 0;
    if (isProductRow(result)) {
      this.#products.addRow(source, result, earlierRead && shiftEarlierRead(earlierRead, shiftMs));
      return;
    }
    if (category === null) return;
    if (category === CATEGORY.MISSING && !earlierRead && source.isUncounted(result)) return;
    const tag = this.#getTag(epc);

    if (category === CATEGORY.MISSING) {
      outcomes[tag.index] = OUTCOME.MISSED;
      tag.isMissed = true;
      if (earlierRead) tag.earlierRead = shiftEarlierRead(earlierRead, shiftMs);
    } else if (category !== CATEGORY.UNKNOWN && !tag.isListed) {
      tag.isRemoved = true;
    } else {
      const isSurplus = category === CATEGORY.EXTRA && source.isInFilter(result);
      if ((category === CATEGORY.MATCHED && !source.isUncounted(result)) || isSurplus) {
        outcomes[tag.index] = OUTCOME.MATCHED;
        // A read that is carried from another source keeps the finder that it had there.
        const isCarried = source.hasMergedSource && result.lastReadAt + shiftMs < session.startedAt;
        if (!isCarried || tag.result === null) tag.finder = source;
      }
      const isNewest = result.lastReadAt + shiftMs >= tag.lastReadAt;
      if (isNewest) {
        tag.result = result;
        tag.lastReadAt = result.lastReadAt + shiftMs;
      }
      if (result.locationPeaks) {
        const ownKey = this.#tagIndex.locations.getOwnKey(epc);
        const context = { locationKeys: source.locationKeys, isNewest, ownKey };
        tag.locationPeaks = mergeSourcePeaks(tag.locationPeaks, result, context);
      }
    }
  }
}
