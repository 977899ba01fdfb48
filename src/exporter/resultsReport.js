import { CATEGORIES } from '../domain/classification';
import { listCategoryResults, orderForReview } from '../domain/resultOrder';
import { calculateResultTotals } from '../domain/resultTotals';
import { rollUpResults } from '../domain/rollUps';
import { scaleProgress } from '../tasks';
import { buildSummarySheet } from './reportSummary';
import { listCategoryColumns, listStockCodeColumns } from './reportTables';
import { writeWorkbook } from './workbook';

// The share of the time that passes before the first row is written.
const PREPARATION_SHARE = 0.05;

/**
 * Returns the bytes of a session's XLSX report: a summary, a sheet by stock code, and a sheet for
 * each category.
 *
 * @param {import('./resultFiles').ResultExport} source
 * @param {import('../tasks/batches').TaskOptions} [options]
 */
export const buildResultsReport = async ({ session, results, label, t }, options) => {
  const cancellation = { signal: options?.signal };
  const totals = await calculateResultTotals(results, cancellation);
  const tables = [
    {
      name: t('results:views.stockCode'),
      columns: listStockCodeColumns(t),
      records: await rollUpResults(
        results,
        'stockCode',
        scaleProgress(options, 0, PREPARATION_SHARE)
      ),
    },
  ];
  for (const category of CATEGORIES) {
    tables.push({
      name: t(`common:category.${category}`),
      columns: listCategoryColumns(category, t),
      records: orderForReview(await listCategoryResults(results, category, cancellation)),
    });
  }

  const summarySheet = buildSummarySheet({ session, totals, label, t });
  return writeWorkbook(
    { leadingSheets: [summarySheet], tables },
    scaleProgress(options, PREPARATION_SHARE, 1)
  );
};
