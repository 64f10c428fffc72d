import { getScanWindow } from '../domain/bookingDeadlines.js';
import { BOOKING_TRANSITIONS, getActionRefusalReason } from '../domain/bookingTransitions.js';
import { RefusalError } from '../runtime/RefusalError.js';
import { updateMonthlySummary } from './updateMonthlySummary.js';
import { updateSeats } from './updateSeats.js';

/** Refuses unless the transition table lets `role` take `action` on `booking` at `now`. */
export function assertActionAllowed({ booking, action, role, now }) {
  const reason = getActionRefusalReason({ booking, action, role, now });
  if (!reason) return;

  const message = `role "${role}" cannot ${action} booking "${booking.id}" with status "${booking.status}": ${reason}`;
  const details = reason === 'scan_too_early' ? { opensAt: getScanWindow(booking).opensAt.toISOString() } : {};
  throw new RefusalError(reason, message, details);
}

/** A reminder and a move request apply only to the status in which they were made. */
function getStatusFields(status, now) {
  const fields = { status, reminderAt: null, pendingRescheduleRequestId: null };
  return status === 'checked_in' ? { ...fields, checkedInAt: now } : fields;
}

/**
 * Takes `action` on `booking`, which must have been read in `transaction`, and writes `fields` with it. Seats, the
 * monthly summary and a pending move request follow in the same commit. Only writes; returns the updated booking.
 */
export function applyTransition({ db, clock }, transaction, { booking, action, role, fields, now = clock.getNow() }) {
  assertActionAllowed({ booking, action, role, now });

  const { to: newStatus } = BOOKING_TRANSITIONS[action];
  const changes = newStatus ? { ...getStatusFields(newStatus, now), ...fields } : fields;
  const updatedBooking = { ...booking, ...changes };
  transaction.update(db.doc(`bookings/${booking.id}`), changes);

  if (newStatus && booking.pendingRescheduleRequestId) {
    transaction.update(db.doc(`rescheduleRequests/${booking.pendingRescheduleRequestId}`), { status: 'expired' });
  }
  // A deleted provider has no slots or summaries.
  if (booking.providerId) {
    updateSeats(db, transaction, { before: booking, after: updatedBooking });
    updateMonthlySummary(db, transaction, { before: booking, after: updatedBooking });
  }
  return updatedBooking;
}
