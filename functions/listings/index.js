import { syncOfferListings } from './syncOfferListings.js';
import { syncProviderListings } from './syncProviderListings.js';

export function defineListingFunctions({ defineWriteTrigger }) {
  return {
    syncOfferListings: defineWriteTrigger('offers/{offerId}', syncOfferListings),
    syncProviderListings: defineWriteTrigger('providers/{providerId}', syncProviderListings),
  };
}
