import { tryIssueRefunds } from '../payments/issueRefund.js';
import { readDeposit } from '../payments/refundRecords.js';
import { requireDocument } from '../runtime/documents.js';
import { applyCancellation } from './applyCancellation.js';

/**
 * Runs `applyCancellation` in a transaction of its own, then sends the refund to the gateway. It is safe to repeat.
 * `now` is the instant at which deadlines and the policy are evaluated. The caller refreshes the listings.
 */
export async function cancelAndRefund(
  dependencies,
  { bookingId, role, cancelReason, now = dependencies.clock.getNow() },
) {
  const { db } = dependencies;
  const cancellation = await db.runTransaction(async (transaction) => {
    const booking = await requireDocument(db.doc(`bookings/${bookingId}`), transaction);
    const deposit = await readDeposit(dependencies, transaction, booking);
    return applyCancellation(dependencies, transaction, { booking, deposit, role, cancelReason, now });
  });
  await tryIssueRefunds(dependencies, bookingId);
  return cancellation;
}
