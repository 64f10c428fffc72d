import { computeListings } from './computeListings.js';
import { replaceListings } from './listingDocuments.js';

/**
 * Brings a provider's listings up to date with their profile, offers and the slots of `dates`. Without `dates` it is a
 * full rebuild. The sources are read inside the transaction, so concurrent updates cannot commit a stale result.
 */
export function updateListings(dependencies, { providerId, dates }) {
  return dependencies.db.runTransaction(async (transaction) => {
    const { storedListings, listings } = await computeListings(dependencies, transaction, { providerId, dates });
    replaceListings(dependencies, transaction, { storedListings, listings });
  });
}
