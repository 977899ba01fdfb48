import { CATEGORY, getExpectedCount } from '../domain/classification';
import { countsProducts, getTextContext } from '../domain/tagEncoding';
import { LIGHT_COLORS } from '../theme/colors';
import { buildHeaderCell, getRowHeight, MUTED_STYLE, NUMBER_STYLE, TEXT_STYLE } from './cellStyles';
import { convertAmountToCell } from './reportColumns';
import { estimateLineCount } from './rowMarkup';

/**
 * @typedef {object} SummaryLine
 * @property {string} title
 * @property {object} [titleStyle]
 * @property {{ count: number }} total A `Total`, or only its count for rows that have no amounts.
 * @property {number} [unitCount]
 * @property {string} [explanation]
 */

const TITLE_WIDTH = 30;
const COUNT_WIDTH = 11;
const REMARK_WIDTH = 38;
const PART_STYLE = { indent: 1 };

/** @returns {SummaryLine[]} */
const listLines = (
  { session, hasFoundLocations, t },
  { counts, units, summary, categoryTotals }
) => {
  const buildLine = (key, total, fields) => ({
    title: t(`results:report.summary.${key}`),
    total,
    ...fields,
  });
  const buildCategoryLine = category => ({
    title: t(`common:category.${category}`),
    titleStyle: { fontWeight: 'bold', textColor: LIGHT_COLORS[category] },
    total: categoryTotals[category] ?? { count: counts[category] },
    unitCount: category === CATEGORY.UNKNOWN ? null : units[category],
    explanation: t(`results:explanations.${category}`, { context: getTextContext(session) }),
  });
  const buildReasonLine = reason => ({
    title: t(`results:notes.reasons.${reason}`),
    titleStyle: PART_STYLE,
    total: categoryTotals[reason],
  });

  return [
    buildLine('expected', categoryTotals.expected, { unitCount: getExpectedCount(units) }),
    buildCategoryLine(CATEGORY.MATCHED),
    buildLine('manualFinds', { count: summary.manualFindCount }, { titleStyle: PART_STYLE }),
    buildCategoryLine(CATEGORY.MISSING),
    buildLine('unexplained', summary.unexplained, { titleStyle: PART_STYLE }),
    ...Object.keys(summary.notedCounts).map(buildReasonLine),
    buildCategoryLine(CATEGORY.EXTRA),
    buildCategoryLine(CATEGORY.UNKNOWN),
    hasFoundLocations &&
      !countsProducts(session) &&
      buildLine('misplaced', categoryTotals.misplaced, {
        explanation: t('results:report.summary.misplacedExplanation'),
      }),
    session.skippedRowCount > 0 && buildLine('skippedRows', { count: session.skippedRowCount }),
  ].filter(Boolean);
};

const buildAmountCell = (total, { name, style }) => {
  const value = convertAmountToCell(total[name]?.amount ?? null);
  return typeof value === 'string'
    ? { ...TEXT_STYLE, value, align: style.align }
    : { ...style, value };
};

/**
 * Returns the table of totals on the summary sheet, in the format of write-excel-file.
 *
 * @param {import('./resultsReport').Report} report
 */
export const buildSummaryTable = (report, totals) => {
  const { session, amountFormats, formatters, t } = report;
  const { counts, units } = totals;
  const getText = key => t(`results:report.summary.${key}`);
  // The counts of a barcode list are units already.
  const hasUnitColumn = [CATEGORY.MATCHED, CATEGORY.MISSING, CATEGORY.EXTRA].some(
    category => units[category] !== counts[category]
  );

  const buildRow = ({ title, titleStyle, total, unitCount = null, explanation }) => {
    const remark = formatters.formatAbsentAmounts(total) ?? explanation ?? '';
    const height = getRowHeight(estimateLineCount(remark, REMARK_WIDTH));
    return [
      { ...TEXT_STYLE, ...titleStyle, value: title, height },
      { ...NUMBER_STYLE, value: total.count, fontWeight: 'bold' },
      ...(hasUnitColumn ? [{ ...NUMBER_STYLE, value: unitCount }] : []),
      ...amountFormats.map(format => buildAmountCell(total, format)),
      { ...TEXT_STYLE, ...MUTED_STYLE, value: remark || null, indent: 1 },
    ];
  };

  const columns = [
    [getText('category'), TEXT_STYLE, TITLE_WIDTH],
    [getText(countsProducts(session) ? 'units' : 'tags'), NUMBER_STYLE, COUNT_WIDTH],
    ...(hasUnitColumn ? [[getText('units'), NUMBER_STYLE, COUNT_WIDTH]] : []),
    ...amountFormats.map(({ getTitle, style, width }) => [getTitle('total'), style, width]),
    [null, TEXT_STYLE, REMARK_WIDTH],
  ];
  return {
    columnWidths: columns.map(([, , width]) => width),
    rows: [
      columns.map(([title, style]) => buildHeaderCell(title, style)),
      ...listLines(report, totals).map(buildRow),
    ],
  };
};
