import { SEAT_OCCUPYING_STATUSES } from '../domain/bookingTransitions.js';
import { refreshListings } from '../listings/refreshListings.js';
import { tryIssueRefunds } from '../payments/issueRefund.js';
import { readDocuments, requireDocument } from '../runtime/documents.js';
import { applyCancellations } from './applyCancellation.js';

/** Closes the slot and cancels its bookings in one commit, so no hold or move can enter in between. Returns their ids. */
function closeSlot(dependencies, slotId) {
  const { db, clock } = dependencies;
  const reference = db.doc(`slots/${slotId}`);
  const bookingsQuery = db
    .collection('bookings')
    .where('slotId', '==', slotId)
    .where('status', 'in', SEAT_OCCUPYING_STATUSES);

  return db.runTransaction(async (transaction) => {
    const slot = await requireDocument(reference, transaction);
    const bookings = slot.booked > 0 ? await readDocuments(bookingsQuery, transaction) : [];
    const now = clock.getNow();
    await applyCancellations(dependencies, transaction, { bookings, role: 'pro', cancelReason: 'weather', now });
    transaction.update(reference, { closedAt: slot.closedAt ?? now });
    return bookings.map(({ id }) => id);
  });
}

/** Safe to repeat after a partial failure. Every slot closes before the gateway, which may be slow, is called. */
export async function declareBadWeather(dependencies, { slotIds }, { uid: providerId }) {
  const slots = await Promise.all(
    [...new Set(slotIds)].map((slotId) =>
      requireDocument(dependencies.db.doc(`slots/${slotId}`), null, { providerId }),
    ),
  );

  const bookingIds = [];
  try {
    for (const slot of slots) bookingIds.push(...(await closeSlot(dependencies, slot.id)));
  } finally {
    await refreshListings(dependencies, { providerId, dates: slots.map(({ date }) => date) });
  }
  for (const bookingId of bookingIds) await tryIssueRefunds(dependencies, bookingId);
}
