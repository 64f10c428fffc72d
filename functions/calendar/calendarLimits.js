import { addDaysToDate, getCoastDate } from '../domain/coastTime.js';
import { MAX_DAYS_AHEAD } from '../domain/limits.js';
import { RefusalError } from '../runtime/RefusalError.js';

export function assertDateWithinHorizon({ fieldName, date, now }) {
  const lastDate = addDaysToDate(getCoastDate(now), MAX_DAYS_AHEAD);
  if (date > lastDate) {
    throw new RefusalError('too_far_ahead', `${fieldName} (${date}) is after ${lastDate}`, { limit: MAX_DAYS_AHEAD });
  }
}

export function assertCapacityWithinOffer({ capacity, offer }) {
  if (capacity > offer.maxRiders) {
    const message = `capacity (${capacity}) exceeds maxRiders (${offer.maxRiders}) of offerId "${offer.id}"`;
    throw new RefusalError('capacity_above_max_riders', message, { count: offer.maxRiders });
  }
}
