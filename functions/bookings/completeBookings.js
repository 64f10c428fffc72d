import { subHours } from 'date-fns/subHours';

import { COMPLETION_HOURS } from '../domain/bookingDeadlines.js';
import { getBookingActions } from '../domain/bookingTransitions.js';
import { addBookingNotice } from '../notices/addNotice.js';
import { readDocument } from '../runtime/documents.js';
import { forEachDocument } from '../runtime/forEachDocument.js';
import { applyTransition } from './applyTransition.js';

function completeBooking(dependencies, bookingId) {
  const { db, clock } = dependencies;
  return db.runTransaction(async (transaction) => {
    const booking = await readDocument(db.doc(`bookings/${bookingId}`), transaction);
    if (booking.status !== 'checked_in') return;

    const completedBooking = applyTransition(dependencies, transaction, {
      booking,
      action: 'complete',
      role: 'system',
    });
    const riderActions = getBookingActions({ booking: completedBooking, role: 'rider', now: clock.getNow() });
    if (booking.providerId && riderActions.includes('review')) {
      addBookingNotice(dependencies, transaction, { booking, recipientRole: 'rider', kind: 'review_invitation' });
    }
  });
}

export function completeBookings(dependencies) {
  const { db, clock } = dependencies;
  const latestStart = subHours(clock.getNow(), COMPLETION_HOURS);
  const query = db.collection('bookings').where('status', '==', 'checked_in').where('start', '<=', latestStart);
  return forEachDocument(query, ({ id }) => completeBooking(dependencies, id));
}
