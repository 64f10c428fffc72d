import { syncBookingListings } from './syncBookingListings.js';
import { syncOfferListings } from './syncOfferListings.js';
import { syncProviderListings } from './syncProviderListings.js';

// A rebuild holds a year of one provider's slots in memory; the default is 80 concurrent events in 256 MiB.
const REBUILD_OPTIONS = { memory: '1GiB', concurrency: 8, timeoutSeconds: 300 };

export function defineListingFunctions({ defineCreateTrigger, defineWriteTrigger }) {
  return {
    syncBookingListings: defineCreateTrigger('bookings/{bookingId}', syncBookingListings, REBUILD_OPTIONS),
    syncOfferListings: defineWriteTrigger('offers/{offerId}', syncOfferListings, REBUILD_OPTIONS),
    syncProviderListings: defineWriteTrigger('providers/{providerId}', syncProviderListings, REBUILD_OPTIONS),
  };
}
