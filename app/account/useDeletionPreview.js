import { useAuth } from '../../context/AuthContext';
import { getDeletionRefund } from '../../functions/domain/accountDeletion';
import { useNow } from '../../hooks/useNow';
import { useProviderSessions } from '../bookings/useProviderSessions';
import { useCurrentBookings } from '../bookings/useRiderBookings';

/** Returns the bookings that a deletion requested now would cancel, as `{ id, booking, refundEgp }`, and their query. */
export function useDeletionPreview() {
  const { role } = useAuth();
  const now = useNow();
  const riderQuery = useCurrentBookings();
  const providerQuery = useProviderSessions();
  const bookingsQuery = role === 'pro' ? providerQuery : riderQuery;

  const cancellations = (bookingsQuery.data ?? []).flatMap((booking) => {
    const refund = getDeletionRefund({ booking, role, now });
    return refund ? [{ id: booking.id, booking, refundEgp: refund.refundEgp }] : [];
  });
  const totalRefundEgp = cancellations.reduce((sum, { refundEgp }) => sum + refundEgp, 0);

  return { bookingsQuery, cancellations, totalRefundEgp };
}
