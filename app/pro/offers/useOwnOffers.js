import { useMemo } from 'react';

import { useAuth } from '../../../context/AuthContext';
import { combineQueries } from '../../../hooks/combineQueries';
import { useAutoPaging } from '../../../hooks/useAutoPaging';
import { useQuery } from '../../../hooks/useQuery';

function mergeOffers(activeOffers = [], inactiveOffers = []) {
  const sortedActiveOffers = [...activeOffers].sort((first, second) => first.title.localeCompare(second.title));
  // An offer whose `active` flag changes is in both lists until both listeners have reported.
  const offersById = new Map([...sortedActiveOffers, ...inactiveOffers].map((offer) => [offer.id, offer]));
  return [...offersById.values()];
}

/**
 * The list state of the signed-in provider's offers: all active ones, then the inactive ones, which are paged. Pages
 * load until the offer of each of `slots` is included.
 */
export function useOwnOffers(slots = []) {
  const { uid: providerId } = useAuth();
  const activeQuery = useQuery('listActiveOffers', { providerId }, { cacheKey: 'ownActiveOffers' });
  const inactiveQuery = useQuery('listInactiveOffers', { providerId }, { cacheKey: 'ownInactiveOffers' });
  const offers = useMemo(
    () => mergeOffers(activeQuery.data, inactiveQuery.data),
    [activeQuery.data, inactiveQuery.data],
  );
  const hasMissingOffer = slots.some(({ offerId }) => offers.every(({ id }) => id !== offerId));
  useAutoPaging(inactiveQuery, activeQuery.status === 'ready' && hasMissingOffer);

  return { ...inactiveQuery, ...combineQueries({ activeQuery, inactiveQuery }), data: offers };
}
