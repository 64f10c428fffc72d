import { readDocument } from '../runtime/documents.js';
import { applyTransition } from './applyTransition.js';
import { refreshBookingListings } from './refreshBookingListings.js';

/** Expires the booking if it is still held, and returns its resulting status. */
export async function endHold(dependencies, { bookingId, role }) {
  const { db } = dependencies;
  const updatedBooking = await db.runTransaction(async (transaction) => {
    const booking = await readDocument(db.doc(`bookings/${bookingId}`), transaction);
    if (booking.status !== 'held') return booking;
    return applyTransition(dependencies, transaction, { booking, action: 'releaseHold', role });
  });

  if (updatedBooking.status === 'expired') await refreshBookingListings(dependencies, updatedBooking);
  return updatedBooking.status;
}
