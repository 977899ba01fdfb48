import { CATEGORIES } from '../domain/classification';
import { countsProducts } from '../domain/tagEncoding';
import { listProductCounts } from '../queries/productCounts';
import { listCategoryResults, orderForReview } from '../queries/resultOrder';
import { calculateResultTotals } from '../queries/resultTotals';
import { rollUpResults } from '../queries/rollUps';
import { buildSummarySheet } from './reportSummary';
import { listCategoryColumns, listProductColumns, listStockCodeColumns } from './reportTables';
import { writeWorkbook } from './workbook';

const buildStockCodeTable = async (results, t, options) => ({
  name: t('results:views.stockCode'),
  columns: listStockCodeColumns(t),
  records: await rollUpResults(results, 'stockCode', options),
});

const buildProductTable = async (results, t, options) => ({
  name: t('results:views.gtin'),
  columns: listProductColumns(t),
  records: await listProductCounts(results, options),
});

/**
 * Returns the bytes of a session's XLSX report: a summary, a sheet by stock code or product, and a
 * sheet for each category.
 *
 * @param {import('./resultFiles').ResultExport} source
 */
export const buildResultsReport = async ({ session, results, t }, options) => {
  const cancellation = { signal: options?.signal };
  const totals = await calculateResultTotals(results, cancellation);
  const buildOverview = countsProducts(session) ? buildProductTable : buildStockCodeTable;
  const tables = [await buildOverview(results, t, cancellation)];
  for (const category of CATEGORIES) {
    tables.push({
      name: t(`common:category.${category}`),
      columns: listCategoryColumns(category, session, t),
      records: orderForReview(await listCategoryResults(results, category, cancellation)),
    });
  }

  const summarySheet = buildSummarySheet({ session, totals, t });
  return writeWorkbook({ leadingSheets: [summarySheet], tables }, options);
};
