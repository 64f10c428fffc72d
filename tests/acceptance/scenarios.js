// Arranges data in a backend from `setUpEmulatorBackend`, relative to the real time.
import { randomUUID } from 'node:crypto';

import { addHours } from 'date-fns/addHours';

import { addDaysToDate, getCoastDate, getIsoWeekday } from '../../functions/domain/coastTime';
import { createConfirmedBooking } from '../support/bookingFactories';
import { createOffer } from '../support/factories';

export function getDateInDays(dayCount) {
  return addDaysToDate(getCoastDate(new Date()), dayCount);
}

/** Creates a top-rated provider at Dahab with a unique name, and an offer of 3,000 EGP in their languages. */
export async function createCoach(backend, overrides) {
  const displayName = `Coach ${randomUUID().slice(0, 8)}`;
  // Results render only their first cards, so the rating sorts this provider above every earlier one.
  const rating = { ratingAvg: 5, ratingCount: Date.now() };
  const provider = await backend.createProvider({ displayName, ...rating, ...overrides });
  return { ...provider, offer: await createOffer(backend, provider, { languages: provider.languages }) };
}

/** Publishes slots of 4 seats at 10:00 and 14:00, five days ahead. */
export function publishSlots(coach) {
  const date = getDateInDays(5);
  return coach.callFunction('createSlots', {
    offerId: coach.offer.id,
    fromDate: date,
    toDate: date,
    isoWeekdays: [getIsoWeekday(date)],
    startTimes: ['10:00', '14:00'],
    capacity: 4,
  });
}

/** Lena Vogel pays the 600 EGP deposit for "First flights" with Salma H., under the moderate policy. */
export async function bookSession(backend, { hoursUntilStart = 48 } = {}) {
  const [rider, provider] = await Promise.all([backend.createRider(), backend.createProvider()]);
  return createConfirmedBooking(backend, { rider, provider, slot: { start: addHours(new Date(), hoursUntilStart) } });
}
