import { useAuth } from '../../context/AuthContext';
import { addDaysToDate, getCoastDate } from '../../functions/domain/coastTime';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';

/** `boundaryDate` divides current bookings from earlier ones. It is yesterday, because a scan window can cross midnight. */
function useRiderScope() {
  const { uid, role } = useAuth();
  const boundaryDate = addDaysToDate(getCoastDate(useNow()), -1);
  return { riderId: role === 'rider' ? uid : null, boundaryDate };
}

/** The rider's bookings of any status from yesterday onward, earliest first. */
export function useCurrentBookings() {
  const { riderId, boundaryDate } = useRiderScope();
  const params = riderId && { riderId, fromDate: boundaryDate };
  return useQuery('listCurrentBookings', params, { cacheKey: 'currentBookings' });
}

/** The rider's bookings before yesterday, latest first and paged. */
export function useEarlierBookings() {
  const { riderId, boundaryDate } = useRiderScope();
  const params = riderId && { riderId, beforeDate: boundaryDate };
  return useQuery('listEarlierBookings', params, { cacheKey: 'earlierBookings' });
}

/** The QR token and check-in code of each current booking. */
export function useCheckInCredentials() {
  const { riderId, boundaryDate } = useRiderScope();
  const params = riderId && { riderId, fromDate: boundaryDate };
  return useQuery('listCheckInCredentials', params, { cacheKey: 'checkInCredentials' });
}
