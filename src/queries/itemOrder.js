import { getRowAmount } from '../domain/amounts';
import { AMOUNT_FIELD_NAMES } from '../domain/fields';
import { forEachInBatches } from '../tasks';
import { compareText, sortInBatches } from './sorting';

const NUMBER_WIDTH = 15;

// Padding sorts "Shelf 2" before "Shelf 10". Each key is built once, not in every comparison.
const getSortKey = text =>
  (text ?? '').toLowerCase().replace(/\d+/g, digits => digits.padStart(NUMBER_WIDTH, '0'));

// The amount that the row shows. A row without one sorts before 0.
const getAmountKey = (item, field) => Number(getRowAmount(item, field) ?? -1);

/**
 * Returns a copy of `items`, sorted by one field and then by EPC. The EPC of a result is unique,
 * so their order never depends on the order of the input.
 *
 * @param {{ field: string, isDescending: boolean }} order
 */
export const sortItems = async (items, { field, isDescending }, options) => {
  const entries = [];
  const getKey = AMOUNT_FIELD_NAMES.includes(field)
    ? item => getAmountKey(item, field)
    : item => getSortKey(item[field]);
  const addEntry = item => entries.push({ item, key: getKey(item) });
  await forEachInBatches(items, addEntry, { signal: options?.signal });

  const direction = isDescending ? -1 : 1;
  const sortedEntries = await sortInBatches(
    entries,
    (first, second) =>
      direction * compareText(first.key, second.key) ||
      compareText(first.item.epc, second.item.epc),
    options
  );
  return sortedEntries.map(entry => entry.item);
};
