import { CATEGORY } from '../domain/classification';
import { createLabelComparator } from '../domain/filter';
import { createTextNormalizer } from '../domain/text';
import { forEachInBatches } from '../tasks';
import { listAmountFields, RowTotal } from './resultSummary';

/** The field by which the units of a barcode list are totalled where they were read. */
export const FOUND_LOCATION_FIELD = 'foundLocation';

/**
 * Totals the matched and extra results by the location in which they were read, in natural order.
 *
 * @returns {Promise<(import('../domain/verdict').Total & { foundLocation: string })[]>}
 */
export const listFoundLocationTotals = async (results, options) => {
  const amountFields = listAmountFields(results);
  const getKey = createTextNormalizer();
  const entriesByKey = new Map();

  const addResult = row => {
    const { category, foundLocation } = row;
    if (foundLocation === null || ![CATEGORY.MATCHED, CATEGORY.EXTRA].includes(category)) return;
    const key = getKey(foundLocation);
    if (!entriesByKey.has(key)) {
      entriesByKey.set(key, { foundLocation, total: new RowTotal(amountFields) });
    }
    entriesByKey.get(key).total.add(row);
  };
  await forEachInBatches(results, addResult, options);

  const compareNames = createLabelComparator();
  return [...entriesByKey.values()]
    .map(({ foundLocation, total }) => ({ foundLocation, ...total.getTotal() }))
    .sort((first, second) => compareNames(first.foundLocation, second.foundLocation));
};
