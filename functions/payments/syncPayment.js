import { addSeconds } from 'date-fns/addSeconds';

import { applyTransition } from '../bookings/applyTransition.js';
import { confirmBooking, readConfirmationRefusalReason } from '../bookings/confirmBooking.js';
import { refreshBookingListings } from '../bookings/refreshBookingListings.js';
import { addBookingNotice } from '../notices/addNotice.js';
import { readDocument } from '../runtime/documents.js';
import { tryIssueRefunds } from './issueRefund.js';
import {
  readBookingPayments,
  recordPaymentFailure,
  refuseGatewayError,
  SETTLED_FIELDS,
  submitPayment,
} from './paymentRecords.js';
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

/** Refunds a payment that cannot confirm its booking, and ends the hold if there is one. */
function returnPayment(dependencies, transaction, { booking, payment }) {
  addRefund(dependencies, transaction, { booking, payment, amountEgp: payment.amountEgp });
  const values = { refundEgp: payment.amountEgp };
  addBookingNotice(dependencies, transaction, { booking, recipientRole: 'rider', kind: 'payment_returned', values });
  if (booking.status === 'held') {
    applyTransition(dependencies, transaction, { booking, action: 'releaseHold', role: 'system' });
  }
}

/** Records a captured payment, once. In the same commit it either confirms its booking or is refunded in full. */
async function recordPaymentSuccess(dependencies, paymentId, { amountEgp, paidAt }) {
  const { db, clock } = dependencies;
  const reference = db.doc(`payments/${paymentId}`);

  const refundedBooking = await db.runTransaction(async (transaction) => {
    const record = await readDocument(reference, transaction);
    if (record.status !== 'pending') return null;

    const payment = { ...record, amountEgp, paidAt: paidAt ?? clock.getNow() };
    const booking = await readDocument(db.doc(`bookings/${payment.bookingId}`), transaction);
    const isConfirmable = await canConfirm(dependencies, transaction, { booking, payment });
    if (isConfirmable) await confirmBooking(dependencies, transaction, { booking, payment });
    else returnPayment(dependencies, transaction, { booking, payment });
    transaction.update(reference, { ...SETTLED_FIELDS, status: 'succeeded', amountEgp });
    return isConfirmable ? null : booking;
  });

  if (!refundedBooking) return;
  await tryIssueRefunds(dependencies, refundedBooking.id);
  await refreshBookingListings(dependencies, refundedBooking);
}

/** Asks the gateway about a pending `payment`, acts on the answer and returns its status. */
export async function syncPayment(dependencies, payment) {
  const { clock, paymentGateway } = dependencies;
  if (isSubmissionInProgress(payment, clock.getNow())) return 'pending';

  // A crash or a lost reply leaves no paymentRef. Submitting the same idempotency key again recovers it.
  const { paymentRef } = payment.paymentRef ? payment : await submitPayment(dependencies, payment);
  const result = await paymentGateway.getPayment(paymentRef).catch(refuseGatewayError);
  if (result.status === 'succeeded') await recordPaymentSuccess(dependencies, payment.id, result);
  if (result.status === 'failed') await recordPaymentFailure(dependencies, payment.id);
  return result.status;
}

export async function syncBookingPayments(dependencies, bookingId) {
  const payments = await readBookingPayments(dependencies, bookingId);
  for (const payment of payments.filter(({ status }) => status === 'pending')) await syncPayment(dependencies, payment);
}
