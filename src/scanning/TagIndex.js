import { classifyTag } from '../domain/classification';
import { createFilterPredicate } from '../domain/filter';
import { countsProducts } from '../domain/tagEncoding';
import { isReadTombstone } from '../domain/tagReads';
import { forEachInBatches, StepRunner } from '../tasks';
import { CategoryCounter } from './CategoryCounter';
import { EpcMatcher } from './EpcMatcher';
import { hasLocatedReads, LocationIndex } from './LocationIndex';
import { ProductMatcher } from './ProductMatcher';

const RECENT_TAG_COUNT = 50;

/**
 * @typedef {object} Matcher Relates tags to the items of one kind of list.
 * @property {(item: object) => void} addItem All items are added before the first lookup.
 * @property {() => string[]} listItemEpcs In source order.
 * @property {(epc: string) => object | undefined} getItem
 * @property {(epc: string) => object} getRow The item fields of the result of `epc`.
 * @property {(item: object) => number} countRemainingMatches How many unread tags would be matched.
 * @property {(item: object, epc: string) => boolean} isMatched Of a tag that is read.
 * @property {(item: object, epc: string) => void} [addTag] For items that have several tags.
 * @property {(item: object, epc: string) => void} [deleteTag]
 */

/** The items and reads of one session by EPC. Every change takes constant time. */
export class TagIndex {
  counter = new CategoryCounter();
  /** @type {Matcher} */
  matcher;
  /** @type {?LocationIndex} `null` in a check whose reads have no location. */
  locations;
  isInFilter;
  #readsByEpc = new Map();
  #tombstonesByEpc = new Map();
  #unlistedEpcs = new Set();
  #recentEpcs = [];

  constructor(session) {
    this.isInFilter = createFilterPredicate(session.filter);
    this.matcher = new (countsProducts(session) ? ProductMatcher : EpcMatcher)(this.isInFilter);
    this.locations = hasLocatedReads(session) ? new LocationIndex(session, this.matcher) : null;
  }

  /** Resolves to an index of `items` without reads, for the filter and kind of `session`. */
  static async create(session, items, options) {
    const tagIndex = new TagIndex(session);
    const { counter, matcher } = tagIndex;
    const countItem = epc => {
      const item = matcher.getItem(epc);
      counter.addCount(
        tagIndex.#classifyTag(item, epc, false),
        item,
        matcher.countRemainingMatches(item)
      );
    };
    const steps = new StepRunner(session.isByLocation ? 3 : 2, options);
    await steps.runNext(step => forEachInBatches(items, item => matcher.addItem(item), step));
    await steps.runNext(step => forEachInBatches(matcher.listItemEpcs(), countItem, step));
    if (session.isByLocation) {
      await steps.runNext(step => tagIndex.locations.addSteps(items, tagIndex.isInFilter, step));
    }
    return tagIndex;
  }

  /** Stores a read that has just happened. A repeat read changes neither counts nor order. */
  setRead(tagRead) {
    const previousRead = this.#readsByEpc.get(tagRead.epc);
    if (!previousRead) this.#addTag(tagRead.epc, 0);
    this.#readsByEpc.set(tagRead.epc, tagRead);
    this.locations?.replaceRead(tagRead.epc, previousRead, tagRead);
  }

  /** Stores the past read or the tombstone of a tag that has none yet, in any order. */
  restoreRead(tagRead) {
    if (isReadTombstone(tagRead)) {
      this.#tombstonesByEpc.set(tagRead.epc, tagRead);
      return;
    }
    const isNewer = epc => this.getRead(epc).firstSeen >= tagRead.firstSeen;
    const isNewest = this.#recentEpcs.length === 0 || !isNewer(this.#recentEpcs[0]);
    this.#addTag(tagRead.epc, isNewest ? 0 : this.#recentEpcs.findLastIndex(isNewer) + 1);
    this.#readsByEpc.set(tagRead.epc, tagRead);
    this.locations?.replaceRead(tagRead.epc, undefined, tagRead);
  }

  /** `epc` must have a read. */
  deleteRead(epc) {
    const item = this.getItem(epc);
    this.locations?.replaceRead(epc, this.getRead(epc), undefined);
    this.#readsByEpc.delete(epc);
    this.#unlistedEpcs.delete(epc);
    this.#recentEpcs = this.#recentEpcs.filter(recentEpc => recentEpc !== epc);
    if (item) this.matcher.deleteTag?.(item, epc);
    this.#moveCount(item, -1);
  }

  getItem(epc) {
    return this.matcher.getItem(epc);
  }

  getRead(epc) {
    return this.#readsByEpc.get(epc);
  }

  /** Returns what the sources left for an unread tag or a product, if anything. */
  getTombstone(epc) {
    return this.#tombstonesByEpc.get(epc);
  }

  /** Returns the category of `epc`, or `null` for an unread tag that the check does not expect. */
  getCategory(epc) {
    return this.#classifyTag(this.getItem(epc), epc, this.#readsByEpc.has(epc));
  }

  /** Returns the EPC of each item in source order, and then of each other tag that was read. */
  listEpcs() {
    return this.matcher.listItemEpcs().concat([...this.#unlistedEpcs]);
  }

  listReadEpcs() {
    return [...this.#readsByEpc.keys()];
  }

  /** Returns the distinct EPCs that were found last, newest first. */
  listRecentEpcs() {
    return [...this.#recentEpcs];
  }

  #addTag(epc, recentIndex) {
    const item = this.getItem(epc);
    this.#moveCount(item, 1);
    if (item) this.matcher.addTag?.(item, epc);
    if (item?.epc !== epc) this.#unlistedEpcs.add(epc);
    this.#recentEpcs.splice(recentIndex, 0, epc);
    if (this.#recentEpcs.length > RECENT_TAG_COUNT) this.#recentEpcs.pop();
  }

  #classifyTag(item, epc, isRead) {
    const isListed = item !== undefined;
    const isExpected =
      isListed &&
      (isRead ? this.matcher.isMatched(item, epc) : this.matcher.countRemainingMatches(item) > 0);
    return classifyTag({ isListed, isExpected, isRead });
  }

  // Moves `delta` from the category of an unread tag of `item` to the one that a read adds to.
  #moveCount(item, delta) {
    const isListed = item !== undefined;
    const isExpected = isListed && this.matcher.countRemainingMatches(item) > 0;
    this.counter.addCount(classifyTag({ isListed, isExpected, isRead: false }), item, -delta);
    this.counter.addCount(classifyTag({ isListed, isExpected, isRead: true }), item, delta);
  }
}
