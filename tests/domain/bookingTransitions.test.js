import { addSeconds } from 'date-fns/addSeconds';
import { subSeconds } from 'date-fns/subSeconds';

import {
  BOOKING_TRANSITIONS,
  getActionRefusalReason,
  getBookingActions,
} from '../../functions/domain/bookingTransitions.js';
import { buildBooking, NOW } from '../support/builders.js';

// The booking is held at NOW (10 March, 08:00Z) for a session on 16 March, 08:00Z-10:00Z.
const INSTANTS = {
  'six days before': NOW,
  'one hour before': new Date('2027-03-16T07:00:00Z'),
  during: new Date('2027-03-16T09:00:00Z'),
  'two hours after': new Date('2027-03-16T12:00:00Z'),
  'two days after': new Date('2027-03-18T10:00:00Z'),
};

describe.each([
  ['held', 'six days before', ['pay', 'releaseHold'], []],
  [
    'confirmed',
    'six days before',
    ['cancelAsRider', 'requestReschedule', 'openChat'],
    ['cancelAsProvider', 'acceptReschedule', 'openChat'],
  ],
  [
    'confirmed',
    'one hour before',
    ['cancelAsRider', 'requestReschedule', 'openChat'],
    ['cancelAsProvider', 'acceptReschedule', 'checkIn', 'openChat'],
  ],
  [
    'confirmed',
    'two hours after',
    ['reportProblem', 'openChat'],
    ['cancelAsProvider', 'recordAttendance', 'recordNoShow', 'openChat'],
  ],
  ['checked_in', 'during', ['reportProblem', 'openChat'], ['cancelAsProvider', 'recordCash', 'openChat']],
  ['completed', 'two days after', ['review', 'reportProblem', 'openChat'], ['recordCash', 'openChat']],
  ['no_show', 'two days after', ['reportProblem', 'openChat'], ['openChat']],
  ['cancelled_rider', 'two days after', ['openChat'], ['openChat']],
  ['cancelled_pro', 'one hour before', ['openChat'], ['openChat']],
  ['expired', 'six days before', [], []],
])('a %s booking, %s the session,', (status, instantName, riderActions, proActions) => {
  const context = { booking: buildBooking({ status }), now: INSTANTS[instantName] };

  test.each([
    ['rider', riderActions],
    ['pro', proActions],
  ])('offers the %s %j', (role, expected) => {
    expect(getBookingActions({ ...context, role })).toEqual(expected);
  });
});

describe.each([
  ['pay', 'rider', 'held', '2027-03-10T08:09:59Z', 'hold_expired'],
  ['cancelAsRider', 'rider', 'confirmed', '2027-03-16T08:00:00Z', 'session_started'],
  ['requestReschedule', 'rider', 'confirmed', '2027-03-16T08:00:00Z', 'session_started'],
  ['acceptReschedule', 'pro', 'confirmed', '2027-03-16T08:00:00Z', 'session_started'],
  ['checkIn', 'pro', 'confirmed', '2027-03-16T11:00:00Z', 'scan_too_late'],
  ['cancelAsProvider', 'pro', 'confirmed', '2027-03-17T08:00:00Z', 'cancellation_closed'],
  ['cancelAsProvider', 'pro', 'checked_in', '2027-03-16T09:59:59Z', 'cancellation_closed'],
  ['review', 'rider', 'completed', '2027-05-15T10:00:00Z', 'review_closed'],
])('%s by the %s of a %s booking', (action, role, status, lastInstant, expectedReason) => {
  const context = { action, role, booking: buildBooking({ status }) };

  test(`is still allowed at ${lastInstant}`, () => {
    expect(getActionRefusalReason({ ...context, now: new Date(lastInstant) })).toBeNull();
  });

  test(`is refused with ${expectedReason} one second later`, () => {
    expect(getActionRefusalReason({ ...context, now: addSeconds(lastInstant, 1) })).toBe(expectedReason);
  });
});

