import { syncBookingPayments } from '../payments/syncPayment.js';
import { endHold } from './endHold.js';
import { requireOwnBooking } from './requireOwnBooking.js';

/** Asks the gateway first, so a rider who has already paid gets `bookingStatus: 'confirmed'` and keeps the seats. */
export async function releaseHold(dependencies, { bookingId }, caller) {
  await requireOwnBooking(dependencies, { bookingId, caller });
  await syncBookingPayments(dependencies, bookingId);
  return { bookingStatus: await endHold(dependencies, { bookingId, role: caller.role }) };
}
