import { refreshListings } from '../listings/refreshListings.js';

/** Updates search for the date of `booking`. A deleted provider has no listings. */
export async function refreshBookingListings(dependencies, { providerId, date }) {
  if (providerId) await refreshListings(dependencies, { providerId, dates: [date] });
}
