import { useMemo } from 'react';

import { useAuth } from '../../context/AuthContext';
import { addDaysToDate, getCoastDate } from '../../functions/domain/coastTime';
import { useAutoPaging } from '../../hooks/useAutoPaging';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';

/**
 * The `useQuery` state of the professional's paid, uncancelled bookings from today onward, in start order. Pages load
 * until tomorrow is complete, so that both days are available offline.
 */
export function useProviderSessions() {
  const { uid, role } = useAuth();
  const today = getCoastDate(useNow());
  const query = useQuery('listProviderSessions', role === 'pro' && { providerId: uid, fromDate: today }, {
    cacheKey: 'providerSessions',
  });
  const { data } = query;
  useAutoPaging(query, data?.at(-1)?.date <= addDaysToDate(today, 1));

  // A cached result can be several days old.
  const sessions = useMemo(() => data?.filter((session) => session.date >= today), [data, today]);
  return { ...query, data: sessions };
}
