// All conversion between instants (Date) and the coast's wall clock ('YYYY-MM-DD' dates, 'HH:mm' times).
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

export const COAST_TIME_ZONE = 'Africa/Cairo';

// date-fns-tz formats through the device's zone and is an hour late inside that zone's DST gap; Intl is not.
const dateFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: COAST_TIME_ZONE,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});
const timeFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: COAST_TIME_ZONE,
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

export function getCoastDate(instant) {
  const [month, day, year] = dateFormat.format(instant).split('/');
  return `${year}-${month}-${day}`;
}

export function getCoastTime(instant) {
  return timeFormat.format(instant);
}

/** Returns the instant of a wall-clock time. A time inside the spring DST gap moves forward by one hour. */
export function getCoastInstant(date, time = '00:00') {
  const instant = fromZonedTime(`${date}T${time}:00`, COAST_TIME_ZONE);
  // Cairo skips 00:00-00:59, which date-fns-tz resolves to the previous date.
  return getCoastDate(instant) < date ? new Date(instant.getTime() + millisecondsInHour) : instant;
}

export function isValidDate(date) {
  return /^\d{4}-\d{2}-\d{2}$/.test(date) && !Number.isNaN(Date.parse(date)) && addDaysToDate(date, 0) === date;
}

export function addDaysToDate(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date) {
  return new Date(date).getUTCDay() || 7;
}

/** Returns every date from `fromDate` to `toDate`, inclusive. */
export function listDates(fromDate, toDate) {
  const dayCount = (Date.parse(toDate) - Date.parse(fromDate)) / millisecondsInDay + 1;
  return Array.from({ length: dayCount }, (_, index) => addDaysToDate(fromDate, index));
}

/** Returns the 'YYYY-MM' month of a date. */
export function getMonth(date) {
  return date.slice(0, 7);
}

export function getMonthRange(month) {
  const fromDate = `${month}-01`;
  const nextMonth = getMonth(addDaysToDate(fromDate, 31));
  return { fromDate, toDate: addDaysToDate(`${nextMonth}-01`, -1) };
}
