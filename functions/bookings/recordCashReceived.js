import { applyTransition } from './applyTransition.js';
import { requireOwnBooking } from './requireOwnBooking.js';

export function recordCashReceived(dependencies, { bookingId }, caller) {
  return dependencies.db.runTransaction(async (transaction) => {
    const booking = await requireOwnBooking(dependencies, { bookingId, caller }, transaction);
    const fields = { cashReceived: true };
    applyTransition(dependencies, transaction, { booking, action: 'recordCash', role: caller.role, fields });
  });
}
