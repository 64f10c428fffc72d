import { getRescheduledPrice } from '../domain/pricing.js';
import { refreshListings } from '../listings/refreshListings.js';
import { addBookingNotice } from '../notices/addNotice.js';
import { applyTransition } from './applyTransition.js';
import { getDeadlineFields, getSessionFields } from './bookingTerms.js';
import { closeRequest, requirePendingRequest, requireRescheduleTarget } from './rescheduleRequests.js';

/** Returns `offer` with the terms that both sides saw, which a later edit of the offer does not change. */
function getAgreedOffer({ booking, request, offer }) {
  if (offer.id === booking.offerId) return { ...offer, title: booking.offerTitle, meetingPoint: booking.meetingPoint };
  return { ...offer, priceEgp: request.newTotalEgp / booking.riders };
}

function getMovedFields({ booking, request, slot, offer, now }) {
  const agreedOffer = getAgreedOffer({ booking, request, offer });
  return {
    ...getSessionFields({ slot, offer: agreedOffer }),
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
