import { addBookingNotice } from '../notices/addNotice.js';
import { readDocument } from '../runtime/documents.js';
import { forEachDocument } from '../runtime/forEachDocument.js';

function sendReminder(dependencies, bookingId) {
  const { db, clock } = dependencies;
  const reference = db.doc(`bookings/${bookingId}`);
  return db.runTransaction(async (transaction) => {
    const booking = await readDocument(reference, transaction);
    const now = clock.getNow();
    if (!booking.reminderAt || now < booking.reminderAt) return;

    transaction.update(reference, { reminderAt: null });
    if (!booking.providerId || now >= booking.start) return;
    const values = { meetingNote: booking.meetingPoint.note };
    addBookingNotice(dependencies, transaction, { booking, recipientRole: 'rider', kind: 'session_reminder', values });
  });
}

export function sendReminders(dependencies) {
  const { db, clock } = dependencies;
  const query = db.collection('bookings').where('reminderAt', '<=', clock.getNow());
  return forEachDocument(query, ({ id }) => sendReminder(dependencies, id));
}
