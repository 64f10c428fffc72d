// Every write to `listings` is here, so that `spots.providerCount` changes in the same commit.
import { isDeepStrictEqual } from 'node:util';

import { FieldValue } from 'firebase-admin/firestore';

import { readDocuments } from '../runtime/documents.js';

function incrementProviderCount({ db }, transaction, { spotCode, increment }) {
  transaction.set(db.doc(`spots/${spotCode}`), { providerCount: FieldValue.increment(increment) }, { merge: true });
}

export function readListings({ db }, transaction, providerId) {
  return readDocuments(db.collection('listings').where('providerId', '==', providerId), transaction);
}

/** Deletes `listings`, which `readListings` returned in the same `transaction`. */
export function removeListings(dependencies, transaction, listings) {
  for (const { id, spotCode } of listings) {
    transaction.delete(dependencies.db.doc(`listings/${id}`));
    incrementProviderCount(dependencies, transaction, { spotCode, increment: -1 });
  }
}

/** Replaces one provider's `storedListings` with `listings`, writing only the documents that differ. */
export function replaceListings(dependencies, transaction, { storedListings, listings }) {
  const obsoleteListings = storedListings.filter(({ id }) => !listings.some((listing) => listing.id === id));
  removeListings(dependencies, transaction, obsoleteListings);

  for (const listing of listings) {
    const { id, ...fields } = listing;
    const storedListing = storedListings.find((candidate) => candidate.id === id);
    if (!storedListing) incrementProviderCount(dependencies, transaction, { spotCode: listing.spotCode, increment: 1 });
    if (!isDeepStrictEqual(listing, storedListing)) transaction.set(dependencies.db.doc(`listings/${id}`), fields);
  }
}
