import { getRescheduleExpiry } from '../domain/bookingDeadlines.js';
import { getRescheduledPrice } from '../domain/pricing.js';
import { addBookingNotice } from '../notices/addNotice.js';
import { RefusalError } from '../runtime/RefusalError.js';
import { applyTransition, assertActionAllowed } from './applyTransition.js';
import { assertExpectedTotal } from './bookingTerms.js';
import { requireOwnBooking } from './requireOwnBooking.js';
import { requireRescheduleTarget } from './rescheduleRequests.js';

function assertDepositCovered({ totalEgp, depositEgp }) {
  if (totalEgp >= depositEgp) return;
  throw new RefusalError('total_below_deposit', `totalEgp (${totalEgp}) is below depositEgp (${depositEgp})`);
}

function buildRequest({ booking, slot, offer, totalEgp, now }) {
  return {
    bookingId: booking.id,
    riderId: booking.riderId,
    providerId: booking.providerId,
    riderName: booking.riderName,
    riders: booking.riders,
    status: 'pending',
    oldStart: booking.start,
    newSlotId: slot.id,
    newStart: slot.start,
    newOfferTitle: offer.title,
    newTotalEgp: totalEgp,
    createdAt: now,
    expiresAt: getRescheduleExpiry(booking, now),
  };
}

export function requestReschedule(dependencies, { bookingId, newSlotId, expectedTotalEgp }, caller) {
  const { db, clock } = dependencies;
  return db.runTransaction(async (transaction) => {
    const booking = await requireOwnBooking(dependencies, { bookingId, caller }, transaction);
    const now = clock.getNow();
    const transition = { booking, action: 'requestReschedule', role: caller.role };
    assertActionAllowed({ ...transition, now });

    const { slot, offer } = await requireRescheduleTarget(dependencies, transaction, { booking, newSlotId });
    const { totalEgp, depositEgp } = getRescheduledPrice({ booking, offer });
    assertDepositCovered({ totalEgp, depositEgp });
    assertExpectedTotal({ expectedTotalEgp, totalEgp });

    const reference = db.collection('rescheduleRequests').doc();
    transaction.create(reference, buildRequest({ booking, slot, offer, totalEgp, now }));
    applyTransition(dependencies, transaction, { ...transition, fields: { pendingRescheduleRequestId: reference.id } });
    addBookingNotice(dependencies, transaction, {
      booking,
      recipientRole: 'pro',
      kind: 'reschedule_requested',
      values: { newStart: slot.start },
    });
    return { rescheduleRequestId: reference.id };
  });
}
