import { CATEGORIES, CATEGORY } from '../domain/classification';
import { countsProducts } from '../domain/tagEncoding';
import { calculateCategoryTotals } from '../queries/categoryTotals';
import { listFoundLocationTotals } from '../queries/foundLocationTotals';
import { listMisplacedRows } from '../queries/misplacedRows';
import { listProductCounts } from '../queries/productCounts';
import { listCategoryResults, orderForReview } from '../queries/resultOrder';
import { sortByValue } from '../queries/resultSummary';
import { calculateResultTotals } from '../queries/resultTotals';
import { rollUpResults } from '../queries/rollUps';
import { createYieldFunction } from '../tasks';
import { formatRemovedRows } from './removedText';
import { fitColumns, listAmountFormats } from './reportColumns';
import { buildSummarySheet } from './reportSummary';
import { listCategoryColumns, listMisplacedColumns } from './resultColumns';
import { listFoundLocationColumns, listProductColumns, listRollUpColumns } from './rollUpColumns';
import { writeWorkbook } from './workbook';

/**
 * @typedef {import('./resultFiles').ResultExport & object} Report
 * @property {import('./reportColumns').AmountFormat[]} amountFormats
 * @property {boolean} hasFoundLocations The check knows where it read its tags.
 * @property {?string} removedText
 */

const buildRollUpTable = async (field, report, options) => ({
  name: report.t(`results:views.${field}`),
  columns: listRollUpColumns(field, report),
  records: await rollUpResults(report.results, field, options),
});

const buildProductTable = async (report, options) => ({
  name: report.t('results:views.gtin'),
  columns: listProductColumns(report),
  records: await listProductCounts(report.results, options),
});

const buildCategoryTable = async (category, report, options) => {
  const yieldIfDue = createYieldFunction(options);
  const rows = await listCategoryResults(report.results, category, options);
  await yieldIfDue();
  return {
    name: report.t(`common:category.${category}`),
    columns: listCategoryColumns(category, report),
    records: orderForReview(
      category === CATEGORY.MISSING ? await sortByValue(rows, options) : rows
    ),
  };
};

const buildMisplacedTable = async (report, options) => ({
  name: report.t('results:report.misplaced'),
  columns: listMisplacedColumns(report),
  records: await listMisplacedRows(report.results, options),
});

/** A unit of a product belongs nowhere in particular, so it cannot be misplaced. */
const buildFoundLocationTable = async (report, options) => ({
  name: report.t('results:report.columns.countedIn'),
  columns: listFoundLocationColumns(report),
  records: await listFoundLocationTotals(report.results, options),
});

const buildTables = async (report, { products }, options) => {
  const tables = [];
  const yieldIfDue = createYieldFunction(options);
  const addTable = async table => {
    await yieldIfDue();
    tables.push(await fitColumns(table, options));
    await yieldIfDue();
  };

  for (const field of products?.hasJoinedLocations ? ['group'] : ['location', 'group']) {
    const table = await buildRollUpTable(field, report, options);
    if (table.records.some(({ value }) => value !== '')) await addTable(table);
  }
  if (countsProducts(report.session)) {
    await addTable(await buildProductTable(report, options));
    if (report.hasFoundLocations) await addTable(await buildFoundLocationTable(report, options));
  } else {
    await addTable(await buildRollUpTable('stockCode', report, options));
    if (report.hasFoundLocations) await addTable(await buildMisplacedTable(report, options));
  }
  for (const category of CATEGORIES) {
    await addTable(await buildCategoryTable(category, report, options));
  }
  return tables;
};

/**
 * Returns the bytes of a session's XLSX report: a summary, the roll-ups, the misplaced items, and a
 * sheet for each category.
 *
 * @param {import('./resultFiles').ResultExport} source
 */
export const buildResultsReport = async (source, options) => {
  const { results } = source;
  const cancellation = { signal: options?.signal };
  const report = {
    ...source,
    amountFormats: await listAmountFormats(source, cancellation),
    removedText: await formatRemovedRows(source, cancellation),
    hasFoundLocations: results.some(row => row.foundLocation !== null),
  };
  const totals = await calculateResultTotals(results, cancellation);
  const summarySheet = buildSummarySheet(report, {
    ...totals,
    categoryTotals: await calculateCategoryTotals(results, cancellation),
  });
  const tables = await buildTables(report, totals, cancellation);
  return writeWorkbook({ leadingSheets: [summarySheet], tables }, options);
};
