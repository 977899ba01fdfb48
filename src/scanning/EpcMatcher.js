/** The `Matcher` of a list that has one item for each tag. */
export class EpcMatcher {
  #itemsByEpc = new Map();
  #isInFilter;

  constructor(isInFilter) {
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
    return this.#itemsByEpc.get(epc) ?? { epc };
  }

  countVacancies(item) {
    return this.#isInFilter(item) ? 1 : 0;
  }

  isMatched(item) {
    return this.#isInFilter(item);
  }
}
