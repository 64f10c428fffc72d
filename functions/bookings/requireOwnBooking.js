import { requireDocument } from '../runtime/documents.js';

/** Returns the field that links a booking or a move request to `caller`. */
export function getOwnerField({ uid, role }) {
  return role === 'rider' ? { riderId: uid } : { providerId: uid };
}

/** Returns the booking if `caller` is its rider or provider. Reads inside `transaction` if one is given. */
export function requireOwnBooking({ db }, { bookingId, caller }, transaction) {
  return requireDocument(db.doc(`bookings/${bookingId}`), transaction, getOwnerField(caller));
}
