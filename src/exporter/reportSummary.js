import { getExpectedCount, getFoundPercent } from '../domain/classification';
import { shiftReadPeriod } from '../domain/readPeriod';
import { joinParts } from '../domain/text';
import { VERDICT } from '../domain/verdict';
import { formatAuditLabel } from '../localization';
import { LIGHT_COLORS } from '../theme/colors';
import { getRowHeight, LABEL_STYLE, MUTED_STYLE } from './cellStyles';
import { formatReportTime } from './reportColumns';
import { estimateLineCount } from './rowMarkup';
import { buildSummaryTable } from './summaryTable';

// More would make the print of the page too small to read.
const MAX_SOURCE_ROW_COUNT = 6;
const SIGNATURE_HEIGHT = getRowHeight(3);
const SIGNATURE_STYLE = { bottomBorderStyle: 'thin', bottomBorderColor: LIGHT_COLORS.text };

const HEADLINE_COLORS = {
  [VERDICT.UNEXPLAINED]: LIGHT_COLORS.missing,
  [VERDICT.ALL_FOUND]: LIGHT_COLORS.matched,
};

const sumWidths = widths => widths.reduce((sum, width) => sum + width, 0);

/** Returns a cell that spans the columns with `widths`, and is as tall as its text. */
const buildWideCell = (value, widths, style) => ({
  ...LABEL_STYLE,
  value,
  columnSpan: widths.length,
  height: getRowHeight(estimateLineCount(value, sumWidths(widths))),
  ...style,
});

const getTitleStyle = (fontSize, textColor = LIGHT_COLORS.text) => ({
  fontSize,
  textColor,
  fontWeight: 'bold',
  height: 2 * fontSize,
});

const listVerdictRows = ({ session, removedText, formatters, t }, { counts, summary }, widths) => {
  const verdict = formatters.formatVerdict({ ...session, counts, summary });
  return [
    [t('results:report.summary.title'), getTitleStyle(12, LIGHT_COLORS.accent)],
    [verdict.headline, getTitleStyle(20, HEADLINE_COLORS[verdict.kind])],
    [verdict.labeledAmounts, getTitleStyle(14)],
    [verdict.absentAmounts, MUTED_STYLE],
    [verdict.findings.map(({ text }) => text).join(' · ')],
    [removedText],
  ]
    .filter(([text]) => text)
    .map(([text, style]) => [buildWideCell(text, widths, style)]);
};

const formatPeriod = ({ firstReadAt, lastReadAt }) =>
  `${formatReportTime(firstReadAt)} – ${formatReportTime(lastReadAt)}`;

const listSourceTexts = (sources, t) => {
  const formatSource = ({ finishedAt, filter }) =>
    joinParts([formatReportTime(finishedAt), filter && formatAuditLabel(filter, t)]);
  const texts = sources.slice(0, MAX_SOURCE_ROW_COUNT).map(formatSource);
  const otherCount = sources.length - texts.length;
  return otherCount > 0
    ? [...texts, t('results:report.summary.moreSources', { otherCount })]
    : texts;
};

const listDetailRows = ({ session, t }, totals, widths) => {
  const { counts } = totals;
  const readPeriod = shiftReadPeriod(totals.readPeriod, session.clockShiftMs);
  const foundShare = t('results:report.summary.foundShareText', {
    found: counts.matched,
    expected: getExpectedCount(counts),
    percent: getFoundPercent(counts),
  });
  return [
    ['list', session.listName],
    ['label', formatAuditLabel(session.filter, t)],
    ['countedBy', session.countedBy],
    ['startedAt', formatReportTime(session.startedAt)],
    ['finishedAt', formatReportTime(session.finishedAt)],
    ['readPeriod', readPeriod ? formatPeriod(readPeriod) : t('common:readPeriod.none')],
    ...listSourceTexts(session.sourceSessions, t).map(text => ['source', text]),
    ['foundShare', getExpectedCount(counts) > 0 && foundShare],
  ]
    .filter(([, text]) => text)
    .map(([key, text]) => [
      { ...LABEL_STYLE, ...MUTED_STYLE, value: t(`results:report.summary.${key}`) },
      buildWideCell(text, widths.slice(1)),
    ]);
};

const buildSignatureRow = (title, widths) => [
  { ...LABEL_STYLE, value: title, alignVertical: 'bottom', height: SIGNATURE_HEIGHT },
  ...widths.slice(1).map(() => ({ ...SIGNATURE_STYLE })),
];

/**
 * Returns the first sheet of the report, in the format of write-excel-file.
 *
 * @param {import('./resultsReport').Report} report
 * @param {import('../queries/resultTotals').ResultTotals & { categoryTotals: object }} totals
 */
export const buildSummarySheet = (report, totals) => {
  const { t } = report;
  const { columnWidths, rows } = buildSummaryTable(report, totals);
  return {
    sheet: t('results:report.summary.sheetName'),
    columns: columnWidths.map(width => ({ width })),
    showGridLines: false,
    data: [
      ...listVerdictRows(report, totals, columnWidths),
      [],
      ...listDetailRows(report, totals, columnWidths),
      [],
      ...rows,
      [],
      buildSignatureRow(t('results:report.summary.counterSignature'), columnWidths),
      buildSignatureRow(t('results:report.summary.approverSignature'), columnWidths),
    ],
  };
};
