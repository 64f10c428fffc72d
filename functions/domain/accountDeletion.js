import { CANCEL_ACTIONS, getActionRefusalReason } from './bookingTransitions.js';
import { getCancellationRefund } from './refunds.js';

/**
 * Returns the `{ refundPercent, refundEgp }` with which `booking` is cancelled when its rider or provider (`role`)
 * requests deletion at `now`, or null if the booking is over or can no longer be cancelled.
 */
export function getDeletionRefund({ booking, role, now }) {
  if (now >= booking.end || getActionRefusalReason({ action: CANCEL_ACTIONS[role], booking, role, now })) return null;
  return getCancellationRefund({ booking, role, now });
}
