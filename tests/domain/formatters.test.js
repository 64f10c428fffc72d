import { LANGUAGES } from '../../functions/domain/catalog.js';
import { createFormatters } from '../../functions/domain/formatters.js';

const start = new Date('2027-03-16T14:00:00+02:00');
const end = new Date('2027-03-16T16:00:00+02:00');

test.each([
  ['en', 'EGP\u00a012,000'],
  ['de', '12.000\u00a0EGP'],
  ['nl', 'EGP\u00a012.000'],
  ['fr', '12\u00a0000\u00a0EGP'],
  ['ar', '12,000\u00a0ج.م'],
])('in %s an amount is formatted as %p', (locale, expected) => {
  expect(createFormatters(locale).formatMoney(12_000)).toBe(expected);
});

test.each(LANGUAGES)('%s amounts and dates have no U+202F, which the typeface lacks', (locale) => {
  const { formatMoney, formatDateWithYear } = createFormatters(locale);

  expect(`${formatMoney(12_000)} ${formatDateWithYear(start)}`).not.toContain('\u202f');
});

test.each([
  ['en', 5, '5.0'],
  ['de', 4.86, '4,9'],
])('in %s the rating %d is formatted as %p', (locale, rating, expected) => {
  expect(createFormatters(locale).formatRating(rating)).toBe(expected);
});

// Whether a comma follows the weekday in British English depends on the ICU version.
test.each([
  ['formatDate', /^Tue,? 16 Mar$/],
  ['formatDayMonth', /^16 Mar$/],
  ['formatLongDate', /^Tuesday,? 16 March$/],
  ['formatDateWithYear', /^16 Mar 2027$/],
  ['formatMonth', /^March 2027$/],
  ['formatWeekday', /^Tuesday$/],
  ['formatWeekdayInitial', /^T$/],
  ['formatDateTime', /^Tue,? 16 Mar, 14:00$/],
])('%s in English matches %s', (formatName, expected) => {
  expect(createFormatters('en')[formatName](start)).toMatch(expected);
});

test('a short date in Portuguese names its month', () => {
  expect(createFormatters('pt').formatDate(start)).toBe('ter., 16 de mar.');
});

test('an instant after midnight in Cairo is shown on the Cairo date', () => {
  expect(createFormatters('en').formatDayMonth(new Date('2027-03-15T22:30:00Z'))).toBe('16 Mar');
});

test('formatMonth accepts a YYYY-MM month', () => {
  expect(createFormatters('de').formatMonth('2027-03')).toBe('März 2027');
});

test.each([
  ['2027-03-16', 'Di., 16. März'],
  ['2027-03-20', '16. März – 20. März'],
])('the range from 2027-03-16 to %s is formatted as %p', (toDate, expected) => {
  expect(createFormatters('de').formatDateRange('2027-03-16', toDate)).toBe(expected);
});

test.each(LANGUAGES)('%s shows Gregorian dates in Latin digits with a 24-hour time', (locale) => {
  expect(createFormatters(locale).formatDateTime(start)).toMatch(/16.* 14:00$/);
});

test('a time range has no direction marks in English', () => {
  expect(createFormatters('en').formatTimeRange(start, end)).toBe('14:00–16:00');
});

test('a time range is isolated as left-to-right in Arabic', () => {
  expect(createFormatters('ar').formatTimeRange(start, end)).toBe('\u206614:00–16:00\u2069');
});

test.each([
  ['en', 'IKO, VDWS'],
  ['ar', 'IKO، VDWS'],
])('in %s a list is formatted as %p', (locale, expected) => {
  expect(createFormatters(locale).formatList(['IKO', 'VDWS'])).toBe(expected);
});

test.each([
  ['en', 'Big air • Salma H.'],
  ['ar', '\u200f\u2068Big air\u2069 • \u200f\u2068Salma H.\u2069'],
])('in %s the present details are joined as %p', (locale, expected) => {
  expect(createFormatters(locale).formatDetails(['Big air', null, 'Salma H.'])).toBe(expected);
});
