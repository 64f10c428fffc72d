import { addBookingNotice } from '../notices/addNotice.js';
import { closeRequest, requirePendingRequest } from './rescheduleRequests.js';

export function declineReschedule(dependencies, { rescheduleRequestId }, caller) {
  return dependencies.db.runTransaction(async (transaction) => {
    const { request, booking } = await requirePendingRequest(dependencies, transaction, {
      rescheduleRequestId,
      caller,
    });
    closeRequest(dependencies, transaction, { request, status: 'declined' });
    addBookingNotice(dependencies, transaction, { booking, recipientRole: 'rider', kind: 'reschedule_declined' });
  });
}
