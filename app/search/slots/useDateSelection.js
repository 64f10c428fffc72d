import { useState } from 'react';

import { addDaysToDate, getCoastDate, getCoastTime } from '../../../functions/domain/coastTime';
import { listOpenDates } from '../../../functions/domain/search';
import { useNow } from '../../../hooks/useNow';
import { useQuery } from '../../../hooks/useQuery';

/**
 * Returns the `openDates` of `offer` and the selected `date`. That starts as the first one from `fromDate` on with
 * `preferredSeats`, and is null while no date is selectable. `movedBooking` is the booking to move, if any.
 */
export function useDateSelection({ offer, fromDate, preferredSeats, movedBooking }) {
  const now = useNow();
  const listingQuery = useQuery('getListing', { providerId: offer.providerId, spotCode: offer.spotCode });
  const [date, selectDate] = useState(null);
  const listing = listingQuery.data;
  const listedOffer = listing?.offers[offer.id];
  const today = getCoastDate(now);

  function listDatesWithSeats(riders) {
    return listedOffer ? listOpenDates(listedOffer, listing, { riders, today, currentTime: getCoastTime(now) }) : [];
  }

  const openDates = listDatesWithSeats(movedBooking?.riders ?? 1);
  // The listing counts the moved booking's own seats, so its date may have open slots that the listing omits.
  const selectableDates = movedBooking ? [...openDates, movedBooking.date].sort() : openDates;
  // A listing omits the offers beyond MAX_LISTED_OFFERS_PER_SPOT, so any date of such an offer may be open.
  const isUnlisted = !listedOffer;

  // The preselection is stored, so that a live update never moves it to another date.
  if (!date && listingQuery.status === 'ready' && (selectableDates.length > 0 || isUnlisted)) {
    // Today's listed seat count may belong to a slot that has since started, so a group starts from tomorrow.
    const firstDate = fromDate ?? (preferredSeats > 1 ? addDaysToDate(today, 1) : today);
    const preferredDate = listDatesWithSeats(preferredSeats).find((openDate) => openDate >= firstDate);
    selectDate(preferredDate ?? selectableDates[0] ?? today);
  }

  return { listingQuery, today, openDates, selectableDates, isUnlisted, date, selectDate };
}
