import { FieldValue } from 'firebase-admin/firestore';

import { readDocuments } from '../runtime/documents.js';
import { readBookingPayments } from './paymentRecords.js';

export function readBookingRefunds({ db }, bookingId, transaction) {
  return readDocuments(db.collection('refunds').where('bookingId', '==', bookingId), transaction);
}

/** Returns the `payment` that confirmed `booking`, and its amount minus pending and issued refunds. */
export async function readDeposit(dependencies, transaction, booking) {
  const [payments, refunds] = await Promise.all([
    readBookingPayments(dependencies, booking.id, transaction),
    readBookingRefunds(dependencies, booking.id, transaction),
  ]);
  const payment = payments.find(
    ({ status, paymentRef }) => status === 'succeeded' && paymentRef === booking.paymentRef,
  );
  if (!payment) return { payment: null, refundableEgp: 0 };

  const refundableEgp = refunds
    .filter(({ paymentId }) => paymentId === payment.id)
    .reduce((remainingEgp, { amountEgp }) => remainingEgp - amountEgp, payment.amountEgp);
  return { payment, refundableEgp };
}

/** Records a pending refund, unless `amountEgp` is 0. Call `tryIssueRefunds` after the commit. */
export function addRefund({ db, clock }, transaction, { booking, payment, amountEgp }) {
  if (amountEgp === 0) return;
  transaction.create(db.collection('refunds').doc(), {
    bookingId: booking.id,
    riderId: booking.riderId,
    paymentId: payment.id,
    paymentRef: payment.paymentRef,
    amountEgp,
    status: 'pending',
    refundRef: null,
    failureCount: 0,
    createdAt: clock.getNow(),
  });
  transaction.update(db.doc(`bookings/${booking.id}`), {
    refundEgp: FieldValue.increment(amountEgp),
    refundStatus: 'pending',
  });
}
