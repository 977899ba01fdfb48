import { createGtinDecoder } from '../domain/gtin';
import limits from '../domain/limits.json';
import { findLastMatchedEpc, sumQuantities, VALUE_SEPARATOR } from '../domain/products';
import { normalizeText } from '../domain/text';

/** Lists the distinct values of `field`, because a tag does not tell which row it belongs to. */
const joinValues = (rows, field) => {
  const values = [...new Map(rows.map(row => [normalizeText(row[field]), row[field]])).values()];
  let length = 0;
  const fitsLimit = value => {
    length += value.length + VALUE_SEPARATOR.length;
    return length <= limits.maxTextLength + VALUE_SEPARATOR.length;
  };
  return values.filter(Boolean).filter(fitsLimit).join(VALUE_SEPARATOR) || null;
};

const mergeRows = rows => {
  const item = { ...rows[0], gtin: rows[0].epc };
  if (rows.length === 1) return item;
  const stockedRows = rows.filter(({ qty }) => qty > 0);
  const namedRows = stockedRows.length > 0 ? stockedRows : rows;
  return {
    ...item,
    group: joinValues(namedRows, 'group'),
    location: joinValues(namedRows, 'location'),
    qty: sumQuantities(rows),
  };
};

/** The `Matcher` of a barcode list. Its items are products, and a GTIN stands for their EPC. */
export class ProductMatcher {
  #productsByGtin = new Map();
  #decodeGtin = createGtinDecoder();
  #isInFilter;

  constructor(isInFilter) {
    this.#isInFilter = isInFilter;
  }

  /** A product that has a row inside the filter keeps only such rows. */
  addItem(row) {
    const isInFilter = this.#isInFilter(row);
    const product = this.#productsByGtin.get(row.epc);
    if (product?.isInFilter === isInFilter) {
      product.rows.push(row);
    } else if (!product || isInFilter) {
      this.#productsByGtin.set(row.epc, {
        rows: [row],
        isInFilter,
        item: null,
        expectedCount: 0,
        epcs: new Set(),
        lastMatchedEpc: null,
      });
    }
    if (isInFilter) this.#productsByGtin.get(row.epc).expectedCount += row.qty;
  }

  listItemEpcs() {
    return [...this.#productsByGtin.keys()];
  }

  getItem(epc) {
    const product = this.#productsByGtin.get(this.#decodeGtin(epc) ?? epc);
    if (!product) return undefined;
    product.item ??= mergeRows(product.rows);
    return product.item;
  }

  getRow(epc) {
    const item = this.getItem(epc);
    if (!item) return { epc, gtin: this.#decodeGtin(epc) };
    return { ...item, epc, qty: epc === item.gtin ? this.countRemainingMatches(item) : 1 };
  }

  /** Returns the rows of the list that add up to the expected units of a product. */
  listExpectedRows(gtin) {
    const product = this.#productsByGtin.get(gtin);
    return product?.isInFilter ? product.rows : [];
  }

  countRemainingMatches({ gtin }) {
    const { expectedCount, epcs } = this.#productsByGtin.get(gtin);
    return Math.max(0, expectedCount - epcs.size);
  }

  isMatched({ gtin }, epc) {
    const product = this.#productsByGtin.get(gtin);
    const { expectedCount, epcs } = product;
    if (expectedCount === 0 || epcs.size <= expectedCount) return expectedCount > 0;
    product.lastMatchedEpc ??= findLastMatchedEpc(epcs, expectedCount);
    return epc <= product.lastMatchedEpc;
  }

  addTag({ gtin }, epc) {
    const product = this.#productsByGtin.get(gtin);
    product.epcs.add(epc);
    product.lastMatchedEpc = null;
  }

  deleteTag({ gtin }, epc) {
    const product = this.#productsByGtin.get(gtin);
    product.epcs.delete(epc);
    product.lastMatchedEpc = null;
  }
}
