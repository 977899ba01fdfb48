const ITEM_START_PATTERN = /<(?:\w+:)?si\b[^>]*>/;
const ITEM_END_PATTERN = /<\/(?:\w+:)?si>|<(?:\w+:)?si\s*\/>/;

const SHARED_CELL_START = /<(?:\w+:)?c\s[^>]*\bt\s*=\s*["']s["'][^<]*/.source;
// Any markup before the next `<v>` or `<c>`, such as a formula.
const OTHER_MARKUP = /(?:<(?!(?:\w+:)?[cv]\b)[^<]*)*?/.source;
const VALUE_START = /<(?:\w+:)?v\b[^>]*>\s*(?:<!\[CDATA\[)?/.source;
const STRING_INDEX_PATTERN = new RegExp(
  `(${SHARED_CELL_START}${OTHER_MARKUP}${VALUE_START})(\\d+)`,
  'g'
);

/** Returns the unparsed content of each `<si>` element of a shared string table. */
export const listStringItems = tableXml =>
  tableXml
    .split(ITEM_END_PATTERN)
    .slice(0, -1)
    .map(xml => xml.split(ITEM_START_PATTERN)[1] ?? '');

/**
 * Returns a shared string table with only the items that `worksheetXmls` reference, and those
 * worksheets with their indexes changed to match it.
 *
 * @param {string[]} stringItems From `listStringItems`.
 * @param {string[]} worksheetXmls
 * @returns {{ tableXml: string, worksheetXmls: string[] }}
 */
export const subsetSharedStrings = (stringItems, worksheetXmls) => {
  const subsetIndexes = new Map();
  const subsetItems = [];
  const replaceIndex = (cellXml, cellStart, digits) => {
    const index = Number(digits);
    // Such an index is out of range in the subset too, so SheetJS refuses the sheet.
    if (index >= stringItems.length) return cellXml;

    let subsetIndex = subsetIndexes.get(index);
    if (subsetIndex === undefined) {
      subsetIndex = subsetItems.length;
      subsetIndexes.set(index, subsetIndex);
      subsetItems.push(`<si>${stringItems[index]}</si>`);
    }
    return cellStart + subsetIndex;
  };
  const reindexedXmls = worksheetXmls.map(xml => xml.replace(STRING_INDEX_PATTERN, replaceIndex));
  return { tableXml: `<sst>${subsetItems.join('')}</sst>`, worksheetXmls: reindexedXmls };
};
