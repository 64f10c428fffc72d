import { isUpcomingBooking } from '../../functions/domain/displayStatus';
import { combineQueries } from '../../hooks/combineQueries';
import { useCurrentBookings, useEarlierBookings } from './useRiderBookings';

/** Returns the list states `upcoming`, earliest first, and `past`, latest first. Cancelled bookings are past. */
export function useBookingLists(now) {
  const currentQuery = useCurrentBookings();
  const earlierQuery = useEarlierBookings();
  const currentBookings = currentQuery.data ?? [];
  const endedBookings = currentBookings.filter((booking) => !isUpcomingBooking(booking, now)).reverse();
  // The two lists overlap while one of them still comes from a cache written on an earlier date.
  const pastById = new Map([...endedBookings, ...(earlierQuery.data ?? [])].map((booking) => [booking.id, booking]));

  return {
    upcoming: { ...currentQuery, data: currentBookings.filter((booking) => isUpcomingBooking(booking, now)) },
    past: { ...earlierQuery, ...combineQueries({ currentQuery, earlierQuery }), data: [...pastById.values()] },
  };
}
