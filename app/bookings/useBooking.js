import { useAuth } from '../../context/AuthContext';
import { useCache } from '../../context/StoresContext';
import { useQuery } from '../../hooks/useQuery';

function findCachedBooking({ currentBookings = [], earlierBookings = [], providerSessions = [] }, bookingId) {
  return [...currentBookings, ...earlierBookings, ...providerSessions].find(({ id }) => id === bookingId);
}

/** The `useQuery` state of one booking. Until the server answers, it is taken from the cached lists. */
export function useBooking(bookingId) {
  const { role } = useAuth();
  const query = useQuery('getBooking', role && { bookingId });
  const cachedBooking = useCache((cache) => findCachedBooking(cache.entries, bookingId));
  const isUnanswered = query.status === 'loading' || query.status === 'offline';
  return isUnanswered && cachedBooking ? { ...query, status: 'ready', data: cachedBooking } : query;
}
