import { getFirstName } from '../../../functions/domain/normalization';
import { useBookingLabels } from '../../bookings/useBookingLabels';

/** Adds `riderFirstName` to the booking's labels. The substitute for a deleted rider is not shortened. */
export function useSessionLabels(booking) {
  const labels = useBookingLabels(booking);
  return { ...labels, riderFirstName: booking.riderName ? getFirstName(booking.riderName) : labels.riderName };
}
