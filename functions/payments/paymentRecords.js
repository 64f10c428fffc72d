import * as logger from 'firebase-functions/logger';

import { readDocument, readDocuments } from '../runtime/documents.js';
import { RefusalError } from '../runtime/RefusalError.js';

export const SETTLED_FIELDS = { nextCheckAt: null, walletChecksum: null };

/** Returns the payments of a booking, oldest first. Reads inside `transaction` if one is given. */
export async function readBookingPayments({ db }, bookingId, transaction) {
  const payments = await readDocuments(db.collection('payments').where('bookingId', '==', bookingId), transaction);
  return payments.sort((first, second) => first.attemptNumber - second.attemptNumber);
}

/** Writes `fields` unless a concurrent call has already recorded the payment's result. */
export function updatePendingPayment({ db }, paymentId, fields) {
  const reference = db.doc(`payments/${paymentId}`);
  return db.runTransaction(async (transaction) => {
    const { status } = await readDocument(reference, transaction);
    if (status === 'pending') transaction.update(reference, fields);
  });
}

export function recordPaymentFailure(dependencies, paymentId) {
  return updatePendingPayment(dependencies, paymentId, { ...SETTLED_FIELDS, status: 'failed' });
}

/** Logs an adapter's error, which may hold vendor details, and refuses with a reason that the app can translate. */
export function refuseGatewayError(error) {
  if (error instanceof RefusalError) throw error;
  logger.error('PaymentGateway call failed', error);
  throw new RefusalError('gateway_unavailable', 'the PaymentGateway call failed and can be retried');
}

/**
 * Creates the recorded `payment` at the gateway, and stores and returns `{ paymentRef, checkoutUrl }`. The record's id
 * is the idempotency key, so a repeated call returns the first result.
 */
export async function submitPayment(dependencies, payment, walletPhone) {
  const { db, paymentGateway } = dependencies;
  const { id, amountEgp, method, expiresAt } = payment;
  const { paymentRef, checkoutUrl = null } = await paymentGateway
    .createPayment({ idempotencyKey: id, amountEgp, method, walletPhone, expiresAt })
    .catch(async (error) => {
      // After any other error the payment may exist at the gateway, so it stays pending.
      if (error.details?.reason === 'service_not_configured') await recordPaymentFailure(dependencies, id);
      return refuseGatewayError(error);
    });
  await db.doc(`payments/${id}`).update({ paymentRef, checkoutUrl });
  return { paymentRef, checkoutUrl };
}
