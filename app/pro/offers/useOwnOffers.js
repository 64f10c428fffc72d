import { useMemo } from 'react';

import { useAuth } from '../../../context/AuthContext';
import { useQuery } from '../../../hooks/useQuery';

function compareOffers(first, second) {
  return Number(second.active) - Number(first.active) || first.title.localeCompare(second.title);
}

/** The query state of the signed-in provider's offers: active ones first, then by title. */
export function useOwnOffers() {
  const { uid: providerId } = useAuth();
  const offers = useQuery('listOffers', { providerId }, { cacheKey: 'ownOffers' });
  const data = useMemo(() => offers.data && [...offers.data].sort(compareOffers), [offers.data]);
  return { ...offers, data };
}
