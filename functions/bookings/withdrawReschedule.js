import { closeRequest, requirePendingRequest } from './rescheduleRequests.js';

export function withdrawReschedule(dependencies, { rescheduleRequestId }, caller) {
  return dependencies.db.runTransaction(async (transaction) => {
    const { request } = await requirePendingRequest(dependencies, transaction, { rescheduleRequestId, caller });
    closeRequest(dependencies, transaction, { request, status: 'withdrawn' });
  });
}
