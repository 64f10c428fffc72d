import { createHash } from 'node:crypto';

import { assertActionAllowed } from '../bookings/applyTransition.js';
import { readConfirmationRefusalReason } from '../bookings/confirmBooking.js';
import { requireOwnBooking } from '../bookings/requireOwnBooking.js';
import { RefusalError } from '../runtime/RefusalError.js';
import { readBookingPayments, submitPayment } from './paymentRecords.js';
import { syncBookingPayments } from './syncPayment.js';

const MAX_PAYMENT_ATTEMPTS = 10;

/** Tells a retry from a corrected number. Thousands of numbers share each 16-bit value, so it identifies none. */
function getWalletChecksum(bookingId, walletPhone) {
  return createHash('sha256').update(`${bookingId}/${walletPhone}`).digest().readUInt16BE();
}

function isResumable(payment, { method, walletChecksum }) {
  return payment?.status === 'pending' && payment.method === method && payment.walletChecksum === walletChecksum;
}

async function assertPayable(dependencies, transaction, { booking, role }) {
  if (booking.status === 'confirmed') throw new RefusalError('already_paid', `booking "${booking.id}" is confirmed`);
  assertActionAllowed({ booking, action: 'pay', role, now: dependencies.clock.getNow() });

  const reason = await readConfirmationRefusalReason(dependencies, transaction, booking);
  if (reason) throw new RefusalError(reason, `booking "${booking.id}" can no longer be confirmed: ${reason}`);
}

function addPayment({ db, clock }, transaction, { booking, method, walletChecksum, attemptNumber }) {
  if (attemptNumber > MAX_PAYMENT_ATTEMPTS) {
    const message = `booking "${booking.id}" reached the limit of ${MAX_PAYMENT_ATTEMPTS} payment attempts`;
    throw new RefusalError('too_many_payment_attempts', message, { limit: MAX_PAYMENT_ATTEMPTS });
  }
  const now = clock.getNow();
  const reference = db.doc(`payments/${booking.id}_${attemptNumber}`);
  const fields = {
    bookingId: booking.id,
    riderId: booking.riderId,
    amountEgp: booking.depositEgp,
    method,
    walletChecksum,
    attemptNumber,
    status: 'pending',
    paymentRef: null,
    checkoutUrl: null,
    createdAt: now,
    expiresAt: booking.holdExpiresAt,
    nextCheckAt: now,
  };
  transaction.create(reference, fields);
  return { id: reference.id, ...fields };
}

/** Resumes the latest attempt if it is pending with the same method and wallet number, or starts a new one. */
export async function startPayment(dependencies, { bookingId, method, walletPhone }, caller) {
  await requireOwnBooking(dependencies, { bookingId, caller });
  // The app may not have seen the result of an earlier attempt.
  await syncBookingPayments(dependencies, bookingId);

  const walletChecksum = method === 'wallet' ? getWalletChecksum(bookingId, walletPhone) : null;
  const payment = await dependencies.db.runTransaction(async (transaction) => {
    const booking = await requireOwnBooking(dependencies, { bookingId, caller }, transaction);
    await assertPayable(dependencies, transaction, { booking, role: caller.role });
    const payments = await readBookingPayments(dependencies, bookingId, transaction);
    const latestPayment = payments.at(-1);
    if (isResumable(latestPayment, { method, walletChecksum })) return latestPayment;

    const attemptNumber = payments.length + 1;
    return addPayment(dependencies, transaction, { booking, method, walletChecksum, attemptNumber });
  });

  const { paymentRef, checkoutUrl } = payment.paymentRef
    ? payment
    : await submitPayment(dependencies, payment, walletPhone);
  return checkoutUrl ? { paymentRef, checkoutUrl } : { paymentRef };
}
