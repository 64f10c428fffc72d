import { addHours } from 'date-fns/addHours';

import { updateListings } from '../../../functions/listings/updateListings.js';
import { NOW } from '../../support/builders.js';
import { createOffer, createProvider, createRider, createSlot } from '../../support/factories.js';

// Slots of different offers overlap, and span an open scan window, every refund tier and Cairo's midnight (+38 hours).
const OFFER_PLANS = [
  { priceEgp: 3000, policy: 'moderate', hoursUntilStarts: [1, 37, 80] },
  { priceEgp: 4005, policy: 'flexible', hoursUntilStarts: [2, 38, 200] },
  { priceEgp: 705, policy: 'strict', hoursUntilStarts: [1.5, 81, 200] },
];

async function createOfferSlots(backend, provider, { hoursUntilStarts, ...overrides }) {
  const offer = await createOffer(backend, provider, overrides);
  await Promise.all(
    hoursUntilStarts.map((hours) => createSlot(backend, offer, { start: addHours(NOW, hours), capacity: 3 })),
  );
  return offer;
}

/** Fills an empty `backend` with one school, its slots and three riders. */
export async function createFixture(backend, { instructorCount }) {
  backend.clock.setNow(NOW);
  const provider = await createProvider(backend, { type: 'school', instructorCount });
  const offers = await Promise.all(OFFER_PLANS.map((plan) => createOfferSlots(backend, provider, plan)));
  const riders = await Promise.all(['rider-1', 'rider-2', 'rider-3'].map((id) => createRider(backend, { id })));
  await updateListings(backend, { providerId: provider.id });
  return { backend, provider, offers, riders };
}

/** Reads what the steps choose from and the invariants check, in an order that is the same on every run of a seed. */
export async function readState({ backend, offers }) {
  const [slots, bookings, refunds] = await Promise.all(
    ['slots', 'bookings', 'refunds'].map((name) => backend.listDocuments(name)),
  );
  return { slots: offers.flatMap(({ id }) => slots.filter(({ offerId }) => offerId === id)), bookings, refunds };
}
