import { FieldValue } from 'firebase-admin/firestore';

import { SEAT_OCCUPYING_STATUSES } from '../domain/bookingTransitions.js';

function getOccupiedSlotId(booking) {
  return SEAT_OCCUPYING_STATUSES.includes(booking?.status) ? booking.slotId : null;
}

/** Keeps `booked` in step with a booking that changes from `before` (null for a new booking) to `after`. */
export function updateSeats(db, transaction, { before, after }) {
  const oldSlotId = getOccupiedSlotId(before);
  const newSlotId = getOccupiedSlotId(after);
  if (oldSlotId === newSlotId) return;

  if (oldSlotId) transaction.update(db.doc(`slots/${oldSlotId}`), { booked: FieldValue.increment(-before.riders) });
  if (newSlotId) transaction.update(db.doc(`slots/${newSlotId}`), { booked: FieldValue.increment(after.riders) });
}
