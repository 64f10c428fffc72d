import { getCoastInstant } from '../../../functions/domain/coastTime.js';
import { buildListings, getOpenDates } from '../../../functions/domain/listings.js';
import { buildBooking, buildOffer, buildProvider, buildSlot, NOW } from '../../support/builders.js';

export function buildSlotAt(date, time, overrides) {
  return buildSlot({ start: getCoastInstant(date, time), ...overrides });
}

export const DEFAULT_SLOTS = [
  buildSlotAt('2027-03-16', '10:00', { booked: 2 }),
  buildSlotAt('2027-03-16', '13:00', { booked: 3 }),
  buildSlotAt('2027-03-16', '15:30', { booked: 4 }),
  buildSlotAt('2027-03-18', '09:00'),
];

/** Returns the results of the queries that the slot picker and the move screen make, consistent with each other. */
export function buildSupplyQueries({
  provider = buildProvider(),
  offers = [buildOffer()],
  slots = DEFAULT_SLOTS,
} = {}) {
  const listedOffers = offers.map((offer) => ({
    ...offer,
    openDates: getOpenDates({ provider, offer, slots, providerSlots: slots, now: NOW }),
  }));
  return {
    getProvider: provider,
    getOffer: offers[0],
    listActiveOffers: offers,
    getListing: buildListings({ provider, offers: listedOffers })[0],
    listSlotsAroundDate: slots,
  };
}

export function buildHold(overrides) {
  return buildBooking({
    status: 'held',
    riders: 2,
    confirmedAt: null,
    paymentRef: null,
    paymentMethod: null,
    ...overrides,
  });
}

export function buildPayment({ method = 'card', attemptNumber = 1, ...overrides } = {}) {
  return {
    id: `payment-${attemptNumber}`,
    bookingId: 'booking-1',
    riderId: 'rider-1',
    amountEgp: 1200,
    method,
    attemptNumber,
    status: 'pending',
    paymentRef: `gateway-${attemptNumber}`,
    checkoutUrl: method === 'card' ? 'https://gateway.example.com/pay' : null,
    ...overrides,
  };
}
