import { addBookingNotice } from '../notices/addNotice.js';
import { applyTransition } from './applyTransition.js';
import { requireOwnBooking } from './requireOwnBooking.js';

export function recordAttendance(dependencies, { bookingId, attended }, caller) {
  return dependencies.db.runTransaction(async (transaction) => {
    const booking = await requireOwnBooking(dependencies, { bookingId, caller }, transaction);
    const action = attended ? 'recordAttendance' : 'recordNoShow';
    applyTransition(dependencies, transaction, { booking, action, role: caller.role });
    if (!attended) {
      addBookingNotice(dependencies, transaction, { booking, recipientRole: 'rider', kind: 'no_show_recorded' });
    }
  });
}
