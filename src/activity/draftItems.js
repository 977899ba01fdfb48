import { countRowUnits } from '../domain/amounts';
import limits from '../domain/limits.json';
import { getRowCount, isProductRow } from '../domain/products';
import { truncateText } from '../importer';
import { listAmountFields, RowTotal } from '../queries/resultSummary';
import { forEachInBatches } from '../tasks';

const MAX_ITEM_COUNT = limits.maxActivityItemCount;
// With this, an event fits in one chunk whatever its items hold.
const MAX_ITEM_TEXT_LENGTH = 120;

const shortenText = text => text && truncateText(text, MAX_ITEM_TEXT_LENGTH);

const convertToItem = (row, count) => ({
  epc: row.epc,
  // A list's own item has no such field, and the server requires it.
  gtin: row.gtin ?? null,
  stockCode: shortenText(row.stockCode),
  name: shortenText(row.name),
  location: shortenText(row.location),
  qty: isProductRow(row) ? count : row.qty,
  value: row.value,
  weight: row.weight,
  noteReason: row.note?.reason ?? null,
});

const buildItemFields = (items, rowTotal) => {
  const itemCode = items.length === 1 ? items[0].stockCode : null;
  return { items, itemCode, total: rowTotal.getTotal() };
};

/** Returns the `items`, `itemCode` and `total` of a draft about one result row. */
export const describeRow = row => {
  const rowTotal = new RowTotal(listAmountFields([row]));
  rowTotal.add(row);
  return buildItemFields([convertToItem(row, getRowCount(row))], rowTotal);
};

/**
 * Resolves to the same fields for result `rows`, in one pass. `getCount(row)` gives a product's
 * units, and 0 for a row that is not concerned.
 */
export const describeRows = async (rows, { getCount = getRowCount, signal } = {}) => {
  const rowTotal = new RowTotal(listAmountFields(rows));
  let candidates = [];
  let minValue = -Infinity;
  const keepMostValuable = () => {
    candidates = candidates
      .sort((first, second) => second.value - first.value)
      .slice(0, MAX_ITEM_COUNT);
  };

  const addRow = row => {
    const count = getCount(row);
    if (count === 0) return;
    rowTotal.add(row, count);
    const value = row.value === null ? -1 : Number(row.value) * countRowUnits(row, count);
    if (value > minValue) candidates.push({ row, value });
    if (candidates.length < 2 * MAX_ITEM_COUNT) return;
    keepMostValuable();
    minValue = candidates.at(-1).value;
  };
  await forEachInBatches(rows, addRow, { signal });
  keepMostValuable();
  return buildItemFields(
    candidates.map(({ row }) => convertToItem(row, getCount(row))),
    rowTotal
  );
};
