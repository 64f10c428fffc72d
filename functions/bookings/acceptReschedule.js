import { getRescheduledPrice } from '../domain/pricing.js';
import { refreshListings } from '../listings/refreshListings.js';
import { addBookingNotice } from '../notices/addNotice.js';
import { applyTransition } from './applyTransition.js';
import { getDeadlineFields, getSessionFields } from './bookingTerms.js';
import { closeRequest, requirePendingRequest, requireRescheduleTarget } from './rescheduleRequests.js';

function getMovedFields({ booking, request, slot, offer, now }) {
  // Both sides saw the request's total, so a later change of the offer's price does not apply.
  const agreedOffer = { ...offer, priceEgp: request.newTotalEgp / booking.riders };
  return {
    ...getSessionFields({ slot, offer }),
    ...getDeadlineFields(slot, now),
    ...getRescheduledPrice({ booking, offer: agreedOffer }),
  };
}

function updateSessionCopies(db, transaction, { id, riderId, providerId, offerTitle, start, end }) {
  transaction.update(db.doc(`checkInCredentials/${id}`), { end });
  for (const userId of [riderId, providerId]) {
    transaction.update(db.doc(`chatThreads/${userId}_${id}`), { offerTitle, start });
  }
}

export async function acceptReschedule(dependencies, { rescheduleRequestId }, caller) {
  const { db, clock } = dependencies;
  const dates = await db.runTransaction(async (transaction) => {
    const { request, booking } = await requirePendingRequest(dependencies, transaction, {
      rescheduleRequestId,
      caller,
    });
    const target = await requireRescheduleTarget(dependencies, transaction, { booking, newSlotId: request.newSlotId });

    const movedBooking = applyTransition(dependencies, transaction, {
      booking,
      action: 'acceptReschedule',
      role: caller.role,
      fields: getMovedFields({ ...target, booking, request, now: clock.getNow() }),
    });
    closeRequest(dependencies, transaction, { request, status: 'accepted' });
    updateSessionCopies(db, transaction, movedBooking);
    addBookingNotice(dependencies, transaction, {
      booking: movedBooking,
      recipientRole: 'rider',
      kind: 'reschedule_accepted',
    });
    return [booking.date, movedBooking.date];
  });

  await refreshListings(dependencies, { providerId: caller.uid, dates });
}
