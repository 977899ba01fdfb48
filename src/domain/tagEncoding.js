import { sumBy } from './sumBy';

/** What the tag column of a list holds. */
export const TAG_ENCODING = { HEX: 'hex', NUMBER: 'number', TEXT: 'text', BARCODE: 'barcode' };

/** Tells whether the tag column holds short values, which a tag pads, and not whole EPCs. */
export const isPaddedEncoding = tagEncoding =>
  tagEncoding === TAG_ENCODING.NUMBER || tagEncoding === TAG_ENCODING.TEXT;

/**
 * Tells whether a session, or the `importOptions` of a list, count units of products. An item of
 * such a list has a GTIN-14 in `epc` and its expected units in `qty`, and a GTIN can repeat.
 */
export const countsProducts = ({ tagEncoding }) => tagEncoding === TAG_ENCODING.BARCODE;

/** Returns the i18next context that selects the wording for products, where a string has one. */
export const getTextContext = options => (countsProducts(options) ? 'product' : undefined);

/** Returns a function that gives what an item adds to the expected count of a check. */
export const createItemCounter = options => (countsProducts(options) ? item => item.qty : () => 1);

export const countExpected = (items, options) => sumBy(items, createItemCounter(options));
