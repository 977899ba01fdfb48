import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMinute } from 'date-fns/isSameMinute';
import { isSameYear } from 'date-fns/isSameYear';
import { lightFormat } from 'date-fns/lightFormat';

import { formatAmount } from '../domain/amounts';
import { formatAuditLabel, formatFilterValue } from './auditLabel';
import { NAMESPACES } from './i18n';
import { formatNumber, localizeDigits } from './numbers';
import { createVerdictFormatters } from './verdictText';

const DAYS_PER_WEEK = 7;

/** Returns the functions that turn values into text in `language`. Times are epoch milliseconds. */
export const createFormatters = ({ i18n, language, clock }) => {
  const t = i18n.getFixedT(language, 'common');

  /** "9:41" */
  const formatTime = time => localizeDigits(lightFormat(time, 'H:mm'), language);

  /** "2 Jan 2027", or "2 Jan" without the year. */
  const formatDate = (time, { hasYear = true } = {}) => {
    const date = new Date(time);
    const text = t(hasYear ? 'date.dayMonthYear' : 'date.dayMonth', {
      day: date.getDate(),
      month: t(`date.months.${date.getMonth()}`),
      year: date.getFullYear(),
    });
    return localizeDigits(text, language);
  };

  /** "Today", "Friday" or "2 Jan". `isInline` gives the form for the middle of a sentence. */
  const formatDay = (time, { isInline = false } = {}) => {
    const now = clock.getTime();
    const dayOffset = differenceInCalendarDays(time, now);
    if (Math.abs(dayOffset) <= 1) {
      const text = t(['date.yesterday', 'date.today', 'date.tomorrow'][dayOffset + 1]);
      return isInline ? text.toLowerCase() : text;
    }
    if (Math.abs(dayOffset) < DAYS_PER_WEEK) return t(`date.weekdays.${new Date(time).getDay()}`);
    return formatDate(time, { hasYear: !isSameYear(time, now) });
  };

  /** "Today 9:41" */
  const formatDateTime = (time, options) => `${formatDay(time, options)} ${formatTime(time)}`;

  return {
    formatTime,
    formatDate,
    formatDay,
    formatDateTime,
    ...createVerdictFormatters(i18n, language),

    formatAuditLabel: filter => formatAuditLabel(filter, t),
    formatFilterValue: value => formatFilterValue(value, t),
    formatNumber: value => formatNumber(value, language),

    /** "3,214 items" or "480 products" */
    formatListSize: ({ rowCount, productTotals }) =>
      productTotals
        ? t('productCount', { count: productTotals.productCount })
        : t('itemCount', { count: rowCount }),

    /** "$58,701.70" or "45.01 g" */
    formatAmount: (amount, unit) => localizeDigits(formatAmount(amount, unit), language),

    /** "Read today 9:20 to 16:20", or "No reads" for `null`. The short form has no verb. */
    formatReadPeriod: (period, { isShort = false } = {}) => {
      if (!period) return t('readPeriod.none');
      const { firstReadAt, lastReadAt } = period;
      const start = formatDateTime(firstReadAt, { isInline: !isShort });
      if (isSameMinute(firstReadAt, lastReadAt))
        return isShort ? start : t('readPeriod.instant', { start });
      const end = isSameDay(firstReadAt, lastReadAt)
        ? formatTime(lastReadAt)
        : formatDateTime(lastReadAt, { isInline: true });
      return t(isShort ? 'readPeriod.shortRange' : 'readPeriod.range', { start, end });
    },

    /** Looks for `errors.<code>` in every namespace, and interpolates `error.details`. */
    formatError: error =>
      t([`errors.${error.code}`, 'errors.unexpected'], {
        ns: NAMESPACES,
        replace: error.details,
        context: error.details?.context,
      }),
  };
};
