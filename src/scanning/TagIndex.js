import { classifyTag } from '../domain/classification';
import { createFilterPredicate } from '../domain/filter';
import { isReadTombstone } from '../domain/tagReads';
import { CategoryCounter } from './CategoryCounter';

const RECENT_TAG_COUNT = 50;

/** The items and reads of one session by EPC. Every change takes constant time. */
export class TagIndex {
  counter = new CategoryCounter();
  #itemsByEpc = new Map();
  #readsByEpc = new Map();
  #earlierReadsByEpc = new Map();
  #unknownEpcs = [];
  #recentEpcs = [];
  #isInFilter;

  /** @param {import('../domain/filter').Filter} filter */
  constructor(filter) {
    this.#isInFilter = createFilterPredicate(filter);
  }

  /** All items must be added before the first read. */
  addItem(item) {
    this.#itemsByEpc.set(item.epc, item);
    this.counter.addCount(this.#classifyItem(item, false), item, 1);
  }

  /** Stores a read that has just happened. A repeat read changes neither counts nor order. */
  setRead(tagRead) {
    if (!this.#readsByEpc.has(tagRead.epc)) this.#addTag(tagRead.epc, 0);
    this.#readsByEpc.set(tagRead.epc, tagRead);
  }

  /** Stores the past read or the tombstone of a tag that has none yet, in any order. */
  restoreRead(tagRead) {
    if (isReadTombstone(tagRead)) {
      this.#earlierReadsByEpc.set(tagRead.epc, tagRead.earlierRead);
      return;
    }
    const isNewer = epc => this.getRead(epc).firstSeen >= tagRead.firstSeen;
    const isNewest = this.#recentEpcs.length === 0 || !isNewer(this.#recentEpcs[0]);
    this.#addTag(tagRead.epc, isNewest ? 0 : this.#recentEpcs.findLastIndex(isNewer) + 1);
    this.#readsByEpc.set(tagRead.epc, tagRead);
  }

  /** `epc` must belong to an item that has a read. */
  deleteItemRead(epc) {
    this.#readsByEpc.delete(epc);
    this.#recentEpcs = this.#recentEpcs.filter(recentEpc => recentEpc !== epc);
    this.#moveCount(epc, -1);
  }

  hasItem(epc) {
    return this.#itemsByEpc.has(epc);
  }

  getItem(epc) {
    return this.#itemsByEpc.get(epc);
  }

  getRead(epc) {
    return this.#readsByEpc.get(epc);
  }

  /** @returns {?import('../domain/records').EarlierRead} */
  getEarlierRead(epc) {
    return this.#earlierReadsByEpc.get(epc) ?? null;
  }

  /** Returns the category of `epc`, or `null` for an unread tag that the check does not expect. */
  getCategory(epc) {
    return this.#classifyItem(this.getItem(epc), this.#readsByEpc.has(epc));
  }

  /** In source order. */
  listItems() {
    return [...this.#itemsByEpc.values()];
  }

  /** Returns the EPCs that were read and belong to no item. */
  listUnknownEpcs() {
    return [...this.#unknownEpcs];
  }

  /** Returns the distinct EPCs that were found last, newest first. */
  listRecentEpcs() {
    return [...this.#recentEpcs];
  }

  #addTag(epc, recentIndex) {
    this.#moveCount(epc, 1);
    if (!this.hasItem(epc)) this.#unknownEpcs.push(epc);
    this.#recentEpcs.splice(recentIndex, 0, epc);
    if (this.#recentEpcs.length > RECENT_TAG_COUNT) this.#recentEpcs.pop();
  }

  #classifyItem(item, isRead) {
    const isListed = item !== undefined;
    return classifyTag({ isListed, isInFilter: isListed && this.#isInFilter(item), isRead });
  }

  // Moves `delta` from the category that the tag has when unread to the one that it has when read.
  #moveCount(epc, delta) {
    const item = this.getItem(epc);
    this.counter.addCount(this.#classifyItem(item, false), item, -delta);
    this.counter.addCount(this.#classifyItem(item, true), item, delta);
  }
}
