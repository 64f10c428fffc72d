import { canRejectProvider, getRejectedProviderFields } from '../domain/verification.js';
import { readListings, removeListings } from '../listings/listingDocuments.js';
import { addBookingNotice } from '../notices/addNotice.js';
import { requireActiveUser } from '../runtime/authorizeCaller.js';
import { readDocument, readDocuments } from '../runtime/documents.js';
import { RefusalError } from '../runtime/RefusalError.js';
import { recordDecision } from './recordDecision.js';

function readUpcomingBookings({ db, clock }, transaction, providerId) {
  const query = db
    .collection('bookings')
    .where('providerId', '==', providerId)
    .where('status', '==', 'confirmed')
    .where('start', '>=', clock.getNow());
  return readDocuments(query, transaction);
}

/**
 * Rejects a pending or verified provider inside `transaction`, and returns whether it did. It reads and then writes,
 * so call it after the transaction's other reads and before its other writes.
 */
export async function applyProviderRejection(dependencies, transaction, { providerId, verifierId, reason }) {
  const { db } = dependencies;
  const providerReference = db.doc(`providers/${providerId}`);
  const provider = await readDocument(providerReference, transaction);
  if (!provider || !canRejectProvider(provider)) return false;

  const listings = await readListings(dependencies, transaction, providerId);
  const bookings = await readUpcomingBookings(dependencies, transaction, providerId);

  transaction.update(providerReference, getRejectedProviderFields(reason));
  removeListings(dependencies, transaction, listings);
  recordDecision(dependencies, transaction, { providerId, verifierId, action: 'verification_rejected', reason });
  for (const booking of bookings.filter(({ isProviderRejected }) => !isProviderRejected)) {
    transaction.update(db.doc(`bookings/${booking.id}`), { isProviderRejected: true });
    addBookingNotice(dependencies, transaction, { booking, recipientRole: 'rider', kind: 'provider_rejected' });
  }
  return true;
}

export async function rejectProvider(dependencies, { providerId, reason }, caller) {
  const isRejected = await dependencies.db.runTransaction(async (transaction) => {
    await requireActiveUser(dependencies, transaction, caller.uid);
    return applyProviderRejection(dependencies, transaction, { providerId, verifierId: caller.uid, reason });
  });
  if (!isRejected) {
    throw new RefusalError('provider_not_rejectable', `providerId "${providerId}" is neither pending nor verified`);
  }
}
