import { CATEGORIES, CATEGORY, getExpectedCount, getFoundPercent } from '../domain/classification';
import { shiftReadPeriod } from '../domain/readPeriod';
import { countsProducts, getTextContext } from '../domain/tagEncoding';
import { formatAuditLabel } from '../localization';
import { LIGHT_COLORS } from '../theme/colors';
import { buildHeaderCell, getRowHeight, LABEL_STYLE, NUMBER_STYLE, TEXT_STYLE } from './cellStyles';
import { formatReportTime } from './reportTables';

const COLUMN_WIDTHS = [34, 14, 14, 48];
const ROW_HEIGHT = getRowHeight(1);
const MUTED_STYLE = { textColor: LIGHT_COLORS.textMuted };

const buildTitleRow = (value, fontSize, textColor) => [
  {
    ...LABEL_STYLE,
    value,
    fontSize,
    textColor,
    fontWeight: 'bold',
    height: 2 * fontSize,
    columnSpan: COLUMN_WIDTHS.length,
  },
];

const buildDetailRow = (title, value, style) => [
  { ...LABEL_STYLE, ...MUTED_STYLE, value: title, height: ROW_HEIGHT },
  // Without wrapping, a long value extends over the empty cells beside it.
  { ...LABEL_STYLE, ...style, value, wrap: false },
];

const buildCountRow = ({ title, titleStyle, tagCount, unitCount, explanation }) => [
  { ...TEXT_STYLE, ...titleStyle, value: title, height: ROW_HEIGHT },
  { ...NUMBER_STYLE, value: tagCount, fontWeight: 'bold' },
  { ...NUMBER_STYLE, value: unitCount },
  { ...TEXT_STYLE, ...MUTED_STYLE, value: explanation },
];

const buildCategoryRow = (category, { counts, units }, t, context) =>
  buildCountRow({
    title: t(`common:category.${category}`),
    titleStyle: { fontWeight: 'bold', textColor: LIGHT_COLORS[category] },
    tagCount: counts[category],
    unitCount: units && category !== CATEGORY.UNKNOWN ? units[category] : null,
    explanation: t(`results:explanations.${category}`, { context }),
  });

const formatPeriod = ({ firstReadAt, lastReadAt }) =>
  `${formatReportTime(firstReadAt)} – ${formatReportTime(lastReadAt)}`;

/**
 * Returns the first sheet of the report, in the format of write-excel-file.
 *
 * @param {object} report
 * @param {import('../domain/records').ScanSession} report.session
 * @param {import('../queries/resultTotals').ResultTotals} report.totals
 */
export const buildSummarySheet = ({ session, totals, t }) => {
  const { counts } = totals;
  const {
    manualFindCount,
    unexplained: { count: unexplainedCount },
  } = totals.summary;
  // The counts of a barcode list are units already.
  const units = countsProducts(session) ? null : totals.units;
  const getText = key => t(`results:report.summary.${key}`);
  const readPeriod = shiftReadPeriod(totals.readPeriod, session.clockShiftMs);
  const formatSource = ({ finishedAt, filter }) =>
    [formatReportTime(finishedAt), filter && formatAuditLabel(filter, t)]
      .filter(Boolean)
      .join(' · ');
  const expectedCount = getExpectedCount(counts);
  const headline = t('results:summary.found', { found: counts.matched, expected: expectedCount });

  return {
    sheet: getText('sheetName'),
    columns: COLUMN_WIDTHS.map(width => ({ width })),
    showGridLines: false,
    data: [
      buildTitleRow(getText('title'), 12, LIGHT_COLORS.accent),
      buildTitleRow(headline, 22, LIGHT_COLORS.text),
      buildDetailRow(getText('list'), session.listName),
      buildDetailRow(getText('label'), formatAuditLabel(session.filter, t)),
      buildDetailRow(getText('startedAt'), formatReportTime(session.startedAt)),
      buildDetailRow(getText('finishedAt'), formatReportTime(session.finishedAt)),
      buildDetailRow(
        getText('readPeriod'),
        readPeriod ? formatPeriod(readPeriod) : t('common:readPeriod.none')
      ),
      ...session.sourceSessions.map(source =>
        buildDetailRow(getText('source'), formatSource(source))
      ),
      buildDetailRow(getText('foundShare'), getFoundPercent(counts) / 100, {
        type: Number,
        format: '0%',
      }),
      [],
      [
        buildHeaderCell(getText('category'), TEXT_STYLE),
        buildHeaderCell(getText(units ? 'tags' : 'units'), NUMBER_STYLE),
        buildHeaderCell(units && getText('units'), NUMBER_STYLE),
        buildHeaderCell(null, TEXT_STYLE),
      ],
      buildCountRow({
        title: getText('expected'),
        tagCount: expectedCount,
        unitCount: units && getExpectedCount(units),
      }),
      ...CATEGORIES.map(category =>
        buildCategoryRow(category, { counts, units }, t, getTextContext(session))
      ),
      [],
      buildCountRow({ title: getText('explained'), tagCount: counts.missing - unexplainedCount }),
      buildCountRow({ title: getText('unexplained'), tagCount: unexplainedCount }),
      buildCountRow({ title: getText('manualFinds'), tagCount: manualFindCount }),
      buildCountRow({ title: getText('skippedRows'), tagCount: session.skippedRowCount }),
    ],
  };
};
