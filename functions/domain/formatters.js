import { COAST_TIME_ZONE, getCoastTime } from './coastTime.js';
import { createNumberFormatter, isolateDirection, isRtlLocale, replaceNarrowSpaces } from './translator.js';

// Portuguese stays 'pt': the short dates of 'pt-PT' have a month number instead of a name.
const DATE_LOCALES = { en: 'en-GB', ar: 'ar-EG-u-nu-latn' };

function createDateFormatter(locale, options) {
  const dateFormat = new Intl.DateTimeFormat(DATE_LOCALES[locale] ?? locale, { ...options, timeZone: COAST_TIME_ZONE });
  // A date-only string parses as UTC midnight, which is the same date in Cairo.
  return (dateOrInstant) => replaceNarrowSpaces(dateFormat.format(new Date(dateOrInstant)));
}

function attachCurrency(locale, amount) {
  if (locale === 'ar') return `${amount}\u00a0ج.م`;
  return locale === 'en' || locale === 'nl' ? `EGP\u00a0${amount}` : `${amount}\u00a0EGP`;
}

/**
 * Returns the display formats of `locale`, all in the coast's time zone. Date formats take an instant, a 'YYYY-MM-DD'
 * date or a 'YYYY-MM' month.
 */
export function createFormatters(locale) {
  const formatNumber = createNumberFormatter(locale);
  const formatDate = createDateFormatter(locale, { weekday: 'short', day: 'numeric', month: 'short' });
  const formatDayMonth = createDateFormatter(locale, { day: 'numeric', month: 'short' });
  const isolateLtr = (text) => (isRtlLocale(locale) ? `\u2066${text}\u2069` : text);
  // U+200F keeps a line right-to-left when it starts with a Latin name, and isolation keeps adjacent names in order.
  const isolateDetail = (detail) => (isRtlLocale(locale) ? `\u200f${isolateDirection(detail)}` : detail);

  return {
    /** Keeps the order of a code, phone number or range inside right-to-left text. */
    isolateLtr,
    formatNumber,
    formatRating: createNumberFormatter(locale, { minimumFractionDigits: 1, maximumFractionDigits: 1 }),
    formatMoney: (amountEgp) => attachCurrency(locale, formatNumber(amountEgp)),
    formatList: (items) => items.join(locale === 'ar' ? '، ' : ', '),
    /** Joins the facts of one caption line, skipping the absent ones. */
    formatDetails: (details) => details.filter(Boolean).map(isolateDetail).join(' • '),
    formatDate,
    formatDayMonth,
    formatLongDate: createDateFormatter(locale, { weekday: 'long', day: 'numeric', month: 'long' }),
    formatDateWithYear: createDateFormatter(locale, { day: 'numeric', month: 'short', year: 'numeric' }),
    formatMonth: createDateFormatter(locale, { month: 'long', year: 'numeric' }),
    formatWeekday: createDateFormatter(locale, { weekday: 'long' }),
    formatWeekdayInitial: createDateFormatter(locale, { weekday: 'narrow' }),
    formatDateRange: (fromDate, toDate) =>
      fromDate === toDate ? formatDate(fromDate) : `${formatDayMonth(fromDate)} – ${formatDayMonth(toDate)}`,
    formatTime: getCoastTime,
    formatTimeRange: (start, end) => isolateLtr(`${getCoastTime(start)}–${getCoastTime(end)}`),
    formatDateTime: (instant) => `${formatDate(instant)}${locale === 'ar' ? '،' : ','} ${getCoastTime(instant)}`,
  };
}
