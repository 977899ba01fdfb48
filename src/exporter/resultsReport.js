import { CATEGORIES } from '../domain/classification';
import { listCategoryResults, orderForReview } from '../queries/resultOrder';
import { calculateResultTotals } from '../queries/resultTotals';
import { rollUpResults } from '../queries/rollUps';
import { buildSummarySheet } from './reportSummary';
import { listCategoryColumns, listStockCodeColumns } from './reportTables';
import { writeWorkbook } from './workbook';

/**
 * Returns the bytes of a session's XLSX report: a summary, a sheet by stock code, and a sheet for
 * each category.
 *
 * @param {import('./resultFiles').ResultExport} source
 */
export const buildResultsReport = async ({ session, results, t }, options) => {
  const cancellation = { signal: options?.signal };
  const totals = await calculateResultTotals(results, cancellation);
  const tables = [
    {
      name: t('results:views.stockCode'),
      columns: listStockCodeColumns(t),
      records: await rollUpResults(results, 'stockCode', cancellation),
    },
  ];
  for (const category of CATEGORIES) {
    tables.push({
      name: t(`common:category.${category}`),
      columns: listCategoryColumns(category, t),
      records: orderForReview(await listCategoryResults(results, category, cancellation)),
    });
  }

  const summarySheet = buildSummarySheet({ session, totals, t });
  return writeWorkbook({ leadingSheets: [summarySheet], tables }, options);
};
