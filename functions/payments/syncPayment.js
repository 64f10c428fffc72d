import { addSeconds } from 'date-fns/addSeconds';

import { confirmBooking, readConfirmationRefusalReason } from '../bookings/confirmBooking.js';
import { addBookingNotice } from '../notices/addNotice.js';
import { readDocument } from '../runtime/documents.js';
import { tryIssueRefunds } from './issueRefund.js';
import { readBookingPayments, refuseGatewayError, submitPayment } from './paymentRecords.js';
import { addRefund } from './refundRecords.js';

/** The default timeout of a callable, and so the longest that `startPayment` can wait for the gateway. */
const SUBMISSION_TIMEOUT_SECONDS = 60;

function isSubmissionInProgress({ paymentRef, createdAt, expiresAt }, now) {
  return !paymentRef && now < expiresAt && now < addSeconds(createdAt, SUBMISSION_TIMEOUT_SECONDS);
}

async function canConfirm(dependencies, transaction, { booking, payment }) {
  const isPaidInTime = booking.status === 'held' && payment.paidAt <= booking.holdExpiresAt;
  if (!isPaidInTime || payment.amountEgp !== booking.depositEgp) return false;
  return !(await readConfirmationRefusalReason(dependencies, transaction, booking));
}

/** Every captured payment either confirms its booking or is refunded in full. */
async function allocatePayment(dependencies, transaction, payment) {
  const booking = await readDocument(dependencies.db.doc(`bookings/${payment.bookingId}`), transaction);
  if (await canConfirm(dependencies, transaction, { booking, payment })) {
    await confirmBooking(dependencies, transaction, { booking, payment });
    return;
  }
  addRefund(dependencies, transaction, { booking, payment, amountEgp: payment.amountEgp });
  const values = { refundEgp: payment.amountEgp };
  addBookingNotice(dependencies, transaction, { booking, recipientRole: 'rider', kind: 'payment_returned', values });
}

/** Records the gateway's final result for a payment, once, together with its effect on the booking. */
export function recordPaymentResult(dependencies, paymentId, { status, amountEgp, paidAt }) {
  const { db, clock } = dependencies;
  const reference = db.doc(`payments/${paymentId}`);
  return db.runTransaction(async (transaction) => {
    const payment = await readDocument(reference, transaction);
    if (payment.status !== 'pending') return;

    if (status === 'succeeded') {
      await allocatePayment(dependencies, transaction, { ...payment, amountEgp, paidAt: paidAt ?? clock.getNow() });
    }
    transaction.update(reference, { status, amountEgp, nextCheckAt: null, walletChecksum: null });
  });
}

/** Asks the gateway about a pending `payment`, acts on the answer and returns its status. */
export async function syncPayment(dependencies, payment) {
  const { clock, paymentGateway } = dependencies;
  if (isSubmissionInProgress(payment, clock.getNow())) return 'pending';

  // A crash or a lost reply leaves no paymentRef. Submitting the same idempotency key again recovers it.
  const { paymentRef } = payment.paymentRef ? payment : await submitPayment(dependencies, payment);
  const result = await paymentGateway.getPayment(paymentRef).catch(refuseGatewayError);
  if (result.status !== 'pending') await recordPaymentResult(dependencies, payment.id, result);
  if (result.status === 'succeeded') await tryIssueRefunds(dependencies, payment.bookingId);
  return result.status;
}

export async function syncBookingPayments(dependencies, bookingId) {
  const payments = await readBookingPayments(dependencies, bookingId);
  for (const payment of payments.filter(({ status }) => status === 'pending')) await syncPayment(dependencies, payment);
}
