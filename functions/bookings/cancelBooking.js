import { CANCEL_ACTIONS } from '../domain/bookingTransitions.js';
import { getCancellationRefund } from '../domain/refunds.js';
import { tryIssueRefunds } from '../payments/issueRefund.js';
import { readDeposit } from '../payments/refundRecords.js';
import { RefusalError } from '../runtime/RefusalError.js';
import { applyCancellation } from './applyCancellation.js';
import { assertActionAllowed } from './applyTransition.js';
import { refreshBookingListings } from './refreshBookingListings.js';
import { requireOwnBooking } from './requireOwnBooking.js';

const CANCEL_REASONS = { rider: 'rider', pro: 'provider' };

function assertExpectedRefund({ booking, role, now, expectedRefundEgp }) {
  const { refundEgp } = getCancellationRefund({ booking, role, now });
  if (expectedRefundEgp === refundEgp) return;
  const message = `expectedRefundEgp (${expectedRefundEgp}) differs from refundEgp (${refundEgp})`;
  throw new RefusalError('refund_changed', message, { refundEgp });
}

export async function cancelBooking(dependencies, { bookingId, expectedRefundEgp }, caller) {
  const { db, clock } = dependencies;
  const { role } = caller;

  const cancelledBooking = await db.runTransaction(async (transaction) => {
    const booking = await requireOwnBooking(dependencies, { bookingId, caller }, transaction);
    const deposit = await readDeposit(dependencies, transaction, booking);
    const now = clock.getNow();
    assertActionAllowed({ booking, action: CANCEL_ACTIONS[role], role, now });
    assertExpectedRefund({ booking, role, now, expectedRefundEgp });
    applyCancellation(dependencies, transaction, { booking, deposit, role, cancelReason: CANCEL_REASONS[role], now });
    return booking;
  });

  await Promise.all([tryIssueRefunds(dependencies, bookingId), refreshBookingListings(dependencies, cancelledBooking)]);
  return { refundEgp: expectedRefundEgp };
}
