import { readListings, removeListings } from '../listings/listingDocuments.js';

/** An unverified provider outside the review queue cannot be found, booked or verified again. */
async function withdrawProvider(dependencies, transaction, providerId) {
  removeListings(dependencies, transaction, await readListings(dependencies, transaction, providerId));
  transaction.update(dependencies.db.doc(`providers/${providerId}`), {
    verificationStatus: 'none',
    reviewRequestedAt: null,
    ticked: false,
  });
}

/** Locks the account against writes. `processDeletions` cancels its bookings and erases its data. */
export function requestDeletion(dependencies, _input, { uid, role }) {
  const { db, clock } = dependencies;
  return db.runTransaction(async (transaction) => {
    if (role === 'pro') await withdrawProvider(dependencies, transaction, uid);
    transaction.update(db.doc(`users/${uid}`), { deletionRequestedAt: clock.getNow() });
  });
}
