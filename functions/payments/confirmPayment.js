import { requireOwnBooking } from '../bookings/requireOwnBooking.js';
import { readBookingPayments } from './paymentRecords.js';
import { syncBookingPayments } from './syncPayment.js';

function getPaymentStatus(payments) {
  if (payments.some(({ status }) => status === 'succeeded')) return 'succeeded';
  return payments.at(-1)?.status ?? null;
}

/** Safe to poll. `paymentStatus` is that of the latest attempt, unless one has succeeded; null before the first. */
export async function confirmPayment(dependencies, { bookingId }, caller) {
  await requireOwnBooking(dependencies, { bookingId, caller });
  await syncBookingPayments(dependencies, bookingId);

  // In this order, a succeeded payment is never reported with the booking's status from before it.
  const payments = await readBookingPayments(dependencies, bookingId);
  const booking = await requireOwnBooking(dependencies, { bookingId, caller });
  return { bookingStatus: booking.status, paymentStatus: getPaymentStatus(payments) };
}
