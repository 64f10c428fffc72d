import * as logger from 'firebase-functions/logger';

import { addBookingNotice } from '../notices/addNotice.js';
import { readDocument } from '../runtime/documents.js';
import { readBookingRefunds } from './refundRecords.js';

/** The key changes only after a definite failure. After an error the refund may exist, so the key is reused. */
function getIdempotencyKey({ id, failureCount }) {
  return failureCount === 0 ? id : `${id}_${failureCount}`;
}

function recordRefundResult(dependencies, { refund, refundRef, status }) {
  const { db } = dependencies;
  const reference = db.doc(`refunds/${refund.id}`);
  const bookingReference = db.doc(`bookings/${refund.bookingId}`);

  return db.runTransaction(async (transaction) => {
    const booking = await readDocument(bookingReference, transaction);
    const refunds = await readBookingRefunds(dependencies, booking.id, transaction);
    const pendingKeys = refunds.filter((other) => other.status === 'pending').map(getIdempotencyKey);
    // A concurrent run has already recorded the result of this attempt.
    if (!pendingKeys.includes(getIdempotencyKey(refund))) return;

    if (status === 'failed') {
      transaction.update(reference, { refundRef: null, failureCount: refund.failureCount + 1 });
    } else if (status === 'pending') {
      transaction.update(reference, { refundRef });
    } else {
      transaction.update(reference, { refundRef, status: 'issued' });
      if (pendingKeys.length === 1) transaction.update(bookingReference, { refundStatus: 'issued' });
      const values = { refundEgp: refund.amountEgp };
      addBookingNotice(dependencies, transaction, { booking, recipientRole: 'rider', kind: 'refund_issued', values });
    }
  });
}

/** Sends a pending `refund` to the gateway and records the result. Safe to run twice or concurrently. */
export async function issueRefund(dependencies, refund) {
  const { paymentGateway } = dependencies;
  const { paymentRef, amountEgp } = refund;
  const { refundRef } = refund.refundRef
    ? refund
    : await paymentGateway.refundPayment({ idempotencyKey: getIdempotencyKey(refund), paymentRef, amountEgp });
  const { status } = await paymentGateway.getRefund(refundRef);
  await recordRefundResult(dependencies, { refund, refundRef, status });
  if (status === 'failed') throw new Error(`the gateway rejected refund "${refund.id}" (refundRef "${refundRef}")`);
}

/** Issues the pending refunds of a booking. Never throws, because `reconcilePayments` retries what stays pending. */
export async function tryIssueRefunds(dependencies, bookingId) {
  try {
    const refunds = await readBookingRefunds(dependencies, bookingId);
    for (const refund of refunds.filter(({ status }) => status === 'pending')) await issueRefund(dependencies, refund);
  } catch (error) {
    logger.warn(`a refund of booking "${bookingId}" stays pending`, error);
  }
}
