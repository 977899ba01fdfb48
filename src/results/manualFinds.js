import { CATEGORY, classifyTag } from '../domain/classification';
import { copyFields, READ_FIELDS } from '../domain/fields';
import { decodeGtin } from '../domain/gtin';
import { findLastMatchedEpc, isProductRow } from '../domain/products';

/** Returns the row that a find of the tag `epc` would count for: its product's, or else its own. */
export const findItemRow = (results, epc) => {
  const gtin = decodeGtin(epc);
  return (
    (gtin && results.find(row => row.epc === gtin && isProductRow(row))) ??
    results.find(row => row.epc === epc)
  );
};

const classifyRow = (row, isExpected, isRead) => ({
  ...row,
  category: classifyTag({ isListed: true, isExpected, isRead }),
});

/** The loss of one tag can also turn another from extra to matched. */
const changeProductRead = (results, productRow, epc, tagRead) => {
  const { gtin, qty } = productRow;
  const tagRows = results.filter(row => row.gtin === gtin && row.lastReadAt !== null);
  const expectedCount = qty + tagRows.filter(row => row.category === CATEGORY.MATCHED).length;
  const otherRows = tagRows.filter(row => row.epc !== epc);
  const isRead = tagRead.foundManually;
  const epcs = otherRows.map(row => row.epc).concat(isRead ? [epc] : []);
  const lastMatchedEpc = findLastMatchedEpc(epcs, expectedCount);
  const shortfall = Math.max(0, expectedCount - epcs.length);

  const tagRow = { ...productRow, epc, qty: 1, note: null, earlierRead: null };
  return [
    classifyRow({ ...productRow, qty: shortfall }, shortfall > 0, false),
    classifyRow(copyFields(tagRow, tagRead, READ_FIELDS), isRead && epc <= lastMatchedEpc, isRead),
    ...otherRows
      .map(row => classifyRow(row, row.epc <= lastMatchedEpc, true))
      .filter((row, index) => row.category !== otherRows[index].category),
  ];
};

/**
 * Returns the rows that change when the tag `epc` gets the `READ_FIELDS` of a manual find, or empty
 * ones. A row keeps its note, so that an undo can restore it.
 */
export const listChangedRows = (results, epc, tagRead) => {
  const row = findItemRow(results, epc);
  if (isProductRow(row)) return changeProductRead(results, row, epc, tagRead);
  return [copyFields(classifyRow(row, true, tagRead.foundManually), tagRead, READ_FIELDS)];
};
