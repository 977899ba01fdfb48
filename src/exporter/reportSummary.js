import { CATEGORIES, CATEGORY, getExpectedCount, getFoundPercent } from '../domain/classification';
import { formatReportTime } from './reportTables';
import { HEADER_STYLE } from './workbook';

const buildDetailRow = (title, value, style) => [
  { value: title, fontWeight: 'bold' },
  { value, align: 'left', ...style },
];

/**
 * Returns the first sheet of the report, in the format of write-excel-file.
 *
 * @param {object} report
 * @param {import('../domain/records').ScanSession} report.session
 * @param {import('../domain/resultTotals').ResultTotals} report.totals
 */
export const buildSummarySheet = ({ session, totals, label, t }) => {
  const { counts, units, unexplainedCount, manualFindCount } = totals;
  const getText = key => t(`results:report.summary.${key}`);

  return {
    sheet: getText('sheetName'),
    columns: [{ width: 38 }, { width: 18 }, { width: 18 }],
    data: [
      [{ value: getText('title'), fontWeight: 'bold', fontSize: 16 }],
      [],
      buildDetailRow(getText('list'), session.listName),
      buildDetailRow(getText('label'), label),
      buildDetailRow(getText('startedAt'), formatReportTime(session.startedAt)),
      buildDetailRow(getText('finishedAt'), formatReportTime(session.finishedAt)),
      ...session.sourceSessions.map(({ finishedAt }) =>
        buildDetailRow(getText('source'), formatReportTime(finishedAt))
      ),
      buildDetailRow(getText('foundShare'), getFoundPercent(counts) / 100, { format: '0%' }),
      [],
      [
        { value: getText('category'), ...HEADER_STYLE },
        { value: getText('tags'), align: 'right', ...HEADER_STYLE },
        { value: getText('units'), align: 'right', ...HEADER_STYLE },
      ],
      [getText('expected'), getExpectedCount(counts), getExpectedCount(units)],
      ...CATEGORIES.map(category => [
        t(`common:category.${category}`),
        counts[category],
        category === CATEGORY.UNKNOWN ? null : units[category],
      ]),
      [],
      [getText('explained'), counts.missing - unexplainedCount],
      [getText('unexplained'), unexplainedCount],
      [getText('manualFinds'), manualFindCount],
      [getText('skippedRows'), session.skippedRowCount],
    ],
  };
};
