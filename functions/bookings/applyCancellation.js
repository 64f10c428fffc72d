import { CANCEL_ACTIONS, getActionRefusalReason } from '../domain/bookingTransitions.js';
import { getCancellationRefund } from '../domain/refunds.js';
import { addBookingNotice } from '../notices/addNotice.js';
import { addRefund, readDeposit } from '../payments/refundRecords.js';
import { applyTransition } from './applyTransition.js';

function getNoticeOptions({ role, cancelReason }) {
  if (role === 'rider') return { recipientRole: 'pro', kind: 'cancelled_by_rider' };
  const kind = cancelReason === 'weather' ? 'cancelled_for_weather' : 'cancelled_by_provider';
  return { recipientRole: 'rider', kind };
}

/**
 * Cancels `booking` as `role`, with its refund record and notice, or ends it if it is a hold. `deposit` comes from
 * `readDeposit`. Only writes. A booking that `role` can no longer cancel is left unchanged.
 */
export function applyCancellation(dependencies, transaction, { booking, deposit, role, cancelReason, now }) {
  if (booking.status === 'held') {
    applyTransition(dependencies, transaction, {
      booking,
      action: 'releaseHold',
      role: 'system',
      fields: { cancelReason },
    });
    return;
  }
  const action = CANCEL_ACTIONS[role];
  if (getActionRefusalReason({ booking, action, role, now })) return;

  applyTransition(dependencies, transaction, { booking, action, role, now, fields: { cancelReason } });
  const { refundEgp } = getCancellationRefund({ booking, role, now });
  // A verifier may have refunded the deposit already.
  const amountEgp = Math.min(refundEgp, deposit.refundableEgp);
  addRefund(dependencies, transaction, { booking, payment: deposit.payment, amountEgp });
  addBookingNotice(dependencies, transaction, {
    ...getNoticeOptions({ role, cancelReason }),
    booking,
    values: { refundEgp },
  });
}

/** Runs `applyCancellation` on each of `bookings`. It reads first, so `transaction` must have no writes yet. */
export async function applyCancellations(dependencies, transaction, { bookings, role, cancelReason, now }) {
  const deposits = await Promise.all(bookings.map((booking) => readDeposit(dependencies, transaction, booking)));
  for (const [index, booking] of bookings.entries()) {
    applyCancellation(dependencies, transaction, { booking, deposit: deposits[index], role, cancelReason, now });
  }
}
