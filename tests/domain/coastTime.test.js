import {
  addDaysToDate,
  getCoastDate,
  getCoastInstant,
  getCoastTime,
  getIsoWeekday,
  getMonth,
  getMonthRange,
  isValidDate,
  listDates,
} from '../../functions/domain/coastTime.js';

// In 2027 Cairo skips 00:00-00:59 on 30 April and repeats 23:00-23:59 on 28 October.
describe.each([
  ['2027-01-01', '00:00', '2026-12-31T22:00:00Z'],
  ['2027-04-29', '09:00', '2027-04-29T07:00:00Z'],
  ['2027-04-29', '22:30', '2027-04-29T20:30:00Z'],
  ['2027-04-29', '23:59', '2027-04-29T21:59:00Z'],
  ['2027-04-30', '01:00', '2027-04-29T22:00:00Z'],
  ['2027-04-30', '09:00', '2027-04-30T06:00:00Z'],
  ['2027-10-28', '09:00', '2027-10-28T06:00:00Z'],
  ['2027-10-28', '22:59', '2027-10-28T19:59:00Z'],
  ['2027-10-29', '00:00', '2027-10-28T22:00:00Z'],
  ['2027-10-29', '09:00', '2027-10-29T07:00:00Z'],
])('%s %s in Cairo', (date, time, isoInstant) => {
  const instant = new Date(isoInstant);

  test(`is the instant ${isoInstant}`, () => {
    expect(getCoastInstant(date, time)).toEqual(instant);
  });

  test('is the date and time shown for that instant', () => {
    expect([getCoastDate(instant), getCoastTime(instant)]).toEqual([date, time]);
  });
});

test('the day whose midnight is skipped starts at the clock change', () => {
  expect(getCoastInstant('2027-04-30')).toEqual(new Date('2027-04-29T22:00:00Z'));
});

test('a skipped time moves forward by one hour', () => {
  expect(getCoastInstant('2027-04-30', '00:30')).toEqual(new Date('2027-04-29T22:30:00Z'));
});

test('a repeated time keeps its date and time in a round trip', () => {
  const instant = getCoastInstant('2027-10-28', '23:30');

  expect([getCoastDate(instant), getCoastTime(instant)]).toEqual(['2027-10-28', '23:30']);
});

test.each([
  ['2027-03-10T21:59:59Z', '2027-03-10'],
  ['2027-03-10T22:00:00Z', '2027-03-11'],
])('%s is on the Cairo date %s', (isoInstant, expected) => {
  expect(getCoastDate(new Date(isoInstant))).toBe(expected);
});

test.each(['2027-01-31', '2028-02-29'])('isValidDate accepts %p', (date) => {
  expect(isValidDate(date)).toBe(true);
});

test.each(['2027-02-29', '2027-04-31', '2027-13-01', '2027-3-1', '16/03/2027', '2027-03-16T00:00', '', null, 20270316])(
  'isValidDate rejects %p',
  (date) => {
    expect(isValidDate(date)).toBe(false);
  },
);

test.each([
  ['2027-04-29', 1, '2027-04-30'],
  ['2027-10-28', 1, '2027-10-29'],
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
])('%s plus %i days is %s', (date, dayCount, expected) => {
  expect(addDaysToDate(date, dayCount)).toBe(expected);
});

test('ISO weekdays run from Monday as 1 to Sunday as 7', () => {
  expect([getIsoWeekday('2027-03-15'), getIsoWeekday('2027-03-21')]).toEqual([1, 7]);
});

test.each([
  ['2027-04-29', '2027-05-01', ['2027-04-29', '2027-04-30', '2027-05-01']],
  ['2027-03-16', '2027-03-16', ['2027-03-16']],
  ['2027-03-16', '2027-03-10', []],
])('listDates from %s to %s returns %j', (fromDate, toDate, expected) => {
  expect(listDates(fromDate, toDate)).toEqual(expected);
});

test('getMonth returns the year and month', () => {
  expect(getMonth('2027-03-16')).toBe('2027-03');
});

test.each([
  ['2027-01', '2027-01-01', '2027-01-31'],
  ['2027-02', '2027-02-01', '2027-02-28'],
  ['2028-02', '2028-02-01', '2028-02-29'],
  ['2027-12', '2027-12-01', '2027-12-31'],
])('the month %s runs from %s to %s', (month, fromDate, toDate) => {
  expect(getMonthRange(month)).toEqual({ fromDate, toDate });
});
