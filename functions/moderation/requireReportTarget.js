import { assertActionAllowed } from '../bookings/applyTransition.js';
import { requireOwnBooking } from '../bookings/requireOwnBooking.js';
import { requireDocument } from '../runtime/documents.js';
import { RefusalError } from '../runtime/RefusalError.js';

function assertOtherAuthor(authorId, { uid }) {
  if (authorId === uid) throw new RefusalError('own_content', `user "${uid}" is the author of the reported item`);
}

async function requireProviderTarget({ db }, transaction, { targetId, caller }) {
  assertOtherAuthor(targetId, caller);
  const expectedFields = caller.role === 'verifier' ? {} : { verificationStatus: 'verified' };
  const provider = await requireDocument(db.doc(`providers/${targetId}`), transaction, expectedFields);
  const { displayName, bio, photoUrl, coverUrl } = provider;
  return {
    reportedUserId: targetId,
    providerId: targetId,
    content: { authorName: displayName, text: bio, photoUrl, coverUrl },
  };
}

/** A rider can report their own review only for the provider's reply to it. */
async function requireReviewTarget({ db }, transaction, { targetId, caller }) {
  const review = await requireDocument(db.doc(`reviews/${targetId}`), transaction);
  const { riderId, providerId, riderFirstName, text, stars, reply } = review;
  if (!reply) assertOtherAuthor(riderId, caller);
  return { reportedUserId: riderId, providerId, content: { authorName: riderFirstName, text, stars, reply } };
}

async function requireMessageTarget(dependencies, transaction, { targetId, caller }) {
  const { bookingId, senderId, text } = await requireDocument(dependencies.db.doc(`messages/${targetId}`), transaction);
  const booking = await requireOwnBooking(dependencies, { bookingId, caller }, transaction);
  assertOtherAuthor(senderId, caller);

  const isFromProvider = senderId === booking.providerId;
  return {
    reportedUserId: senderId,
    providerId: isFromProvider ? senderId : null,
    content: { authorName: isFromProvider ? booking.providerName : booking.riderName, text },
  };
}

async function requireBookingTarget(dependencies, transaction, { targetId, caller }) {
  const booking = await requireOwnBooking(dependencies, { bookingId: targetId, caller }, transaction);
  assertActionAllowed({ booking, action: 'reportProblem', role: caller.role, now: dependencies.clock.getNow() });

  const { providerId, providerName, offerTitle, start, status, depositEgp, refundEgp } = booking;
  return {
    reportedUserId: providerId,
    providerId,
    content: { authorName: providerName, text: offerTitle, start: start.toISOString(), status, depositEgp, refundEgp },
  };
}

const TARGET_READERS = {
  provider: requireProviderTarget,
  review: requireReviewTarget,
  message: requireMessageTarget,
  booking: requireBookingTarget,
};

/**
 * Returns the report's `{ reportedUserId, providerId, content }`, or refuses if `caller` cannot see the target.
 * Verifiers cannot read chats or bookings, so `content` is all that they see of one.
 */
export function requireReportTarget(dependencies, transaction, { targetType, targetId, caller }) {
  return TARGET_READERS[targetType](dependencies, transaction, { targetId, caller });
}
