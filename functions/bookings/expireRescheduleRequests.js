import { addBookingNotice } from '../notices/addNotice.js';
import { readDocument } from '../runtime/documents.js';
import { forEachDocument } from '../runtime/forEachDocument.js';
import { closeRequest } from './rescheduleRequests.js';

function expireRequest(dependencies, rescheduleRequestId) {
  const { db } = dependencies;
  return db.runTransaction(async (transaction) => {
    const request = await readDocument(db.doc(`rescheduleRequests/${rescheduleRequestId}`), transaction);
    if (request?.status !== 'pending') return;

    const booking = await readDocument(db.doc(`bookings/${request.bookingId}`), transaction);
    closeRequest(dependencies, transaction, { request, status: 'expired' });
    addBookingNotice(dependencies, transaction, { booking, recipientRole: 'rider', kind: 'reschedule_expired' });
  });
}

export function expireRescheduleRequests(dependencies) {
  const { db, clock } = dependencies;
  const query = db
    .collection('rescheduleRequests')
    .where('status', '==', 'pending')
    .where('expiresAt', '<=', clock.getNow());
  return forEachDocument(query, ({ id }) => expireRequest(dependencies, id));
}
