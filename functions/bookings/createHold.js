import { createHash } from 'node:crypto';

import { getHoldExpiry } from '../domain/bookingDeadlines.js';
import { MAX_LIVE_HOLDS } from '../domain/limits.js';
import { getPriceSplit } from '../domain/pricing.js';
import { requireActiveUser } from '../runtime/authorizeCaller.js';
import { readDocumentBatch, readDocuments } from '../runtime/documents.js';
import { RefusalError } from '../runtime/RefusalError.js';
import { assertExpectedPolicy, assertExpectedTotal, getSessionFields } from './bookingTerms.js';
import { assertSlotOpen, readSlotContext } from './slotAvailability.js';
import { updateSeats } from './updateSeats.js';

const INITIAL_STATE = {
  status: 'held',
  confirmedAt: null,
  checkedInAt: null,
  paymentRef: null,
  paymentMethod: null,
  chatClosesAt: null,
  reminderAt: null,
  cancelReason: null,
  refundEgp: 0,
  refundStatus: null,
  pendingRescheduleRequestId: null,
  cashReceived: false,
  isReviewed: false,
  isProviderRejected: false,
};

/** A repeated request addresses the same document. The hash keeps the uid out of a record that outlives the account. */
function getBookingId(riderId, requestId) {
  return createHash('sha256').update(`${riderId}/${requestId}`).digest('hex').slice(0, 24);
}

function buildHold({ slot, offer, provider, rider, riders, now }) {
  return {
    ...INITIAL_STATE,
    ...getSessionFields({ slot, offer }),
    ...getPriceSplit({ priceEgp: offer.priceEgp, riders }),
    riders,
    priceEgp: offer.priceEgp,
    policy: offer.policy,
    providerId: provider.id,
    providerName: provider.displayName,
    riderId: rider.id,
    riderName: rider.name,
    createdAt: now,
    holdExpiresAt: getHoldExpiry(now),
  };
}

function assertBelowHoldLimit(holds, now) {
  const liveHoldCount = holds.filter(({ holdExpiresAt }) => now < holdExpiresAt).length;
  if (liveHoldCount < MAX_LIVE_HOLDS) return;
  const message = `the caller has ${liveHoldCount} live holds and the limit is ${MAX_LIVE_HOLDS}`;
  throw new RefusalError('too_many_holds', message, { limit: MAX_LIVE_HOLDS });
}

/** The new booking fires `syncBookingListings`, which updates search. */
export async function createHold(dependencies, input, caller) {
  const { db, clock } = dependencies;
  const { requestId, slotId, riders, expectedTotalEgp, expectedPolicy } = input;
  const reference = db.doc(`bookings/${getBookingId(caller.uid, requestId)}`);
  const holdsQuery = db.collection('bookings').where('riderId', '==', caller.uid).where('status', '==', 'held');

  await db.runTransaction(async (transaction) => {
    const [existingBooking, slot] = await readDocumentBatch([reference, db.doc(`slots/${slotId}`)], transaction);
    if (existingBooking) return;
    if (!slot) throw new RefusalError('not_found', `slotId "${slotId}" does not exist`);

    const [context, holds, rider] = await Promise.all([
      readSlotContext(dependencies, transaction, slot),
      readDocuments(holdsQuery, transaction),
      requireActiveUser(dependencies, transaction, caller.uid),
    ]);
    const now = clock.getNow();
    assertSlotOpen({ ...context, riders, now });
    assertBelowHoldLimit(holds, now);

    const hold = buildHold({ ...context, rider, riders, now });
    assertExpectedTotal({ expectedTotalEgp, totalEgp: hold.totalEgp });
    assertExpectedPolicy({ expectedPolicy, policy: hold.policy });
    transaction.create(reference, hold);
    updateSeats(db, transaction, { before: null, after: hold });
  });
  return { bookingId: reference.id };
}
