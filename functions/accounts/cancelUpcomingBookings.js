import { cancelAndRefund } from '../bookings/cancelAndRefund.js';
import { refreshBookingListings } from '../bookings/refreshBookingListings.js';
import { getDeletionRefund } from '../domain/accountDeletion.js';
import { paginateQuery } from '../runtime/forEachDocument.js';

/**
 * Ends the user's holds and cancels the bookings that the deletion dialog listed. Refunds are those at the time of the
 * request, so a late or resumed run costs the rider nothing.
 */
export async function cancelUpcomingBookings(dependencies, { id: uid, role, deletionRequestedAt: now }) {
  const openBookings = dependencies.db
    .collection('bookings')
    .where(role === 'rider' ? 'riderId' : 'providerId', '==', uid)
    .where('status', 'in', ['held', 'confirmed', 'checked_in']);
  const shouldCancel = (booking) => booking.status === 'held' || getDeletionRefund({ booking, role, now });

  for await (const bookings of paginateQuery(openBookings)) {
    for (const booking of bookings.filter(shouldCancel)) {
      await cancelAndRefund(dependencies, { bookingId: booking.id, role, cancelReason: 'account_deleted', now });
      if (role === 'rider') await refreshBookingListings(dependencies, booking);
    }
  }
}
