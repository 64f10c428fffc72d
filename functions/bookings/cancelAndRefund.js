import { tryIssueRefunds } from '../payments/issueRefund.js';
import { requireDocument } from '../runtime/documents.js';
import { applyCancellations } from './applyCancellation.js';

/**
 * Cancels a booking in a transaction of its own, then sends the refund to the gateway. It is safe to repeat. `now` is
 * the instant at which deadlines and the policy are evaluated. The caller refreshes the listings.
 */
export async function cancelAndRefund(dependencies, { bookingId, role, cancelReason, now }) {
  const { db } = dependencies;
  await db.runTransaction(async (transaction) => {
    const booking = await requireDocument(db.doc(`bookings/${bookingId}`), transaction);
    await applyCancellations(dependencies, transaction, { bookings: [booking], role, cancelReason, now });
  });
  await tryIssueRefunds(dependencies, bookingId);
}
