import { getScanWindow } from './bookingDeadlines.js';

/** Returns the booking's status, or 'not_checked_in' for a confirmed booking whose scan window has closed. */
export function getDisplayStatus(booking, now) {
  return booking.status === 'confirmed' && now > getScanWindow(booking).closesAt ? 'not_checked_in' : booking.status;
}

/** Returns true while the rider still has something to pay for, attend or finish. */
export function isUpcomingBooking(booking, now) {
  const status = getDisplayStatus(booking, now);
  return status === 'held' || status === 'confirmed' || (status === 'checked_in' && now < booking.end);
}