describe.each([
  ['checkIn', 'pro', 'confirmed', '2027-03-16T06:00:00Z', 'scan_too_early'],
  ['reportProblem', 'rider', 'confirmed', '2027-03-16T08:00:01Z', 'session_not_started'],
  ['correctAttendance', 'verifier', 'confirmed', '2027-03-16T08:00:01Z', 'session_not_started'],
  ['recordAttendance', 'pro', 'confirmed', '2027-03-16T11:00:01Z', 'scan_window_open'],
  ['recordNoShow', 'pro', 'confirmed', '2027-03-16T11:00:01Z', 'scan_window_open'],
  ['complete', 'system', 'checked_in', '2027-03-17T08:00:00Z', 'invalid_booking_status'],
])('%s by the %s on a %s booking', (action, role, status, firstInstant, expectedReason) => {
  const context = { action, role, booking: buildBooking({ status }) };

  test(`is allowed from ${firstInstant}`, () => {
    expect(getActionRefusalReason({ ...context, now: new Date(firstInstant) })).toBeNull();
  });

  test(`is refused with ${expectedReason} one second earlier`, () => {
    expect(getActionRefusalReason({ ...context, now: subSeconds(firstInstant, 1) })).toBe(expectedReason);
  });
});

test.each([
  ['checkIn', 'rider', { status: 'confirmed' }, 'wrong_role'],
  ['confirm', 'rider', { status: 'held' }, 'wrong_role'],
  ['confirm', 'system', { status: 'expired' }, 'hold_expired'],
  ['checkIn', 'pro', { status: 'held' }, 'invalid_booking_status'],
  ['checkIn', 'pro', { status: 'checked_in' }, 'already_checked_in'],
  ['checkIn', 'pro', { status: 'cancelled_rider' }, 'booking_cancelled'],
  ['cancelAsRider', 'rider', { status: 'cancelled_pro' }, 'booking_cancelled'],
  ['cancelAsProvider', 'pro', { status: 'checked_in', cashReceived: true }, 'cash_already_recorded'],
  ['recordCash', 'pro', { status: 'checked_in', cashReceived: true }, 'cash_already_recorded'],
  ['requestReschedule', 'rider', { pendingRescheduleRequestId: 'request-1' }, 'reschedule_pending'],
  ['cancelAsRider', 'rider', { status: 'checked_in' }, 'already_checked_in'],
  ['review', 'rider', { status: 'checked_in' }, 'invalid_booking_status'],
  ['review', 'rider', { status: 'completed', isReviewed: true }, 'already_reviewed'],
])('%s by the %s on a booking with %j is refused with %s', (action, role, overrides, expected) => {
  const booking = buildBooking(overrides);

  expect(getActionRefusalReason({ action, role, booking, now: INSTANTS['one hour before'] })).toBe(expected);
});

test.each(['confirmed', 'no_show'])('the system never completes a %s booking', (status) => {
  const booking = buildBooking({ status });

  expect(getBookingActions({ booking, role: 'system', now: INSTANTS['two days after'] })).toEqual([]);
});

test('a verifier can correct a no-show', () => {
  const booking = buildBooking({ status: 'no_show' });

  expect(getBookingActions({ booking, role: 'verifier', now: INSTANTS['two days after'] })).toContain(
    'correctAttendance',
  );
});

test.each([
  ['confirm', 'confirmed'],
  ['releaseHold', 'expired'],
  ['cancelAsRider', 'cancelled_rider'],
  ['cancelAsProvider', 'cancelled_pro'],
  ['checkIn', 'checked_in'],
  ['recordAttendance', 'checked_in'],
  ['correctAttendance', 'checked_in'],
  ['recordNoShow', 'no_show'],
  ['complete', 'completed'],
])('%s leads to the status %s', (action, expected) => {
  expect(BOOKING_TRANSITIONS[action].to).toBe(expected);
});
