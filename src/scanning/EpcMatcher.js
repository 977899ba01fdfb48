import { decodeAscii, hasTextTag } from '../domain/tagLayout';

/** The `Matcher` of a list that has one item for each tag. */
export class EpcMatcher {
  #itemsByEpc = new Map();
  #isInFilter;
  #hasTextTags = false;

  constructor(isInFilter) {
    this.#isInFilter = isInFilter;
  }

  addItem(item) {
    this.#itemsByEpc.set(item.epc, item);
    this.#hasTextTags ||= hasTextTag(item);
  }

  listItemEpcs() {
    return [...this.#itemsByEpc.keys()];
  }

  getItem(epc) {
    return this.#itemsByEpc.get(epc);
  }

  getRow(epc) {
    const item = this.#itemsByEpc.get(epc);
    if (item) return item;
    return this.#hasTextTags ? { epc, sourceTag: decodeAscii(epc) } : { epc };
  }

  countRemainingMatches(item) {
    return this.#isInFilter(item) ? 1 : 0;
  }

  isMatched(item) {
    return this.#isInFilter(item);
  }
}
