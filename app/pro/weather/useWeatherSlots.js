import { useMemo } from 'react';

import { useAuth } from '../../../context/AuthContext';
import { combineQueries } from '../../../hooks/combineQueries';
import { useQuery } from '../../../hooks/useQuery';
import { useOwnOffers } from '../offers/useOwnOffers';
import { listWeatherSlots } from './weatherImpact';

/** The list state of `listWeatherSlots` for the provider's `date`. */
export function useWeatherSlots(date, now) {
  const { uid: providerId } = useAuth();
  const slotsQuery = useQuery('listSlots', { providerId, fromDate: date, toDate: date });
  const state = combineQueries({
    slots: slotsQuery,
    offers: useOwnOffers(slotsQuery.data),
    bookings: useQuery('listSeatOccupyingBookings', { providerId, date }),
  });
  const isReady = state.status === 'ready';
  const { slots, offers, bookings } = state.data;
  const data = useMemo(
    () => (isReady ? listWeatherSlots({ slots, offers, bookings, now }) : []),
    [bookings, isReady, now, offers, slots],
  );
  return { ...state, data };
}
