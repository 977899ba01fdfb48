import { TEST_TIME } from '../../dev/testing/builders';
import { AppError } from '../domain/AppError';
import { createFormatters } from './formatters';
import { createI18n } from './i18n';

const buildFormatters = (language = 'en') =>
  createFormatters({ i18n: createI18n(language), language, clock: { getTime: () => TEST_TIME } });

it.each([
  ['en', 120000, '120,000'],
  ['my', 120000, '၁၂၀,၀၀၀'],
  ['en', -44, '−44'],
])('formats a number in %s: %i as %s', (language, value, expectedText) => {
  expect(buildFormatters(language).formatNumber(value)).toBe(expectedText);
});

it.each([
  ['Today 8:05', new Date(2027, 0, 10, 8, 5)],
  ['Yesterday 23:59', new Date(2027, 0, 9, 23, 59)],
  ['Tomorrow 0:00', new Date(2027, 0, 11)],
  ['Friday 17:40', new Date(2027, 0, 8, 17, 40)],
  ['3 Jan 9:00', new Date(2027, 0, 3, 9)],
  ['31 Dec 2026 9:00', new Date(2026, 11, 31, 9)],
])('formats a time relative to today as "%s"', (expectedText, date) => {
  expect(buildFormatters().formatDateTime(date.getTime())).toBe(expectedText);
});

it('formats a date with Myanmar names and digits', () => {
  expect(buildFormatters('my').formatDate(TEST_TIME)).toBe('၂၀၂၇ ဇန်နဝါရီ ၁၀ ရက်');
});

it.each([
  ['Read today 9:00', 0],
  ['Read today 2:00 to 9:00', 7],
  ['Read Friday 7:00 to today 9:00', 50],
])('formats a period as "%s"', (expectedText, hourCount) => {
  const period = { firstReadAt: TEST_TIME - hourCount * 3600000, lastReadAt: TEST_TIME };

  expect(buildFormatters().formatReadPeriod(period)).toBe(expectedText);
});

it.each([
  [{ group: null, location: null }, 'Whole file'],
  [{ group: 'X', location: 'Y' }, 'Filtered: group X / location Y'],
  [{ group: null, location: '' }, 'Filtered: location (not set)'],
])('labels the filter %j as "%s"', (filter, expectedLabel) => {
  expect(buildFormatters().formatAuditLabel(filter)).toBe(expectedLabel);
});

it.each(['<b>R&D</b>', '$t(appName)', '{{value}}', '$& $1'])(
  'keeps the filter value %s as text',
  group => {
    expect(buildFormatters().formatAuditLabel({ group, location: null })).toBe(
      `Filtered: group ${group}`
    );
  }
);

it('translates an error by its code', () => {
  const error = new AppError('network_unavailable', 'GET /lists failed');

  expect(buildFormatters().formatError(error)).toMatch(/^No connection/);
});

it('hides the technical message of an unexpected error', () => {
  expect(buildFormatters().formatError(new TypeError('rows is undefined'))).toMatch(
    /^Something went wrong/
  );
});
