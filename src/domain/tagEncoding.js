/** What the tag column of a list holds. */
export const TAG_ENCODING = { HEX: 'hex', NUMBER: 'number', TEXT: 'text', BARCODE: 'barcode' };

/**
 * Tells whether a session, or the `importOptions` of a list, count units of products. An item of
 * such a list has a GTIN-14 in `epc` and its expected units in `qty`, and a GTIN can repeat.
 */
export const countsProducts = ({ tagEncoding }) => tagEncoding === TAG_ENCODING.BARCODE;
