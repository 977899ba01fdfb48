import { TAG_ENCODING } from '../domain/tagEncoding';
import { decodeAscii } from '../domain/tagLayout';

/** The `Matcher` of a list that has one item for each tag. */
export class EpcMatcher {
  #itemsByEpc = new Map();
  #isInFilter;
  #hasTextTags;

  constructor(isInFilter, tagEncoding) {
    this.#hasTextTags = tagEncoding === TAG_ENCODING.TEXT;
    this.#isInFilter = isInFilter;
  }

  addItem(item) {
    this.#itemsByEpc.set(item.epc, item);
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
