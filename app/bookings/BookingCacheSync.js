import { useProviderSessions } from './useProviderSessions';
import { useCheckInCredentials, useCurrentBookings, useEarlierBookings } from './useRiderBookings';

/** Keeps the user's bookings in the offline cache from launch, whichever screens they open. Each hook checks the role. */
export function BookingCacheSync() {
  useCurrentBookings();
  useCheckInCredentials();
  useEarlierBookings();
  useProviderSessions();
  return null;
}
