import { addSeconds } from 'date-fns/addSeconds';

import { getHoldSecondsLeft } from '../../functions/domain/bookingDeadlines.js';
import { isUpcomingBooking } from '../../functions/domain/displayStatus.js';
import { listRefundSteps } from '../../functions/domain/refunds.js';
import { buildBooking, NOW } from '../support/builders.js';

test.each([
  [-1, null],
  [0, 600],
  [599, 1],
  [600, null],
])('getHoldSecondsLeft %i seconds after the hold was made is %s', (elapsedSeconds, expected) => {
  expect(getHoldSecondsLeft({ heldAt: NOW, now: addSeconds(NOW, elapsedSeconds) })).toBe(expected);
});

test.each([
  ['held', '2027-03-10T08:00:00Z', true],
  ['confirmed', '2027-03-16T11:00:00Z', true],
  ['confirmed', '2027-03-16T11:00:01Z', false],
  ['checked_in', '2027-03-16T09:59:59Z', true],
  ['checked_in', '2027-03-16T10:00:00Z', false],
  ['cancelled_rider', '2027-03-10T08:00:00Z', false],
])('isUpcomingBooking of a %s booking for 08:00Z-10:00Z on 16 March at %s is %s', (status, now, expected) => {
  expect(isUpcomingBooking(buildBooking({ status }), new Date(now))).toBe(expected);
});

test('listRefundSteps gives each step of the moderate policy its deadline and amount', () => {
  expect(listRefundSteps(buildBooking({ riders: 2 }))).toEqual([
    { refundPercent: 100, refundEgp: 1200, deadline: new Date('2027-03-13T08:00:00Z') },
    { refundPercent: 50, refundEgp: 600, deadline: new Date('2027-03-15T08:00:00Z') },
    { refundPercent: 0, refundEgp: 0, deadline: null },
  ]);
});
