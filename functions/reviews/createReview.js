import { applyTransition } from '../bookings/applyTransition.js';
import { requireOwnBooking } from '../bookings/requireOwnBooking.js';
import { getFirstName } from '../domain/normalization.js';
import { addToRating } from '../domain/ratings.js';
import { addBookingNotice } from '../notices/addNotice.js';
import { readDocument } from '../runtime/documents.js';
import { RefusalError } from '../runtime/RefusalError.js';

export function createReview(dependencies, { bookingId, stars, text }, caller) {
  const { db, clock } = dependencies;
  return db.runTransaction(async (transaction) => {
    const booking = await requireOwnBooking(dependencies, { bookingId, caller }, transaction);
    const { providerId, riderId } = booking;
    if (!providerId) throw new RefusalError('provider_deleted', `booking "${bookingId}" has no providerId`);
    const providerReference = db.doc(`providers/${providerId}`);
    const provider = await readDocument(providerReference, transaction);

    applyTransition(dependencies, transaction, {
      booking,
      action: 'review',
      role: caller.role,
      fields: { isReviewed: true },
    });
    transaction.create(db.doc(`reviews/${bookingId}`), {
      bookingId,
      providerId,
      riderId,
      riderFirstName: getFirstName(caller.user.name),
      stars,
      text,
      reply: null,
      repliedAt: null,
      createdAt: clock.getNow(),
    });
    transaction.update(providerReference, addToRating(provider, stars));
    addBookingNotice(dependencies, transaction, {
      booking,
      recipientRole: 'pro',
      kind: 'review_received',
      values: { stars },
    });
  });
}
