import { useState } from 'react';

import { getCoastDate, getCoastTime } from '../../../functions/domain/coastTime';
import { listOpenDates } from '../../../functions/domain/search';
import { useNow } from '../../../hooks/useNow';
import { useQuery } from '../../../hooks/useQuery';

/**
 * Returns the `openDates` of `offer` that have `minSeats`, and the selected `date`. That starts as the first one from
 * `fromDate` on with `preferredSeats`, and is null while there is no open date.
 */
export function useDateSelection({ offer, fromDate = '', minSeats, preferredSeats = minSeats }) {
  const now = useNow();
  const listingQuery = useQuery('getListing', { providerId: offer.providerId, spotCode: offer.spotCode });
  const [date, selectDate] = useState(null);
  const listing = listingQuery.data;
  const listedOffer = listing?.offers[offer.id];
  const today = getCoastDate(now);

  function listDatesWithSeats(riders) {
    return listedOffer ? listOpenDates(listedOffer, listing, { riders, today, currentTime: getCoastTime(now) }) : [];
  }

  const openDates = listDatesWithSeats(minSeats);
  // A listing omits the offers beyond MAX_LISTED_OFFERS_PER_SPOT, so any date of such an offer may be open.
  const isUnlisted = listingQuery.status === 'ready' && !listedOffer;

  // The preselection is stored, so that a live update never moves it to another date.
  if (!date && (openDates.length > 0 || isUnlisted)) {
    selectDate(listDatesWithSeats(preferredSeats).find((openDate) => openDate >= fromDate) ?? openDates[0] ?? today);
  }

  return { listingQuery, today, openDates, isUnlisted, date, selectDate };
}
