import { getDisplayStatus } from '../../functions/domain/displayStatus';
import { useNow } from '../../hooks/useNow';
import { BookingShortcut } from './BookingShortcut';
import { useCurrentBookings } from './useRiderBookings';

/** Shortcuts to the rider's next ticket and to an unpaid hold. Renders nothing if there is neither. */
export function NextBookingCard() {
  const now = useNow();
  const { data: bookings = [] } = useCurrentBookings();

  return ['held', 'confirmed'].map((status) => {
    const booking = bookings.find((candidate) => getDisplayStatus(candidate, now) === status);
    return booking ? <BookingShortcut key={status} booking={booking} /> : null;
  });
}
