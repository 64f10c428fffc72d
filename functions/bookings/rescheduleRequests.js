import { subtractBookingSeats } from '../domain/availability.js';
import { requireDocument } from '../runtime/documents.js';
import { RefusalError } from '../runtime/RefusalError.js';
import { getOwnerField } from './requireOwnBooking.js';
import { assertSlotOpen, readSlotContext } from './slotAvailability.js';

/** Returns `{ slot, offer }` if `booking` can move to `newSlotId` now, or refuses. */
export async function requireRescheduleTarget(dependencies, transaction, { booking, newSlotId }) {
  const { db, clock } = dependencies;
  if (newSlotId === booking.slotId) {
    throw new RefusalError('same_slot', `newSlotId "${newSlotId}" is already the slot of booking "${booking.id}"`);
  }
  const slot = await requireDocument(db.doc(`slots/${newSlotId}`), transaction, { providerId: booking.providerId });
  const context = await readSlotContext(dependencies, transaction, slot);
  const providerSlots = subtractBookingSeats(context.providerSlots, booking);
  assertSlotOpen({ ...context, providerSlots, riders: booking.riders, now: clock.getNow() });
  return { slot, offer: context.offer };
}

/** Returns `{ request, booking }` if the caller's move request can still be answered, or refuses. */
export async function requirePendingRequest({ db, clock }, transaction, { rescheduleRequestId, caller }) {
  const reference = db.doc(`rescheduleRequests/${rescheduleRequestId}`);
  const request = await requireDocument(reference, transaction, getOwnerField(caller));
  if (request.status !== 'pending') {
    throw new RefusalError('reschedule_closed', `"${reference.path}" has status "${request.status}"`);
  }
  if (clock.getNow() >= request.expiresAt) {
    throw new RefusalError('reschedule_expired', `"${reference.path}" expired at ${request.expiresAt.toISOString()}`);
  }
  return { request, booking: await requireDocument(db.doc(`bookings/${request.bookingId}`), transaction) };
}

/** Gives a pending `request` its final `status`, which lets its booking make another. */
export function closeRequest({ db }, transaction, { request, status }) {
  transaction.update(db.doc(`rescheduleRequests/${request.id}`), { status });
  transaction.update(db.doc(`bookings/${request.bookingId}`), { pendingRescheduleRequestId: null });
}
