import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { lightFormat } from 'date-fns/lightFormat';

import { FILTER_FIELDS, isWholeFile } from '../domain/filter';
import { NAMESPACES } from './i18n';
import { formatNumber, localizeDigits } from './numbers';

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

  const formatFilterValue = value => value || t('filter.noValue');

  return {
    formatTime,
    formatDate,
    formatDay,
    formatFilterValue,

    formatNumber: value => formatNumber(value, language),

    /** "Today 9:41" */
    formatDateTime: (time, options) => `${formatDay(time, options)} ${formatTime(time)}`,

    /** "40 s", "6 min" or "1 h 5 min" */
    formatDuration: durationMs => {
      const seconds = Math.max(1, Math.round(durationMs / 1000));
      if (seconds < 60) return t('duration.seconds', { seconds });
      const minutes = Math.round(seconds / 60);
      if (minutes < 60) return t('duration.minutes', { minutes });
      return t('duration.hours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
    },

    /** "Whole file" or "Filtered: group Rings / location Safe" */
    formatAuditLabel: filter => {
      if (isWholeFile(filter)) return t('filter.wholeFile');
      const conditions = FILTER_FIELDS.filter(field => filter[field] !== null).map(field =>
        t(`filter.condition.${field}`, { value: formatFilterValue(filter[field]) })
      );
      return t('filter.filtered', { conditions: conditions.join(' / ') });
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
