import { joinParts } from '../domain/text';
import { listAmountFields, RowTotal } from '../queries/resultSummary';
import { forEachInBatches } from '../tasks';

/**
 * Resolves to the count and the amounts of the rows that a recount no longer expects, or `null`.
 * Without it, a loss whose row was removed would read as "All found".
 *
 * @param {import('./resultFiles').ResultExport} source
 */
export const formatRemovedRows = async (
  { session, removedRows = [], t, formatters },
  { signal } = {}
) => {
  if (removedRows.length === 0) return null;
  const rowTotal = new RowTotal(listAmountFields(removedRows));
  await forEachInBatches(removedRows, row => rowTotal.add(row), { signal });
  const total = rowTotal.getTotal();
  return joinParts([
    t('results:summary.removed', { value: total.count }),
    formatters.formatAmounts(total, session.amountUnits),
  ]);
};
