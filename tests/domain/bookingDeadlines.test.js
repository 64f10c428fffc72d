import {
  getChatClosingTime,
  getCompletionTime,
  getHoldExpiry,
  getReminderTime,
  getRescheduleExpiry,
  getReviewDeadline,
  getScanWindow,
} from '../../functions/domain/bookingDeadlines.js';

// Cairo's clocks go forward in the night after this session.
const booking = { start: new Date('2027-04-29T08:00:00Z'), end: new Date('2027-04-29T10:00:00Z') };

test('a hold expires after 10 minutes', () => {
  expect(getHoldExpiry(new Date('2027-03-10T08:00:00Z'))).toEqual(new Date('2027-03-10T08:10:00Z'));
});

test('the scan window runs from 2 hours before to 3 hours after the start', () => {
  expect(getScanWindow(booking)).toEqual({
    opensAt: new Date('2027-04-29T06:00:00Z'),
    closesAt: new Date('2027-04-29T11:00:00Z'),
  });
});

test('a booking completes 24 elapsed hours after the start', () => {
  expect(getCompletionTime(booking)).toEqual(new Date('2027-04-30T08:00:00Z'));
});

test('the reminder is due 24 hours before the start', () => {
  expect(getReminderTime(booking)).toEqual(new Date('2027-04-28T08:00:00Z'));
});

test('the review deadline is 60 days after the end', () => {
  expect(getReviewDeadline(booking)).toEqual(new Date('2027-06-28T10:00:00Z'));
});

test('the chat closes 7 days after the end', () => {
  expect(getChatClosingTime(booking)).toEqual(new Date('2027-05-06T10:00:00Z'));
});

test.each([
  ['after 48 hours', '2027-04-27T07:59:59Z', '2027-04-29T07:59:59Z'],
  ['at the original start if that comes first', '2027-04-27T08:00:01Z', '2027-04-29T08:00:00Z'],
])('a reschedule request expires %s', (_, requestedAt, expected) => {
  expect(getRescheduleExpiry(booking, new Date(requestedAt))).toEqual(new Date(expected));
});
