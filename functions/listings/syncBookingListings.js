import { refreshListings } from './refreshListings.js';

/** Updates search for a new hold. It is a trigger because the update takes as long as the rest of `createHold`. */
export function syncBookingListings(dependencies, { providerId, date }) {
  return refreshListings(dependencies, { providerId, dates: [date] });
}
