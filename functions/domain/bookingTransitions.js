import { getCompletionTime, getReviewDeadline, getScanWindow } from './bookingDeadlines.js';

/** The statuses whose riders count towards a slot's `booked`. */
export const SEAT_OCCUPYING_STATUSES = ['held', 'confirmed', 'checked_in', 'completed', 'no_show'];
export const ATTENDED_STATUSES = ['checked_in', 'completed'];
export const CANCELLED_STATUSES = ['cancelled_rider', 'cancelled_pro'];
/** The statuses of a booking whose deposit was accepted. */
export const PAID_STATUSES = ['confirmed', 'checked_in', 'completed', 'no_show', ...CANCELLED_STATUSES];

function checkHoldLive(booking, now) {
  return now < booking.holdExpiresAt ? null : 'hold_expired';
}

function checkNotStarted(booking, now) {
  return now <= booking.start ? null : 'session_started';
}

function checkStarted(booking, now) {
  return now > booking.start ? null : 'session_not_started';
}

function checkProviderCancellation(booking, now) {
  if (booking.cashReceived) return 'cash_already_recorded';
  const isInTime = booking.status === 'checked_in' ? now < booking.end : now <= getCompletionTime(booking);
  return isInTime ? null : 'cancellation_closed';
}

function checkRescheduleRequest(booking, now) {
  return booking.pendingRescheduleRequestId ? 'reschedule_pending' : checkNotStarted(booking, now);
}

function checkScanWindowOpen(booking, now) {
  const { opensAt, closesAt } = getScanWindow(booking);
  if (now < opensAt) return 'scan_too_early';
  return now <= closesAt ? null : 'scan_too_late';
}

function checkScanWindowClosed(booking, now) {
  return now > getScanWindow(booking).closesAt ? null : 'scan_window_open';
}

function checkCashOutstanding(booking) {
  return booking.cashReceived ? 'cash_already_recorded' : null;
}

function checkCompletionDue(booking, now) {
  return now >= getCompletionTime(booking) ? null : 'invalid_booking_status';
}

function checkReviewOpen(booking, now) {
  if (booking.isReviewed) return 'already_reviewed';
  return now <= getReviewDeadline(booking) ? null : 'review_closed';
}

/**
 * Every action on a booking: the roles that may take it, the statuses it starts from, the status it leads to (if it
 * changes), and a guard that returns a refusal reason or null. The role `system` is the server acting on its own.
 */
export const BOOKING_TRANSITIONS = {
  pay: { roles: ['rider'], from: ['held'], guard: checkHoldLive },
  confirm: { roles: ['system'], from: ['held'], to: 'confirmed' },
  releaseHold: { roles: ['rider', 'system'], from: ['held'], to: 'expired' },
  cancelAsRider: { roles: ['rider'], from: ['confirmed'], to: 'cancelled_rider', guard: checkNotStarted },
  cancelAsProvider: {
    roles: ['pro'],
    from: ['confirmed', 'checked_in'],
    to: 'cancelled_pro',
    guard: checkProviderCancellation,
  },
  requestReschedule: { roles: ['rider'], from: ['confirmed'], guard: checkRescheduleRequest },
  acceptReschedule: { roles: ['pro'], from: ['confirmed'], guard: checkNotStarted },
  checkIn: { roles: ['pro'], from: ['confirmed'], to: 'checked_in', guard: checkScanWindowOpen },
  recordAttendance: { roles: ['pro'], from: ['confirmed'], to: 'checked_in', guard: checkScanWindowClosed },
  recordNoShow: { roles: ['pro'], from: ['confirmed'], to: 'no_show', guard: checkScanWindowClosed },
  correctAttendance: { roles: ['verifier'], from: ['confirmed', 'no_show'], to: 'checked_in', guard: checkStarted },
  recordCash: { roles: ['pro'], from: ['checked_in', 'completed'], guard: checkCashOutstanding },
  complete: { roles: ['system'], from: ['checked_in'], to: 'completed', guard: checkCompletionDue },
  review: { roles: ['rider'], from: ['completed'], guard: checkReviewOpen },
  reportProblem: { roles: ['rider'], from: ['confirmed', 'checked_in', 'completed', 'no_show'], guard: checkStarted },
  openChat: { roles: ['rider', 'pro'], from: PAID_STATUSES },
};

export const CANCEL_ACTIONS = { rider: 'cancelAsRider', pro: 'cancelAsProvider' };

function getStatusRefusalReason(status, allowedStatuses) {
  if (status === 'expired') return 'hold_expired';
  if (CANCELLED_STATUSES.includes(status)) return 'booking_cancelled';
  // The check-in is the cause only for an action that was allowed before it.
  const isCausedByCheckIn = ATTENDED_STATUSES.includes(status) && allowedStatuses.includes('confirmed');
  return isCausedByCheckIn ? 'already_checked_in' : 'invalid_booking_status';
}

/** Returns why `role` cannot take `action` on `booking` at `now`, or null if it can. */
export function getActionRefusalReason({ action, booking, role, now }) {
  const { roles, from, guard } = BOOKING_TRANSITIONS[action];
  if (!roles.includes(role)) return 'wrong_role';
  if (!from.includes(booking.status)) return getStatusRefusalReason(booking.status, from);
  return guard?.(booking, now) ?? null;
}

/** Returns the names of the actions that `role` can take on `booking` at `now`. */
export function getBookingActions({ booking, role, now }) {
  return Object.keys(BOOKING_TRANSITIONS).filter((action) => !getActionRefusalReason({ action, booking, role, now }));
}
