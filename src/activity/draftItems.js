import limits from '../domain/limits.json';
import { getRowCount, isProductRow } from '../domain/products';
import { truncateText } from '../importer';
import { listAmountFields, RowTotal, sortByValue } from '../queries/resultSummary';
import { forEachInBatches } from '../tasks';

// With this, an event fits in one chunk whatever its items hold.
const MAX_ITEM_TEXT_LENGTH = 120;

const shortenText = text => text && truncateText(text, MAX_ITEM_TEXT_LENGTH);

const convertToItem = (row, count) => ({
  epc: row.epc,
  gtin: row.gtin,
  stockCode: shortenText(row.stockCode),
  name: shortenText(row.name),
  location: shortenText(row.location),
  qty: isProductRow(row) ? count : row.qty,
  value: row.value,
  weight: row.weight,
  noteReason: row.note?.reason ?? null,
});

const buildItemFields = (sortedRows, getCount, rowTotal) => {
  const items = sortedRows
    .slice(0, limits.maxActivityItemCount)
    .map(row => convertToItem(row, getCount(row)));
  const itemCode = items.length === 1 ? items[0].stockCode : null;
  return { items, itemCode, total: rowTotal.getTotal() };
};

/** Returns the `items`, `itemCode` and `total` of a draft about one result row. */
export const describeRow = row => {
  const rowTotal = new RowTotal(listAmountFields([row]));
  rowTotal.add(row);
  return buildItemFields([row], getRowCount, rowTotal);
};

/** Resolves to the same fields for result `rows`. `getCount(row)` gives a product's units. */
export const describeRows = async (rows, { getCount = getRowCount, signal } = {}) => {
  const amountFields = listAmountFields(rows);
  const rowTotal = new RowTotal(amountFields);
  await forEachInBatches(rows, row => rowTotal.add(row, getCount(row)), { signal });
  const hasValues = amountFields.includes('value');
  const sortedRows = hasValues ? await sortByValue(rows, { getCount, signal }) : rows;
  return buildItemFields(sortedRows, getCount, rowTotal);
};
