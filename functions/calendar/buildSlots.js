import { addMinutes } from 'date-fns/addMinutes';

import { getCoastInstant } from '../domain/coastTime.js';

/** Returns one slot for each distinct `{ date, time }`. The id makes a repeated offer and start the same document. */
export function buildSlots({ offer, occurrences, capacity }) {
  const slots = occurrences.map(({ date, time }) => {
    const start = getCoastInstant(date, time);
    return {
      id: `${offer.id}_${start.getTime()}`,
      offerId: offer.id,
      providerId: offer.providerId,
      date,
      start,
      end: addMinutes(start, offer.durationMin),
      capacity,
      booked: 0,
      closedAt: null,
    };
  });
  // 00:30 and 01:30 are the same instant on the date of the spring clock change.
  return [...new Map(slots.map((slot) => [slot.id, slot])).values()];
}
