import { isSameDay } from 'date-fns/isSameDay';
import { isSameMinute } from 'date-fns/isSameMinute';

import { getRowAmount } from '../domain/amounts';
import { getExpectedCount } from '../domain/classification';
import { isProductRow } from '../domain/products';
import { shiftReadPeriod } from '../domain/readPeriod';
import { joinParts } from '../domain/text';
import { truncateText } from '../importer';
import { getUnexplainedCount, listUnexplainedRows } from '../queries/resultSummary';
import { calculateResultTotals } from '../queries/resultTotals';
import { StepRunner } from '../tasks';
import { formatRemovedRows } from './removedText';

const MAX_ITEM_COUNT = 10;
const MAX_NAME_LENGTH = 60;

/** A line break in the user's text would pass for a line of the message. */
const buildLine = parts => joinParts(parts).replace(/[^\S\u00A0]+/g, ' ');

const shortenName = name =>
  name?.length > MAX_NAME_LENGTH ? `${truncateText(name, MAX_NAME_LENGTH)}…` : name;

/** A message can be read on any later day, so it never says "today". */
const formatPeriod = ({ readPeriod, finishedAt }, { t, formatters }) => {
  const { formatDate, formatTime } = formatters;
  const formatDateAndTime = time =>
    t('share:dateTime', { date: formatDate(time), time: formatTime(time) });
  if (!readPeriod) return buildLine([formatDateAndTime(finishedAt), t('common:readPeriod.none')]);

  const { firstReadAt, lastReadAt } = readPeriod;
  const start = formatDateAndTime(firstReadAt);
  if (isSameMinute(firstReadAt, lastReadAt)) return start;
  const end = (isSameDay(firstReadAt, lastReadAt) ? formatTime : formatDateAndTime)(lastReadAt);
  return t('share:period', { start, end });
};

const formatCounts = ({ counts, summary }, verdict, t) => {
  // The headline has the surplus.
  const extraCount = counts.extra - summary.surplusCount;
  return buildLine([
    t('share:found', { found: counts.matched, expected: getExpectedCount(counts) }),
    ...verdict.findings.map(({ text }) => text),
    extraCount > 0 && t('share:extra', { value: extraCount }),
    counts.unknown > 0 && t('share:unknown', { count: counts.unknown }),
  ]);
};

const formatItem = (row, { amountUnits }, { t, formatters }) => {
  const count = getUnexplainedCount(row);
  const value = getRowAmount(row, 'value', count);
  return buildLine([
    [row.stockCode, row.name].map(shortenName).filter(Boolean).join(' '),
    shortenName(row.location),
    isProductRow(row) && t('share:short', { value: count }),
    value !== null && formatters.formatAmount(value, amountUnits.value),
  ]);
};

/**
 * Resolves to the lines of the plain text that sums up a finished session.
 *
 * @param {import('./resultFiles').ResultExport & { formatters: object }} source
 * @returns {Promise<{ text: string, isStrong: boolean }[]>}
 */
export const buildShortMessage = async (source, options) => {
  const { results, t, formatters } = source;
  const steps = new StepRunner(2, options);
  const totals = await steps.runNext(step => calculateResultTotals(results, step));
  const rows = await steps.runNext(step => listUnexplainedRows(results, step));

  const session = {
    ...source.session,
    counts: totals.counts,
    summary: totals.summary,
    readPeriod: shiftReadPeriod(totals.readPeriod, source.session.clockShiftMs),
  };
  const { skippedRowCount, sourceSessions } = session;
  const verdict = formatters.formatVerdict(session);
  const amounts = buildLine([verdict.labeledAmounts, verdict.absentAmounts]);
  const otherRowCount = rows.length - MAX_ITEM_COUNT;

  const title = buildLine([session.listName, formatters.formatAuditLabel(session.filter)]);
  const headline = [verdict.headline, amounts].filter(Boolean).join(': ');
  return [
    title,
    buildLine([formatPeriod(session, source), session.countedBy]),
    formatCounts(session, verdict, t),
    sourceSessions.length > 0 && t('share:sources', { count: sourceSessions.length }),
    await formatRemovedRows(source, options),
    skippedRowCount > 0 && t('share:skippedRows', { count: skippedRowCount }),
    headline,
    ...rows.slice(0, MAX_ITEM_COUNT).map(row => formatItem(row, session, source)),
    otherRowCount > 0 && t('share:others', { value: otherRowCount }),
  ]
    .filter(Boolean)
    .map(text => ({ text, isStrong: text === title || text === headline }));
};
